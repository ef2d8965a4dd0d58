import { toManilaDay } from "@lending/core/day.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";
import { ApiError, isServerError, NetworkError } from "../api/errors.ts";
import type { Device } from "../device.ts";
import { createLocalization, type Localization } from "../i18n/localization.ts";
import { showToast } from "../ui/toast.tsx";
import { type Clock, readServerTime, startClock } from "./clock.ts";
import { loadPreferences, type Preferences } from "./preferences.ts";
import { connectToServer, type ServerConnection } from "./server-connection.ts";
import { createSessionManager, type SessionManager } from "./session.ts";

/** The state that lives as long as the app's process. */
export interface Runtime extends ServerConnection, Localization {
  device: Device;
  apiUrl: string;
  preferences: StoreApi<Preferences>;
  clock: Clock;
  sessions: SessionManager;
  handleRequestError: (error: Error) => void;
}

/** Reads only the phone's storage, so the first screen never waits for the network. */
export async function startRuntime(device: Device, apiUrl: string): Promise<Runtime> {
  const preferences = await loadPreferences(AsyncStorage);
  const clock = startClock(preferences);
  const connection = connectToServer(device, apiUrl, preferences);

  const { i18n, formatters } = await createLocalization(
    () => preferences.getState().language,
    () => toManilaDay(new Date(clock.getState().now)),
  );
  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18n.changeLanguage(language);
  });

  // A screen shows a refusal beside its cause, and a NetworkError as the offline state.
  function handleRequestError(error: Error): void {
    if (isServerError(error)) showToast("error", i18n.t("common.serverError"));
    if (!(error instanceof ApiError || error instanceof NetworkError))
      device.crashReporter.reportError(error);
  }

  const sessions = createSessionManager({
    device,
    plainStorage: AsyncStorage,
    transport: connection.transport,
    getServerTime: () => readServerTime(preferences),
    onRequestError: handleRequestError,
  });
  // An unreadable secure store must lead to Welcome, and not stop the app from starting.
  await sessions.restoreSession().catch(device.crashReporter.reportError);
  return {
    ...connection,
    device,
    apiUrl,
    preferences,
    clock,
    i18n,
    formatters,
    sessions,
    handleRequestError,
  };
}

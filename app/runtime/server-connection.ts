import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand";
import { createConnectivityMonitor } from "../api/connectivity.ts";
import { findRefusal, NetworkError } from "../api/errors.ts";
import { computeClockOffset } from "../api/server-clock.ts";
import { createTransport, type Transport } from "../api/transport.ts";
import type { Device } from "../device.ts";
import type { Preferences } from "./preferences.ts";

export interface ServerConnection {
  transport: Transport;
  /** Updates the online state with one small request. */
  probeServer: () => void;
  /** `minVersion` is set once the server has refused this version of the app. */
  requiredUpdate: StoreApi<{ minVersion?: string }>;
}

/** Builds the transport, and derives from its traffic the clock offset, the online state and the need to update. */
export function connectToServer(
  device: Device,
  apiUrl: string,
  preferences: StoreApi<Preferences>,
): ServerConnection {
  const requiredUpdate = createStore<{ minVersion?: string }>(() => ({}));

  function probeServer(): void {
    // The transport's callbacks handle the outcome.
    transport("GET /health", {}).catch(() => {});
  }

  const connectivity = createConnectivityMonitor({
    probeServer,
    onChange: (isOnline) => onlineManager.setOnline(isOnline),
  });

  const transport = createTransport({
    apiUrl,
    appVersion: device.appVersion,
    onResponse: (sample) => {
      const currentOffsetMs = preferences.getState().clockOffsetMs;
      const clockOffsetMs = computeClockOffset(currentOffsetMs, sample);
      if (clockOffsetMs !== currentOffsetMs) preferences.setState({ clockOffsetMs });
      connectivity.setIsReachable(true);
    },
    onError: (error) => {
      if (error instanceof NetworkError) connectivity.setIsReachable(false);
      const updateRefusal = findRefusal(error, "app_update_required");
      if (updateRefusal) requiredUpdate.setState({ minVersion: updateRefusal.minVersion });
    },
  });

  onlineManager.setEventListener(() => device.subscribeToConnectivity(connectivity.setIsConnected));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (appState) => {
      // iOS is "inactive" under a system prompt, such as Face ID, which should not drop the socket.
      setFocused(appState !== "background");
      if (appState === "active") connectivity.probeNow();
    });
    return () => subscription.remove();
  });

  return { transport, probeServer, requiredUpdate };
}

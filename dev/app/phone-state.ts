// The state of the simulated phone, shared by the stand-ins and the panel.
import type { LocalNotification, Reminder } from "@lending/app/device.ts";
import { useSyncExternalStore } from "react";

/** Each setting is stored in the query parameter of the same name, so it survives a reload. */
export interface Settings {
  offline: boolean;
  abroad: boolean;
  cameraDenied: boolean;
  notificationsDenied: boolean;
  unlockRefused: boolean;
  fontScale: number;
}

export interface PhoneState {
  settings: Settings;
  /** Newest first. */
  notifications: LocalNotification[];
  reminders: Reminder[];
  crashReports: { userId: string | null; error: string }[];
  /** The page open in the payment browser. */
  checkoutUrl: string | null;
}

function readSettings(): Settings {
  const parameters = new URLSearchParams(location.search);
  const isEnabled = (name: keyof Settings): boolean => parameters.get(name) === "1";
  return {
    offline: isEnabled("offline"),
    abroad: isEnabled("abroad"),
    cameraDenied: isEnabled("cameraDenied"),
    notificationsDenied: isEnabled("notificationsDenied"),
    unlockRefused: isEnabled("unlockRefused"),
    fontScale: Number(parameters.get("fontScale")) || 1,
  };
}

const listeners = new Set<() => void>();

let state: PhoneState = {
  settings: readSettings(),
  notifications: [],
  reminders: [],
  crashReports: [],
  checkoutUrl: null,
};

export function getState(): PhoneState {
  return state;
}

export function setState(changes: Partial<PhoneState>): void {
  state = { ...state, ...changes };
  for (const listener of listeners) listener();
}

export function setSettings(changes: Partial<Settings>): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) url.searchParams.set(name, String(Number(value)));
  history.replaceState(history.state, "", url);
  setState({ settings: readSettings() });
}

export function subscribeToState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function usePhoneState<Value>(selectValue: (state: PhoneState) => Value): Value {
  return useSyncExternalStore(subscribeToState, () => selectValue(state));
}

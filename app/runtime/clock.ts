import { SECOND_MS } from "@lending/core/day.ts";
import { createStore, type StoreApi } from "zustand";
import type { Preferences } from "./preferences.ts";

/** The server's time in epoch milliseconds. */
export type Clock = StoreApi<{ now: number }>;

export function readServerTime(preferences: StoreApi<Preferences>): number {
  return Date.now() + preferences.getState().clockOffsetMs;
}

/** One timer drives every countdown, expiry and change of day in the app. */
export function startClock(preferences: StoreApi<Preferences>): Clock {
  const readTime = (): { now: number } => ({ now: readServerTime(preferences) });
  const clock = createStore(readTime);
  setInterval(() => clock.setState(readTime), SECOND_MS);
  preferences.subscribe(() => clock.setState(readTime));
  return clock;
}

export function getInstantAfter(clock: Clock, seconds: number): string {
  return new Date(clock.getState().now + seconds * SECOND_MS).toISOString();
}

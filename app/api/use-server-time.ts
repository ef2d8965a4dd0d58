// The phone's clock can be wrong, so screens take the time from these hooks and never from `new Date()`.
import { type Day, SECOND_MS, toManilaDay } from "@lending/core/day.ts";
import { useStore } from "zustand";
import { useRuntime } from "../runtime/contexts.ts";

/** The server's time minus the phone's, in milliseconds. */
export function useClockOffset(): number {
  return useStore(useRuntime().preferences, (preferences) => preferences.clockOffsetMs);
}

/** Manila's day by the server's clock. */
export function useToday(): Day {
  return useClockValue((now) => toManilaDay(new Date(now)));
}

/** Whether the server's time has reached `instant`. */
export function useHasPassed(instant: string): boolean {
  return useClockValue((now) => now >= Date.parse(instant));
}

/** Whole seconds until the server's time reaches `instant`, and 0 afterwards. */
export function useSecondsUntil(instant: string): number {
  return useClockValue((now) => Math.max(Math.ceil((Date.parse(instant) - now) / SECOND_MS), 0));
}

/** Evaluates `selectValue` every second, and renders again only when its result changes. */
function useClockValue<Value>(selectValue: (now: number) => Value): Value {
  return useStore(useRuntime().clock, ({ now }) => selectValue(now));
}

import { SECOND_MS } from "@lending/core/day.ts";

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Doubles from at most a second. The jitter keeps phones from returning together after a server restart. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

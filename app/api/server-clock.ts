import { SECOND_MS } from "@lending/core/day.ts";

/** Epoch milliseconds. `sentAt` and `receivedAt` are by the phone's clock. */
export interface ClockSample {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

/**
 * The server's time minus the phone's. `offsetMs` is kept while it agrees with the sample to within the
 * round trip, so a slow response neither degrades a good estimate nor causes a write to storage.
 */
export function computeClockOffset(
  offsetMs: number,
  { serverTime, sentAt, receivedAt }: ClockSample,
): number {
  const halfRoundTripMs = (receivedAt - sentAt) / 2;
  const measuredOffsetMs = Math.round(serverTime - sentAt - halfRoundTripMs);
  return Math.abs(measuredOffsetMs - offsetMs) <= halfRoundTripMs + SECOND_MS ? offsetMs : measuredOffsetMs;
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import type { RepaymentStatus } from "../../db/schema.generated.ts";

const MIN_DELAY_MS = MINUTE_MS;
const MAX_PENDING_DELAY_MS = 6 * HOUR_MS;

/** A provider can take the money after a failure or a cancellation, and that webhook can be lost too. */
const FAILED_POLL_WINDOW_MS = 30 * DAY_MS;

/** Each delay equals the repayment's age, which doubles it with no counter to store. */
export function getNextPollTime(
  repayment: { status: RepaymentStatus; createdAt: Date },
  now: Date,
): Date | null {
  const ageMs = now.getTime() - repayment.createdAt.getTime();
  const delayMs = Math.max(ageMs, MIN_DELAY_MS);
  if (repayment.status === "pending")
    return new Date(now.getTime() + Math.min(delayMs, MAX_PENDING_DELAY_MS));
  if (repayment.status === "failed" && ageMs < FAILED_POLL_WINDOW_MS)
    return new Date(now.getTime() + delayMs);
  return null;
}

import { getStartOfDay } from "@lending/core/day.ts";
import type { LineState } from "./save-positions.ts";

/**
 * The time to give a new purchase or refund. `now` was read before the lock wait, and servers' clocks differ, so
 * alone it could fall in a period whose statement is already issued, or put a refund before its purchase.
 */
export function getPostingTime({ day, facts }: LineState, now: Date): Date {
  const latestPurchaseAt = facts.purchases.at(-1)?.postedAt ?? now;
  return new Date(Math.max(now.getTime(), getStartOfDay(day).getTime(), latestPurchaseAt.getTime()));
}

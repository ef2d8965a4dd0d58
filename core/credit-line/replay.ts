import type { TimedPayment } from "../account.ts";
import { compareDays, type Day, toManilaDay } from "../day.ts";
import { accrueInterest } from "./balance.ts";
import type { LineFacts } from "./facts.ts";
import { postPayment, postPurchase, postRefund } from "./replay-entries.ts";
import { closePeriod } from "./replay-periods.ts";
import { createReplayState, type ReplayState } from "./replay-state.ts";

interface Entry {
  day: Day;
  time: Date;
  post(state: ReplayState): void;
}

/** Steps from fact to fact, and then to `today`. */
export function replayFacts(facts: LineFacts, payments: TimedPayment[], today: Day): ReplayState {
  const entries = listEntries(facts, payments);
  const state = createReplayState(facts, entries[0]?.day ?? today);
  for (const entry of entries) {
    advanceToDay(state, facts, entry.day);
    entry.post(state);
  }
  advanceToDay(state, facts, today);
  return state;
}

function advanceToDay(state: ReplayState, facts: LineFacts, day: Day): void {
  while (state.balance.periodEnd < day) closePeriod(state, facts);
  state.balance = accrueInterest(state.balance, day);
}

/** Oldest first. The time of day matters: an overpayment is owed back, and a later purchase must not consume it. */
function listEntries({ purchases, refunds }: LineFacts, payments: TimedPayment[]): Entry[] {
  const entries: Entry[] = [];
  for (const purchase of purchases) {
    const time = purchase.postedAt;
    entries.push({ day: toManilaDay(time), time, post: (state) => postPurchase(state, purchase) });
  }
  for (const refund of refunds) {
    const time = refund.postedAt;
    entries.push({ day: toManilaDay(time), time, post: (state) => postRefund(state, refund) });
  }
  for (const payment of payments) {
    entries.push({
      day: payment.day,
      time: payment.effectiveAt,
      post: (state) => postPayment(state, payment),
    });
  }
  return entries.sort(
    (left, right) => compareDays(left.day, right.day) || left.time.getTime() - right.time.getTime(),
  );
}

import { addDays, getStartOfDay, HOUR_MS, MINUTE_MS, toManilaDay } from "@lending/core/day.ts";
import { readCreditLine } from "@lending/server/features/credit-line/read-credit-line.ts";
import { runDueWork } from "@lending/server/features/due-work/run-due-work.ts";
import { ledgerFeature } from "@lending/server/features/ledger/feature.ts";
import { completePayment } from "./steps/payments.ts";
import { backdateContext, type StepContext } from "./steps/step-context.ts";

export interface HistoryEvent {
  /** At least 1, so that the event is in the past at any time of day. */
  daysAgo: number;
  runStep: (context: StepContext) => Promise<void>;
}

export interface History {
  events: HistoryEvent[];
  /** The customer pays every due on time until this many days ago, and nothing afterwards. */
  paysUntilDaysAgo: number;
}

const PAYMENT_TIME_MS = 9.25 * HOUR_MS;

/** Runs each day from the first event to yesterday, so that statements and notifications bear their true dates. */
export async function replayHistory(
  context: StepContext,
  { events, paysUntilDaysAgo }: History,
): Promise<void> {
  const today = toManilaDay(context.clock.now());
  const eventsByDaysAgo = Map.groupBy(events, (event) => event.daysAgo);
  for (let daysAgo = Math.max(...eventsByDaysAgo.keys()); daysAgo >= 1; daysAgo--) {
    const midnightMs = getStartOfDay(addDays(today, -daysAgo)).getTime();
    await refreshDueAccounts(backdateContext(context, new Date(midnightMs)));
    if (daysAgo >= paysUntilDaysAgo) {
      await payTodaysDues(backdateContext(context, new Date(midnightMs + PAYMENT_TIME_MS)));
    }
    const eventContext = backdateContext(context, new Date(midnightMs + getEventTimeMs(daysAgo)));
    for (const { runStep } of eventsByDaysAgo.get(daysAgo) ?? []) await runStep(eventContext);
  }
}

/** A time from 11:00 to 19:00 that differs from day to day. */
function getEventTimeMs(daysAgo: number): number {
  return 11 * HOUR_MS + ((daysAgo * 97 * MINUTE_MS) % (8 * HOUR_MS));
}

function refreshDueAccounts(context: StepContext): Promise<void> {
  return runDueWork(context, ledgerFeature.dueJobs ?? [], new AbortController().signal);
}

/** Pays a loan's installment, and a credit line's whole statement. */
async function payTodaysDues(context: StepContext): Promise<void> {
  const { db, clock, userId } = context;
  const today = toManilaDay(clock.now());
  const accounts = await db.selectFrom("accounts").select("nextDue").where("userId", "=", userId).execute();
  for (const { nextDue } of accounts) {
    if (nextDue?.dueDate !== today) continue;
    const { targetType, targetId } = nextDue;
    const line = targetType === "credit_line" ? await readCreditLine(context, { userId }) : undefined;
    await completePayment(context, {
      targetType,
      targetId,
      amount: line?.statementBalance ?? nextDue.amount,
    });
  }
}

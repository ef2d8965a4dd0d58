import { addDays, getStartOfDay, HOUR_MS, MINUTE_MS, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "@lending/server/context.ts";
import { isAnyOf } from "@lending/server/db/bulk.ts";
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
export async function replayHistories(
  context: Omit<StepContext, "userId">,
  historiesByUser: Map<string, History>,
): Promise<void> {
  const today = toManilaDay(context.clock.now());
  const histories = [...historiesByUser].map(([userId, history]) => ({ ...history, userId }));
  const eventsByDaysAgo = Map.groupBy(
    histories.flatMap(({ userId, events }) => events.map((event) => ({ ...event, userId }))),
    (event) => event.daysAgo,
  );
  for (let daysAgo = Math.max(...eventsByDaysAgo.keys()); daysAgo >= 1; daysAgo--) {
    const midnightMs = getStartOfDay(addDays(today, -daysAgo)).getTime();
    await refreshDueAccounts(backdateContext(context, new Date(midnightMs)));
    const payerIds = histories
      .filter((history) => daysAgo >= history.paysUntilDaysAgo)
      .map(({ userId }) => userId);
    await payTodaysDues(backdateContext(context, new Date(midnightMs + PAYMENT_TIME_MS)), payerIds);
    const eventContext = backdateContext(context, new Date(midnightMs + getEventTimeMs(daysAgo)));
    for (const { userId, runStep } of eventsByDaysAgo.get(daysAgo) ?? [])
      await runStep({ ...eventContext, userId });
  }
}

/** A time from 11:00 to 19:00 that differs from day to day. */
function getEventTimeMs(daysAgo: number): number {
  return 11 * HOUR_MS + ((daysAgo * 97 * MINUTE_MS) % (8 * HOUR_MS));
}

function refreshDueAccounts(context: Context): Promise<void> {
  return runDueWork(context, ledgerFeature.dueJobs ?? [], new AbortController().signal);
}

/** Pays a loan's installment, and a credit line's whole statement. */
async function payTodaysDues(context: Omit<StepContext, "userId">, userIds: string[]): Promise<void> {
  const today = toManilaDay(context.clock.now());
  const accounts = await context.db
    .selectFrom("accounts")
    .select(["userId", "nextDue"])
    .where(isAnyOf("userId", userIds))
    .execute();
  for (const { userId, nextDue } of accounts) {
    if (nextDue?.dueDate !== today) continue;
    const { targetType, targetId } = nextDue;
    const line = targetType === "credit_line" ? await readCreditLine(context, { userId }) : undefined;
    const amount = line?.statementBalance ?? nextDue.amount;
    await completePayment({ ...context, userId }, { targetType, targetId, amount });
  }
}

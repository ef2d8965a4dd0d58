import type { Context } from "../../context.ts";
import { isAnyOf, updateRows } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { DueJob, OwnedRow } from "../../feature.ts";
import { callProvider, toCheckoutKey } from "./call-provider.ts";
import { getNextPollTime } from "./poll-schedule.ts";
import type { RepaymentRow } from "./read-repayment.ts";
import { settlePayments } from "./settle-payments.ts";

/** Recovers lost webhooks. The next poll is committed first, so a crash or a provider error only delays it. */
export const pollPaymentsJob: DueJob = {
  table: "repayments",
  batchSize: 20,
  processRows: async (tx, rows) => {
    const repayments = await loadRepayments(tx.db, rows);
    const updates = repayments.map((repayment) => ({
      id: repayment.id,
      attentionAt: getNextPollTime(repayment, tx.now),
      failureCount: 0,
    }));
    await updateRows(tx.db, "repayments", updates);
  },
  callProviders: async (context, rows) => {
    const repayments = await loadRepayments(context.db, rows);
    await Promise.all(repayments.map((repayment) => pollPayment(context, repayment)));
  },
};

function loadRepayments(db: Database, rows: OwnedRow[]): Promise<RepaymentRow[]> {
  const repaymentIds = rows.map((row) => row.id);
  return db.selectFrom("repayments").selectAll().where(isAnyOf("id", repaymentIds)).execute();
}

async function pollPayment(context: Context, repayment: RepaymentRow): Promise<void> {
  const repaymentId = repayment.id;
  const result = await callProvider(
    context,
    { method: "getPaymentResult", repaymentId },
    (provider, signal) => provider.getPaymentResult(toCheckoutKey(repayment), signal),
  );
  if (result === "pending" || result === "unavailable") return;
  try {
    await settlePayments(context, [result]);
  } catch (error) {
    context.logger.error({ err: error, repaymentId }, "Failed to settle a polled payment");
  }
}

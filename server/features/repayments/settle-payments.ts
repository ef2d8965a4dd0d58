import { getEffectiveTime } from "@lending/core/payment.ts";
import type { Logger } from "pino";
import type { Context } from "../../context.ts";
import { isAnyOf, updateRows } from "../../db/bulk.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import type { PaymentResult } from "../../ports.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { creditPayments, type SucceededPayment } from "./credit-payments.ts";
import { failRepayments } from "./fail-repayments.ts";
import type { RepaymentRow } from "./read-repayment.ts";

type UnsettledRepayment = Pick<
  RepaymentRow,
  "id" | "userId" | "accountId" | "product" | "providerRef" | "createdAt"
>;

/** Applies the provider's results in one transaction. A success outranks a failure and is credited once. */
export function settlePayments(context: Context, results: PaymentResult[]): Promise<void> {
  const references = results.map((result) => result.reference);
  const successByReference = new Map(
    results.filter((result) => result.status === "succeeded").map((result) => [result.reference, result]),
  );
  return runTransaction(context, async (tx) => {
    await lockPayers(tx, references, context.logger);
    const succeeded: (SucceededPayment & { paidAt: Date })[] = [];
    const failed: OwnedRow[] = [];
    for (const repayment of await loadUnsettledRepayments(tx, references)) {
      const success = successByReference.get(repayment.providerRef);
      if (success) {
        const paidAt = capAtNow(success.paidAt, tx.now);
        const effectiveAt = capAtNow(getEffectiveTime(repayment.createdAt, paidAt), tx.now);
        succeeded.push({ ...repayment, amount: success.amount, paidAt, effectiveAt });
      } else {
        failed.push(repayment);
      }
    }
    await updateRows(
      tx.db,
      "repayments",
      succeeded.map(({ id, amount, paidAt }) => ({
        id,
        amount,
        paidAt,
        status: "succeeded" as const,
        failureReason: null,
        attentionAt: null,
      })),
    );
    await creditPayments(tx, succeeded);
    await failRepayments(tx, failed, "declined");
  });
}

/** The provider's clock, or another server's, can run ahead of ours, and a fact must not be dated in the future. */
function capAtNow(instant: Date, now: Date): Date {
  return instant < now ? instant : now;
}

/** An unknown reference is logged: after a restore from backup, it can be money that was taken and not credited. */
async function lockPayers(tx: Transaction, references: string[], logger: Logger): Promise<void> {
  const repayments = await tx.db
    .selectFrom("repayments")
    .select(["userId", "providerRef"])
    .where(isAnyOf("providerRef", references))
    .execute();
  const knownReferences = new Set(repayments.map((repayment) => repayment.providerRef));
  for (const reference of new Set(references).difference(knownReferences)) {
    logger.warn({ reference }, "No repayment has the reference of a payment result");
  }
  const userIds = repayments.map((repayment) => repayment.userId);
  await lockCustomers(tx, userIds);
}

/** The duplicate guard: read under the customers' locks, it omits whatever another transaction has credited. */
function loadUnsettledRepayments(tx: Transaction, references: string[]): Promise<UnsettledRepayment[]> {
  return tx.db
    .selectFrom("repayments")
    .select(["id", "userId", "accountId", "product", "providerRef", "createdAt"])
    .where(isAnyOf("providerRef", references))
    .where("status", "in", ["pending", "failed"])
    .execute();
}

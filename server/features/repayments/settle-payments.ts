import { getEffectiveTime } from "@lending/core/payment.ts";
import type { Logger } from "pino";
import type { Context } from "../../context.ts";
import { isAnyOf, updateRows } from "../../db/bulk.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import type { PaymentResult } from "../../ports.ts";
import { type LockConflictPolicy, lockCustomers } from "../customers/lock-customers.ts";
import { creditPayments, type SucceededPayment } from "./credit-payments.ts";
import { failRepayments } from "./fail-repayments.ts";
import type { RepaymentRow } from "./read-repayment.ts";

type UnsettledRepayment = Pick<
  RepaymentRow,
  "id" | "userId" | "accountId" | "product" | "providerRef" | "createdAt"
>;

/**
 * Applies the provider's results in one transaction. A success outranks a failure and is credited once.
 * Returns the references that `conflictPolicy` skipped.
 */
export function settlePayments(
  context: Context,
  results: PaymentResult[],
  conflictPolicy: LockConflictPolicy = "wait",
): Promise<Set<string>> {
  const references = new Set(results.map((result) => result.reference));
  const successByReference = new Map(
    results.filter((result) => result.status === "succeeded").map((result) => [result.reference, result]),
  );
  return runTransaction(context, async (tx) => {
    const skippedReferences = await lockPayers(tx, references, conflictPolicy, context.logger);
    const succeeded: (SucceededPayment & { paidAt: Date })[] = [];
    const failed: OwnedRow[] = [];
    for (const repayment of await loadUnsettledRepayments(tx, [
      ...references.difference(skippedReferences),
    ])) {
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
    return skippedReferences;
  });
}

/** The provider's clock, or another server's, can run ahead of ours, and a fact must not be dated in the future. */
function capAtNow(instant: Date, now: Date): Date {
  return instant < now ? instant : now;
}

/** Returns the references whose customers it did not lock. */
async function lockPayers(
  tx: Transaction,
  references: Set<string>,
  conflictPolicy: LockConflictPolicy,
  logger: Logger,
): Promise<Set<string>> {
  const repayments = await tx.db
    .selectFrom("repayments")
    .select(["userId", "providerRef"])
    .where(isAnyOf("providerRef", [...references]))
    .execute();
  const knownReferences = new Set(repayments.map((repayment) => repayment.providerRef));
  // After a restore from backup, an unknown reference can be money that was taken and not credited.
  for (const reference of references.difference(knownReferences)) {
    logger.warn({ reference }, "No repayment has the reference of a payment result");
  }
  const userIds = repayments.map((repayment) => repayment.userId);
  await lockCustomers(tx, userIds, conflictPolicy);
  const skippedRepayments = repayments.filter(({ userId }) => !tx.lockedUserIds.has(userId));
  return new Set(skippedRepayments.map((repayment) => repayment.providerRef));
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

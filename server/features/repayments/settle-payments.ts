import { getEffectiveTime } from "@lending/core/payment.ts";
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
    const succeeded: (SucceededPayment & { paidAt: Date })[] = [];
    const failed: OwnedRow[] = [];
    for (const repayment of await lockUnsettledRepayments(tx, references)) {
      const success = successByReference.get(repayment.providerRef);
      if (success) {
        // The provider's clock can run ahead of ours, and a fact must not be dated in the future.
        const paidAt = success.paidAt < tx.now ? success.paidAt : tx.now;
        const effectiveAt = getEffectiveTime(repayment.createdAt, paidAt);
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

/** The second read is the duplicate guard: under the lock, it omits whatever another transaction has credited. */
async function lockUnsettledRepayments(tx: Transaction, references: string[]): Promise<UnsettledRepayment[]> {
  const query = tx.db
    .selectFrom("repayments")
    .select(["id", "userId", "accountId", "product", "providerRef", "createdAt"])
    .where(isAnyOf("providerRef", references))
    .where("status", "in", ["pending", "failed"]);
  const userIds = (await query.execute()).map((repayment) => repayment.userId);
  await lockCustomers(tx, userIds);
  return query.execute();
}

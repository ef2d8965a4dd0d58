import { type NotNull, sql } from "kysely";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { announceResults } from "./announce-results.ts";
import { creditPayments } from "./credit-payments.ts";
import { loadRepaymentRow } from "./read-repayment.ts";

/** Follows `ops.record_payment`, which has no clock with which to keep `paid_at` out of the future. */
export async function creditRecordedPayment(tx: Transaction, { id }: OwnedRow): Promise<void> {
  const payment = await tx.db
    .updateTable("repayments")
    .set({ createdAt: tx.now, paidAt: sql`least(paid_at, ${tx.now})` })
    .where("id", "=", id)
    .returning(["id", "userId", "accountId", "product", "amount", "status", "paidAt as effectiveAt"])
    .$narrowType<{ effectiveAt: NotNull }>()
    .executeTakeFirstOrThrow();
  // The operator may already have reversed it.
  if (payment.status === "succeeded") await creditPayments(tx, [payment]);
}

/** Follows `ops.reverse_payment`, which has already removed the payment from the account's facts. */
export async function applyReversal(tx: Transaction, key: OwnedRow): Promise<void> {
  const repayment = await loadRepaymentRow(tx.db, key);
  await refreshAccounts(tx, [{ id: repayment.accountId, userId: key.userId }]);
  await announceResults(tx, [repayment], "reversed");
}

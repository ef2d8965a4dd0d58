import { computeRemainingCashback } from "@lending/core/credit-line/cashback.ts";
import { getMonth, toManilaDay } from "@lending/core/day.ts";
import { addAmounts, type Centavos, subtractAmounts } from "@lending/core/money.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { addNotifications } from "../notifications/add-notifications.ts";
import { loadEarnedCashback, saveEarnedCashback } from "./cashback-months.ts";
import { getPostingTime } from "./posting-time.ts";
import { creditLineProduct } from "./product.ts";

/** Works on a frozen or closed line too. The caller has checked that `refund.amount` is still refundable. */
export async function refundPurchase(
  tx: Transaction,
  line: OwnedRow,
  refund: { id: string; creditTxnId: string; amount: Centavos },
): Promise<void> {
  const { id: creditLineId, userId } = line;
  const state = await lockAccount(tx, creditLineProduct, line);
  const postedAt = getPostingTime(state, tx.now);
  await tx.db
    .insertInto("creditRefunds")
    .values({ ...refund, creditLineId, postedAt })
    .execute();
  await updateRefundedPurchase(tx, refund.creditTxnId, refund.amount);
  await refreshAccounts(tx, [line]);
  await addNotifications(tx, [
    { userId, event: { type: "refund", accountId: creditLineId, product: "credit", amount: refund.amount } },
  ]);
}

/** The cashback taken back leaves the total of the month in which it was earned. */
async function updateRefundedPurchase(tx: Transaction, id: string, refundAmount: Centavos): Promise<void> {
  const purchase = await tx.db
    .selectFrom("creditTxns")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const refunded = addAmounts(purchase.refunded, refundAmount);
  const cashback = computeRemainingCashback(purchase, refunded);
  await tx.db.updateTable("creditTxns").set({ refunded, cashback }).where("id", "=", id).execute();

  const { userId } = purchase;
  const month = getMonth(toManilaDay(purchase.postedAt));
  const earned = await loadEarnedCashback(tx.db, userId, month);
  const reversedCashback = subtractAmounts(purchase.cashback, cashback);
  await saveEarnedCashback(tx.db, { userId, month, earned: subtractAmounts(earned, reversedCashback) });
}

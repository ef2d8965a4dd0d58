import type { RefundRequest } from "@lending/core/api/pos.ts";
import { addAmounts } from "@lending/core/money.ts";
import { checkRefund } from "@lending/core/refund.ts";
import type { Transaction } from "../../db/transaction.ts";
import { throwIfRefused } from "../../refusal-error.ts";
import { refundPurchase } from "../credit-line/refund-purchase.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { refundLoan } from "../loans/refund-loan.ts";
import { loadConfirmationRow, type StoreRowKey } from "./read-confirmations.ts";

export async function refundSale(
  tx: Transaction,
  { id, storeId }: StoreRowKey,
  { confirmationId, amount }: RefundRequest,
): Promise<void> {
  const saleKey = { id: confirmationId, storeId };
  const { userId } = await loadConfirmationRow(tx.db, saleKey);
  await lockCustomers(tx, [userId]);
  // Another till may have refunded the sale during the lock wait.
  const sale = await loadConfirmationRow(tx.db, saleKey);
  throwIfRefused(checkRefund(sale, amount));

  const { accountId, product, creditTxnId } = sale;
  await tx.db
    .insertInto("posRefunds")
    .values({ id, confirmationId, storeId, userId, accountId, product, amount, createdAt: tx.now })
    .execute();
  await tx.db
    .updateTable("posConfirmations")
    .set({ refunded: addAmounts(sale.refunded, amount) })
    .where("id", "=", confirmationId)
    .execute();

  const account = { id: accountId, userId };
  if (creditTxnId) await refundPurchase(tx, account, { id, creditTxnId, amount });
  else await refundLoan(tx, account);
}

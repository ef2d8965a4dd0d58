import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

/** Cancels a loan whose sale the store refunded. All that was paid on it is then owed to the customer. */
export async function refundLoan(tx: Transaction, { id, userId }: OwnedRow): Promise<void> {
  await lockCustomers(tx, [userId]);
  const { type: product, principal: amount } = await tx.db
    .updateTable("loans")
    .set({ refundedOn: tx.today })
    .where("id", "=", id)
    .returning(["type", "principal"])
    .executeTakeFirstOrThrow();
  await refreshAccounts(tx, [{ id, userId }]);
  await addNotifications(tx, [{ userId, event: { type: "refund", accountId: id, product, amount } }]);
}

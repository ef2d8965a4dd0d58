import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { voidCodes } from "../purchase-codes/issue-code.ts";
import { findOpenLineId } from "./find-line.ts";
import { creditLineProduct } from "./product.ts";

/** Closes the customer's open line, if there is one. Refuses while it owes anything, accrued interest included. */
export async function closeCreditLine(tx: Transaction, userId: string): Promise<void> {
  await lockCustomers(tx, [userId]);
  const id = await findOpenLineId(tx.db, userId);
  if (!id) return;
  const { position } = await lockAccount(tx, creditLineProduct, { id, userId });
  if (position.payoff > 0) throw new RefusalError({ code: "line_has_balance", payoff: position.payoff }, 409);
  await tx.db.updateTable("creditLines").set({ closedAt: tx.now }).where("id", "=", id).execute();
  await voidCodes(tx, { userId, subjectId: id });
  await refreshAccounts(tx, [{ id, userId }]);
}

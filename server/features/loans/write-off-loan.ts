import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";

/** Dates the operator's write-off, which makes it a fact of the loan. */
export async function writeOffLoan(tx: Transaction, loan: OwnedRow): Promise<void> {
  await tx.db
    .updateTable("loans")
    .set({ writtenOffOn: tx.today })
    .where("id", "=", loan.id)
    .where("writtenOffOn", "is", null)
    .execute();
  await refreshAccounts(tx, [loan]);
}

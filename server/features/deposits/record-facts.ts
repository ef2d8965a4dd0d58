import type { DepositFacts } from "@lending/core/deposit/position.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";

/** The caller holds the customer's lock. */
export async function recordDepositFacts(
  tx: Transaction,
  key: OwnedRow,
  facts: Partial<DepositFacts>,
): Promise<void> {
  await tx.db.updateTable("timeDeposits").set(facts).where("id", "=", key.id).execute();
  await refreshAccounts(tx, [key]);
}

import type { Transaction } from "../../db/transaction.ts";
import type { AccountRow } from "./product.ts";
import { refreshAccounts } from "./refresh-accounts.ts";

/** `insertFacts` inserts the product's own rows, which reference the account. */
export async function openAccount(
  tx: Transaction,
  account: Pick<AccountRow, "id" | "userId" | "issuerId" | "kind">,
  insertFacts: () => Promise<unknown>,
): Promise<void> {
  await tx.db
    .insertInto("accounts")
    .values({ ...account, createdAt: tx.now, positionDay: tx.today })
    .execute();
  await insertFacts();
  await refreshAccounts(tx, [account]);
}

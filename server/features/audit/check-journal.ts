import { MOVEMENT_SIDES } from "@lending/core/movement.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { JournalEntries } from "../../db/schema.generated.ts";
import type { AccountRow } from "../ledger/product.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

type Entry = Pick<JournalEntries, "kind" | "debit" | "credit" | "amount">;

/** Each account's journal entries must sum to the totals of its stored position. */
export async function checkJournal(db: Database, accounts: AccountRow[]): Promise<Discrepancy[]> {
  const accountIds = accounts.map((account) => account.id);
  const entries = await db
    .selectFrom("journalEntries")
    .select(["accountId", "issuerId", "kind", "debit", "credit", "amount"])
    .where(isAnyOf("accountId", accountIds))
    .execute();
  const entriesByAccount = Map.groupBy(entries, (entry) => entry.accountId);
  return accounts.flatMap((account) => {
    const accountEntries = entriesByAccount.get(account.id) ?? [];
    const wrongIssuerCount = accountEntries.filter((entry) => entry.issuerId !== account.issuerId).length;
    return compareFigures({ subject: `account ${account.id}`, check: "journal" }, account.posted, {
      ...sumEntries(accountEntries),
      wrongIssuerCount,
    });
  });
}

/** Totals by kind. An entry between the wrong ledger accounts gets a key of its own, which no position has. */
function sumEntries(entries: Entry[]): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { kind, debit, credit, amount } of entries) {
    const sides = MOVEMENT_SIDES[kind];
    const isIncrease = debit === sides.debit && credit === sides.credit;
    const isDecrease = debit === sides.credit && credit === sides.debit;
    const key = isIncrease || isDecrease ? kind : `${kind} (debit ${debit}, credit ${credit})`;
    totals[key] = (totals[key] ?? 0) + (isDecrease ? -1 : 1) * amount;
  }
  return totals;
}

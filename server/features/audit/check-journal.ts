import { type Centavos, sumAmounts } from "@lending/core/money.ts";
import { MOVEMENT_SIDES } from "@lending/core/movement.ts";
import { sql } from "kysely";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { JournalEntries } from "../../db/schema.generated.ts";
import type { AccountRow } from "../ledger/product.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

type Entry = Pick<JournalEntries, "kind" | "debit" | "credit" | "amount">;

const GROUP_COLUMNS = ["accountId", "issuerId", "kind", "debit", "credit"] as const;

/** Each account's journal entries must sum to the totals of its stored position. */
export async function checkJournal(db: Database, accounts: AccountRow[]): Promise<Discrepancy[]> {
  const accountIds = accounts.map((account) => account.id);
  const entries = await db
    .selectFrom("journalEntries")
    .select([...GROUP_COLUMNS, sql<Centavos>`sum(amount)::bigint`.as("amount")])
    .where(isAnyOf("accountId", accountIds))
    .groupBy(GROUP_COLUMNS)
    .execute();
  const entriesByAccount = Map.groupBy(entries, (entry) => entry.accountId);
  return accounts.flatMap((account) => {
    const accountEntries = entriesByAccount.get(account.id) ?? [];
    const wrongIssuerEntries = accountEntries.filter((entry) => entry.issuerId !== account.issuerId);
    return compareFigures({ subject: `account ${account.id}`, check: "journal" }, account.posted, {
      ...sumEntries(accountEntries),
      wrongIssuerAmount: sumAmounts(wrongIssuerEntries.map((entry) => entry.amount)),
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

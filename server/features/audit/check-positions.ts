import type { Database } from "../../db/database.ts";
import { loadStates } from "../ledger/load-states.ts";
import type { AccountRow, AccountState, Product, Products } from "../ledger/product.ts";
import { toStoredPosition } from "../ledger/stored-position.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

/** Recomputes each position from its facts, for the day it was stored, so pending due work is not a discrepancy. */
export async function checkPositions(
  db: Database,
  products: Products,
  accounts: AccountRow[],
): Promise<Discrepancy[]> {
  const discrepancies: Discrepancy[] = [];
  for (const [kind, productAccounts] of Map.groupBy(accounts, (account) => account.kind)) {
    const states = await loadStates(db, products[kind], productAccounts);
    for (const [index, account] of productAccounts.entries()) {
      const state = states[index];
      if (!state) throw new Error(`No state was loaded for account ${account.id}`);
      discrepancies.push(...comparePosition(products[kind], account, state));
    }
  }
  return discrepancies;
}

function comparePosition(product: Product, account: AccountRow, state: AccountState): Discrepancy[] {
  const subject = `account ${account.id}`;
  const { posted, ...figures } = toStoredPosition(product, state);
  const discrepancies = [
    ...compareFigures({ subject, check: "position" }, { ...account, ...figures }, account),
    ...compareFigures({ subject, check: "position" }, posted, account.posted),
  ];
  if (account.nextChangeDay && !account.attentionAt) {
    const detail = `attentionAt is null, so due work will miss the change on ${account.nextChangeDay}`;
    discrepancies.push({ subject, check: "position", detail });
  }
  if (product.hasUnsavedChanges(state)) {
    const detail = `the stored ${account.kind} rows differ from the computed position`;
    discrepancies.push({ subject, check: "product_rows", detail });
  }
  return discrepancies;
}

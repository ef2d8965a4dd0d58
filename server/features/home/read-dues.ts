import type { AccountDue } from "@lending/core/api/home.ts";
import { compareDays, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import { loadStates } from "../ledger/load-states.ts";
import type { AccountState, Product } from "../ledger/product.ts";
import { readSnapshot } from "../ledger/read-account.ts";

/** Oldest first. Computed from the facts, because only an account's next due is stored. */
export function readDues(context: Context, userId: string): Promise<AccountDue[]> {
  const today = toManilaDay(context.clock.now());
  return readSnapshot(context, async (db) => {
    const accounts = await db
      .selectFrom("accounts")
      .selectAll()
      .where("userId", "=", userId)
      .where("isOpen", "=", true)
      .where("kind", "<>", "deposit")
      .orderBy("id")
      .execute();
    const dues: AccountDue[] = [];
    for (const [kind, productAccounts] of Map.groupBy(accounts, (account) => account.kind)) {
      const product = context.products[kind];
      const states = await loadStates(db, product, productAccounts, today);
      dues.push(...states.flatMap((state) => toAccountDues(product, state)));
    }
    return dues.toSorted((left, right) => compareDays(left.dueDate, right.dueDate));
  });
}

function toAccountDues(product: Product, state: AccountState): AccountDue[] {
  const card = product.toCard(state);
  const storeName = "storeName" in card ? card.storeName : null;
  return state.position.dues.map((due) => ({
    ...due,
    accountId: state.account.id,
    product: card.product,
    storeName,
  }));
}

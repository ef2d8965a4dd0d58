import type { AccountPosition, TimedPayment } from "@lending/core/account.ts";
import { type Day, getLaterDay, toManilaDay } from "@lending/core/day.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { AccountState, Product } from "./product.ts";

/** Computes each account's position on `today`, or, if `today` is omitted, on the day of its stored position. */
export async function loadStates<Facts, Position extends AccountPosition>(
  db: Database,
  product: Product<Facts, Position>,
  accounts: AccountState["account"][],
  today?: Day,
): Promise<AccountState<Facts, Position>[]> {
  const accountIds = accounts.map((account) => account.id);
  const factsByAccount = await product.loadFacts(db, accountIds);
  const paymentsByAccount = await loadPayments(db, accountIds);
  return accounts.map((account) => {
    const facts = factsByAccount.get(account.id);
    if (facts === undefined) throw new Error(`No ${account.kind} facts for account ${account.id}`);
    const payments = paymentsByAccount.get(account.id) ?? [];
    // Servers' clocks differ slightly, and a position must never move back across midnight.
    const day = getLaterDay(today ?? account.positionDay, account.positionDay);
    return { account, facts, payments, day, position: product.computePosition(facts, payments, day) };
  });
}

async function loadPayments(db: Database, accountIds: string[]): Promise<Map<string, TimedPayment[]>> {
  const rows = await db
    .selectFrom("accountPayments")
    .selectAll()
    .where(isAnyOf("accountId", accountIds))
    .orderBy("effectiveAt")
    .orderBy("id")
    .execute();
  const paymentsByAccount = new Map<string, TimedPayment[]>(accountIds.map((accountId) => [accountId, []]));
  for (const { accountId, id, amount, effectiveAt } of rows) {
    paymentsByAccount.get(accountId)?.push({ id, amount, effectiveAt, day: toManilaDay(effectiveAt) });
  }
  return paymentsByAccount;
}

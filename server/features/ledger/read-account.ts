import type { AccountPosition } from "@lending/core/account.ts";
import { type Day, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { loadStates } from "./load-states.ts";
import type { AccountState, Product } from "./product.ts";
import { refreshAccounts } from "./refresh-accounts.ts";
import { isPositionStale } from "./stored-position.ts";

/** Runs several reads against one snapshot, so that an account's facts and payments agree with no lock. */
export function readSnapshot<Result>(
  context: Context,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().setIsolationLevel("repeatable read").execute(read);
}

/** Today's state of a customer's account, from one snapshot. It locks only if due work has yet to reach the account. */
export async function readAccount<Facts, Position extends AccountPosition>(
  context: Context,
  product: Product<Facts, Position>,
  key: OwnedRow,
): Promise<AccountState<Facts, Position>> {
  const today = toManilaDay(context.clock.now());
  const state = await readSnapshot(context, (db) => loadState(db, product, key, today));
  if (!isPositionStale(state.account, today)) return state;
  return runTransaction(context, (tx) => lockAccount(tx, product, key));
}

/** Locks the customer and returns today's state of their account, for a decision that `tx` then records. */
export async function lockAccount<Facts, Position extends AccountPosition>(
  tx: Transaction,
  product: Product<Facts, Position>,
  key: OwnedRow,
): Promise<AccountState<Facts, Position>> {
  await lockCustomers(tx, [key.userId]);
  const state = await loadState(tx.db, product, key, tx.today);
  if (!isPositionStale(state.account, tx.today)) return state;
  await refreshAccounts(tx, [key]);
  // A refresh can record facts, such as an issued statement.
  return loadState(tx.db, product, key, tx.today);
}

async function loadState<Facts, Position extends AccountPosition>(
  db: Database,
  product: Product<Facts, Position>,
  { id, userId }: OwnedRow,
  today: Day,
): Promise<AccountState<Facts, Position>> {
  const accounts = await db
    .selectFrom("accounts")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .where("kind", "=", product.kind)
    .execute();
  const [state] = await loadStates(db, product, accounts, today);
  if (!state) throw createNotFoundError();
  return state;
}

import { getStartOfDay } from "@lending/core/day.ts";
import { computePostings } from "@lending/core/movement.ts";
import type { Insertable, Updateable } from "kysely";
import { insertRows, isAnyOf, updateRows } from "../../db/bulk.ts";
import type { Accounts, JournalEntries } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { loadStates } from "./load-states.ts";
import { type AccountState, STATE_COLUMNS } from "./product.ts";
import { toStoredPosition } from "./stored-position.ts";

/**
 * Brings a set of accounts up to date with their facts and with today: lock, load, compute, write.
 * Call it after recording any fact. It is safe to repeat, and is the only writer of positions and the journal.
 */
export async function refreshAccounts(
  tx: Transaction,
  accountKeys: readonly OwnedRow[],
): Promise<AccountState[]> {
  if (accountKeys.length === 0) return [];
  const userIds = accountKeys.map((key) => key.userId);
  const accountIds = accountKeys.map((key) => key.id);
  await lockCustomers(tx, userIds);
  const accounts = await tx.db
    .selectFrom("accounts")
    .select(STATE_COLUMNS)
    .where(isAnyOf("id", accountIds))
    .execute();

  const states: AccountState[] = [];
  for (const [kind, productAccounts] of Map.groupBy(accounts, (account) => account.kind)) {
    const product = tx.products[kind];
    const productStates = await loadStates(tx.db, product, productAccounts, tx.today);
    await product.savePositions(tx, productStates);
    states.push(...productStates);
  }
  await saveAccounts(tx, states);
  return states;
}

/** Refreshes every account of a customer whose lock the caller holds. */
export async function refreshCustomerAccounts(tx: Transaction, userId: string): Promise<AccountState[]> {
  const accountKeys = await tx.db
    .selectFrom("accounts")
    .select(["id", "userId"])
    .where("userId", "=", userId)
    .execute();
  return refreshAccounts(tx, accountKeys);
}

async function saveAccounts(tx: Transaction, states: AccountState[]): Promise<void> {
  const accountRows: (Updateable<Accounts> & { id: string })[] = [];
  const journalRows: Insertable<JournalEntries>[] = [];
  for (const state of states) {
    const { id, userId, issuerId, kind, posted } = state.account;
    const stored = toStoredPosition(tx.products[kind], state);
    const postings = computePostings(posted, stored.posted);
    const revision = state.account.revision + (postings.length > 0 ? 1 : 0);
    const attentionAt = stored.nextChangeDay && getStartOfDay(stored.nextChangeDay);
    accountRows.push({ ...stored, id, revision, attentionAt, failureCount: 0 });
    for (const posting of postings)
      journalRows.push({ ...posting, accountId: id, revision, issuerId, postedAt: tx.now });
    tx.liveEvents.push({ userId, type: "account", id, status: stored.card.status });
  }
  await updateRows(tx.db, "accounts", accountRows);
  await insertRows(tx.db, "journalEntries", journalRows);
}

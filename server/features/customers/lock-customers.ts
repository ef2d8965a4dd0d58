import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";

/**
 * Takes the lock that guards all of a customer's rows, in id order to prevent deadlocks.
 * Read the guarded rows in a later statement: a statement's snapshot predates its own lock wait.
 */
export async function lockCustomers(tx: Transaction, userIds: readonly string[]): Promise<void> {
  const unlockedIds = userIds.filter((userId) => !tx.lockedUserIds.has(userId));
  if (unlockedIds.length === 0) return;
  await tx.db
    .selectFrom("users")
    .select("id")
    .where(isAnyOf("id", unlockedIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  for (const userId of unlockedIds) tx.lockedUserIds.add(userId);
}

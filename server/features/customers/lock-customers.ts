import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";

/** What to do about a customer whose lock another transaction holds. */
export type LockConflictPolicy = "wait" | "skip";

/**
 * Takes the lock that guards all of a customer's rows, in id order to prevent deadlocks, and records it in
 * `tx.lockedUserIds`. Read the guarded rows in a later statement: a statement's snapshot predates its own lock wait.
 */
export async function lockCustomers(
  tx: Transaction,
  userIds: readonly string[],
  conflictPolicy: LockConflictPolicy = "wait",
): Promise<void> {
  const unlockedIds = userIds.filter((userId) => !tx.lockedUserIds.has(userId));
  if (unlockedIds.length === 0) return;
  const lockedUsers = await tx.db
    .selectFrom("users")
    .select("id")
    .where(isAnyOf("id", unlockedIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .$if(conflictPolicy === "skip", (query) => query.skipLocked())
    .execute();
  for (const { id } of lockedUsers) tx.lockedUserIds.add(id);
}

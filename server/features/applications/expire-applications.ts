import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";

/** Expires these customers' applications whose code has expired. The caller holds their locks. */
export async function expireApplications(tx: Transaction, userIds: string[]): Promise<void> {
  const applications = await tx.db
    .updateTable("applications")
    .from("purchaseCodes")
    .set((update) => ({
      status: "expired",
      closedAt: update.ref("purchaseCodes.expiresAt"),
      attentionAt: null,
    }))
    .where(isAnyOf("applications.userId", userIds))
    .where("applications.status", "=", "approved")
    .whereRef("purchaseCodes.id", "=", "applications.id")
    .where("purchaseCodes.expiresAt", "<=", tx.now)
    .returning(["applications.id", "applications.userId"])
    .execute();
  for (const { id, userId } of applications)
    tx.liveEvents.push({ userId, type: "application", id, status: "expired" });
}

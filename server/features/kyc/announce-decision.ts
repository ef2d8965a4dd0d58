import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

export async function announceKycDecision(tx: Transaction, { userId }: OwnedRow): Promise<void> {
  const { kycStatus: status } = await tx.db
    .selectFrom("users")
    .select("kycStatus")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  // The customer may have submitted again since the decision.
  if (status !== "verified" && status !== "rejected") return;
  await addNotifications(tx, [{ userId, event: { type: "kyc_decision", status } }]);
  tx.liveEvents.push({ userId, type: "kyc", id: userId, status });
}

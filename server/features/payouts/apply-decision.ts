import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { cancelWithdrawal, completeWithdrawal } from "../deposits/withdrawal.ts";
import { payOutClaim, releaseClaim } from "../ledger/money-owed.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

/** Books a payout that the operator recorded, or frees the money of one that they declined. */
export async function applyPayoutDecision(tx: Transaction, { id, userId }: OwnedRow): Promise<void> {
  const { depositId, amount, status } = await tx.db
    .updateTable("payouts")
    .set({ decidedAt: tx.now })
    .where("id", "=", id)
    .returning(["depositId", "amount", "status"])
    .$narrowType<{ status: "paid" | "declined" }>()
    .executeTakeFirstOrThrow();

  if (depositId) {
    const depositKey = { id: depositId, userId };
    await (status === "paid" ? completeWithdrawal(tx, depositKey, amount) : cancelWithdrawal(tx, depositKey));
  } else {
    await (status === "paid" ? payOutClaim(tx, userId) : releaseClaim(tx, userId));
  }
  await addNotifications(tx, [{ userId, event: { type: "payout_result", payoutId: id, status, amount } }]);
  tx.liveEvents.push({ userId, type: "payout", id, status });
}

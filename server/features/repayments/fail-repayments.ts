import { isAnyOf } from "../../db/bulk.ts";
import type { RepaymentFailure } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { announceResults } from "./announce-results.ts";

/** Fails those of `repayments` that are still pending. Polling continues, because a success can still follow. */
export async function failRepayments(
  tx: Transaction,
  repayments: OwnedRow[],
  failureReason: RepaymentFailure,
): Promise<void> {
  if (repayments.length === 0) return;
  const userIds = repayments.map((repayment) => repayment.userId);
  const repaymentIds = repayments.map((repayment) => repayment.id);
  await lockCustomers(tx, userIds);
  const failedRepayments = await tx.db
    .updateTable("repayments")
    .set({ status: "failed", failureReason })
    .where(isAnyOf("id", repaymentIds))
    .where("status", "=", "pending")
    .returning(["id", "userId", "amount"])
    .execute();
  await announceResults(tx, failedRepayments, "failed");
}

import type { Centavos } from "@lending/core/money.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

/** Tells each customer, in the feed and over the socket, that a repayment reached `status`. */
export async function announceResults(
  tx: Transaction,
  repayments: (OwnedRow & { amount: Centavos })[],
  status: "succeeded" | "failed" | "reversed",
): Promise<void> {
  for (const { id, userId } of repayments) tx.liveEvents.push({ userId, type: "repayment", id, status });
  await addNotifications(
    tx,
    repayments.map(({ id, userId, amount }) => ({
      userId,
      event: { type: "payment_result", repaymentId: id, status, amount },
    })),
  );
}

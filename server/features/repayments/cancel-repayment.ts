import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { callProvider, toCheckoutKey } from "./call-provider.ts";
import { failRepayments } from "./fail-repayments.ts";
import { loadRepaymentRow } from "./read-repayment.ts";

/** Does nothing to a repayment that already has a result. */
export async function cancelRepayment(context: Context, key: OwnedRow): Promise<void> {
  const repayment = await loadRepaymentRow(context.db, key);
  if (repayment.status !== "pending") return;
  await runTransaction(context, (tx) => failRepayments(tx, [key], "cancelled"));
  await callProvider(context, { method: "cancelCheckout", repaymentId: key.id }, (provider, signal) =>
    provider.cancelCheckout(toCheckoutKey(repayment), signal),
  );
}

import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { runWithTimeout } from "../../timeout.ts";
import { failRepayments } from "./fail-repayments.ts";
import { loadRepaymentRow } from "./read-repayment.ts";

/** Does nothing to a repayment that already has a result. */
export async function cancelRepayment(context: Context, key: OwnedRow): Promise<void> {
  const repayment = await loadRepaymentRow(context.db, key);
  if (repayment.status !== "pending") return;
  await runTransaction(context, (tx) => failRepayments(tx, [key], "cancelled"));

  const checkoutKey = { reference: repayment.providerRef, checkoutId: repayment.providerCheckoutId };
  try {
    await runWithTimeout(context.config.providerTimeoutMs, (signal) =>
      context.paymentProvider.cancelCheckout(checkoutKey, signal),
    );
  } catch (error) {
    context.logger.warn({ err: error, repaymentId: key.id }, "PaymentProvider.cancelCheckout failed");
  }
}

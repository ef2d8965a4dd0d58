import type { RepaymentRefusal } from "@lending/core/api/repayments.ts";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { Checkout } from "../../ports.ts";
import { runWithTimeout } from "../../timeout.ts";
import { failRepayments } from "./fail-repayments.ts";

export function getPaymentPageUrl(config: Config, repaymentId: string): string {
  return `${config.publicUrl}/pay/${repaymentId}`;
}

/**
 * Creates the provider's checkout if the repayment is pending without one, as it also is after a crash.
 * If the provider is unavailable, fails the repayment and returns the refusal.
 */
export async function ensureCheckout(
  context: Context,
  repaymentId: string,
): Promise<RepaymentRefusal | undefined> {
  const { db, config, paymentProvider, logger } = context;
  const repayment = await db
    .selectFrom("repayments")
    .select(["id", "userId", "providerRef", "amount"])
    .where("id", "=", repaymentId)
    .where("status", "=", "pending")
    .where("providerCheckoutId", "is", null)
    .executeTakeFirst();
  if (!repayment) return undefined;

  const request = {
    reference: repayment.providerRef,
    amount: repayment.amount,
    returnUrl: `${getPaymentPageUrl(config, repaymentId)}?returned=1`,
  };
  let checkout: Checkout;
  try {
    checkout = await runWithTimeout(config.providerTimeoutMs, (signal) =>
      paymentProvider.createCheckout(request, signal),
    );
  } catch (error) {
    logger.error({ err: error, repaymentId }, "PaymentProvider.createCheckout failed");
    await runTransaction(context, (tx) => failRepayments(tx, [repayment], "provider_unavailable"));
    return { code: "payment_provider_unavailable" };
  }
  await db
    .updateTable("repayments")
    .set({ providerCheckoutId: checkout.id, providerCheckoutUrl: checkout.url })
    .where("id", "=", repaymentId)
    .execute();
  return undefined;
}

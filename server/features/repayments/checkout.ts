import type { RepaymentRefusal } from "@lending/core/api/repayments.ts";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { callProvider } from "./call-provider.ts";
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
  const { db, config } = context;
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
  const checkout = await callProvider(
    context,
    { method: "createCheckout", repaymentId },
    (provider, signal) => provider.createCheckout(request, signal),
  );
  if (checkout === "unavailable") {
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

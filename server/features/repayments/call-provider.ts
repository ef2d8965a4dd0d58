import type { Context } from "../../context.ts";
import type { CheckoutKey, PaymentProvider } from "../../ports.ts";
import { runWithTimeout } from "../../timeout.ts";

/** Logs an error or a timeout of `callMethod` with `logFields`, and then resolves to "unavailable". */
export async function callProvider<Result>(
  { config, logger, paymentProvider }: Context,
  logFields: { method: keyof PaymentProvider; repaymentId?: string },
  callMethod: (provider: PaymentProvider, signal: AbortSignal) => Promise<Result>,
): Promise<Result | "unavailable"> {
  try {
    return await runWithTimeout(config.providerTimeoutMs, (signal) => callMethod(paymentProvider, signal));
  } catch (error) {
    logger.error({ ...logFields, err: error }, "PaymentProvider call failed");
    return "unavailable";
  }
}

export function toCheckoutKey(repayment: {
  providerRef: string;
  providerCheckoutId: string | null;
}): CheckoutKey {
  return { reference: repayment.providerRef, checkoutId: repayment.providerCheckoutId };
}

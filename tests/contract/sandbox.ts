import type { Checkout, CheckoutRequest, PaymentProvider } from "@lending/server/ports.ts";

/** An adapter connected to its gateway's test mode. A sandbox module exports `openSandbox(): Promise<Sandbox>`. */
export interface Sandbox {
  paymentProvider: PaymentProvider;
  /** Plays the customer on the gateway's page, and resolves to the webhook that the gateway then sent. */
  completeCheckout(
    checkout: Checkout & CheckoutRequest,
    outcome: "succeeded" | "failed",
  ): Promise<{ rawBody: Buffer; headers: Record<string, string> }>;
  close(): Promise<void>;
}

import type { Centavos } from "@lending/core/money.ts";

export interface Clock {
  now(): Date;
}

export interface SMSSender {
  /** `phone` is E.164. Resolves once the gateway has accepted the message. */
  sendMessage(message: { phone: string; text: string }, signal: AbortSignal): Promise<void>;
}

export interface CheckoutRequest {
  /** Our reference: the repayment's `providerRef`. */
  reference: string;
  amount: Centavos;
  /** Where the provider's page sends the customer afterwards, whatever the outcome. */
  returnUrl: string;
}

export interface Checkout {
  /** The provider's own id. */
  id: string;
  url: string;
}

export interface CheckoutKey {
  reference: string;
  /** Null when the reply to `createCheckout` was lost. */
  checkoutId: string | null;
}

export type PaymentResult =
  | { reference: string; status: "succeeded"; amount: Centavos; paidAt: Date }
  | { reference: string; status: "failed" };

/** Results may be repeated or reordered, and a success may follow a failure or a cancellation. */
export interface PaymentProvider {
  /** A repeated `reference` returns the first checkout. */
  createCheckout(request: CheckoutRequest, signal: AbortSignal): Promise<Checkout>;
  /** Resolves to "invalid" when the signature does not verify, and to `[]` for an event of no interest. */
  parseWebhook(
    rawBody: Buffer,
    headers: Record<string, string | string[] | undefined>,
    signal: AbortSignal,
  ): Promise<PaymentResult[] | "invalid">;
  /** An expired or unknown checkout is `failed`. */
  getPaymentResult(key: CheckoutKey, signal: AbortSignal): Promise<PaymentResult | "pending">;
  /** Best effort. */
  cancelCheckout(key: CheckoutKey, signal: AbortSignal): Promise<void>;
}

/** The subset of flydrive's `Disk` that the server uses. */
export interface FileStore {
  put(key: string, contents: Uint8Array): Promise<void>;
  getBytes(key: string): Promise<Uint8Array>;
  delete(key: string): Promise<void>;
}

export interface Ports {
  clock: Clock;
  smsSender: SMSSender;
  paymentProvider: PaymentProvider;
  fileStore: FileStore;
}

import type { Centavos } from "@lending/core/money.ts";
import { parseSignedWebhook } from "@lending/dev-server/payments/webhook.ts";
import type { PaymentResult, Ports } from "@lending/server/ports.ts";
import type { Checkout } from "./model/records.ts";
import type { Timeline } from "./timeline.ts";

/** In-memory ports, with the state that the simulation reads and writes. */
export function createStandIns(timeline: Timeline) {
  const latestSmsByPhone = new Map<string, string>();
  const checkoutsByReference = new Map<string, Checkout>();
  const files = new Map<string, Uint8Array>();
  const ports: Ports = {
    clock: { now: () => new Date(timeline.getTime()) },
    smsSender: { sendMessage: async ({ phone, text }) => void latestSmsByPhone.set(phone, text) },
    fileStore: {
      put: async (key, contents) => void files.set(key, contents),
      getBytes: async (key) => files.get(key)!,
      delete: async (key) => void files.delete(key),
    },
    paymentProvider: {
      createCheckout: async ({ reference }) => ({
        id: reference,
        url: `https://provider.example/${reference}`,
      }),
      parseWebhook: async (rawBody, headers) => parseSignedWebhook(rawBody, headers),
      getPaymentResult: async ({ reference }) => {
        const checkout = checkoutsByReference.get(reference)!;
        return checkout.polledStatus === "pending"
          ? "pending"
          : reportResult(checkout, checkout.polledStatus);
      },
      // Cancelling is best effort: this provider takes the money of some cancelled checkouts.
      cancelCheckout: async () => {},
    },
  };
  return { ports, latestSmsByPhone, checkoutsByReference };
}

/** The result to give to the server. From now on, the model expects the server to have applied it. */
export function reportResult(checkout: Checkout, status: "succeeded" | "failed"): PaymentResult {
  const { reference, payment } = checkout;
  checkout.isPendingOnServer = false;
  if (status === "failed") return { reference, status };
  payment!.isReported = true;
  return { reference, status, amount: payment!.amount as Centavos, paidAt: new Date(payment!.paidAtMs) };
}

import { z } from "zod";
import { addAction, postToRoute } from "../action.ts";
import type { DeskServer } from "../desk-server.ts";

const paymentSchema = z.object({
  providerRef: z.string().regex(/^\w{1,64}$/, "Expected a payment reference"),
});

const PROVIDER_ACTIONS = [
  { name: "complete_payment", outcome: "succeeded", message: "The payment succeeded." },
  { name: "fail_payment", outcome: "failed", message: "The payment failed." },
];

export function addProviderActions({ http }: DeskServer): void {
  for (const { name, outcome, message } of PROVIDER_ACTIONS) {
    addAction(http, name, paymentSchema, async ({ providerRef }) => {
      await postToRoute(http, `/dev/payments/${providerRef}`, { outcome });
      return message;
    });
  }

  addAction(
    http,
    "report_late_payment",
    paymentSchema.extend({ paidAt: z.string() }),
    async ({ providerRef, paidAt }) => {
      await postToRoute(http, `/dev/payments/${providerRef}`, { outcome: "succeeded", paidAt });
      return "The payment succeeded, and counts from when it was started.";
    },
  );
}

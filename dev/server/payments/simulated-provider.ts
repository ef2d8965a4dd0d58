import type { Config } from "@lending/server/config.ts";
import type { PaymentProvider } from "@lending/server/ports.ts";
import type { DevDatabase } from "../dev-database.ts";
import { parseSignedWebhook } from "./webhook.ts";

export function createSimulatedProvider(db: DevDatabase, config: Config): PaymentProvider {
  return {
    createCheckout: async (request) => {
      await db
        .insertInto("dev.payments")
        .values(request)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return { id: `sim_${request.reference}`, url: `${config.publicUrl}/dev/payments/${request.reference}` };
    },

    parseWebhook: async (rawBody, headers) => parseSignedWebhook(rawBody, headers),

    getPaymentResult: async ({ reference }) => {
      const payment = await db
        .selectFrom("dev.payments")
        .selectAll()
        .where("reference", "=", reference)
        .executeTakeFirst();
      if (payment?.status === "pending") return "pending";
      if (!payment?.paidAt) return { reference, status: "failed" };
      return { reference, status: "succeeded", amount: payment.amount, paidAt: payment.paidAt };
    },

    cancelCheckout: ({ reference }) => failPendingPayment(db, reference),
  };
}

export async function failPendingPayment(db: DevDatabase, reference: string): Promise<void> {
  await db
    .updateTable("dev.payments")
    .set({ status: "failed" })
    .where("reference", "=", reference)
    .where("status", "=", "pending")
    .execute();
}

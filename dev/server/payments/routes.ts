import { createTextSchema, instantSchema, paymentAmountSchema } from "@lending/core/api/schemas.ts";
import type { Server } from "@lending/server/build-server.ts";
import type { PaymentResult } from "@lending/server/ports.ts";
import { createNotFoundError } from "@lending/server/refusal-error.ts";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { DevDatabase } from "../dev-database.ts";
import { failPendingPayment } from "./simulated-provider.ts";
import { createSignedWebhook } from "./webhook.ts";

export const paramsSchema = z.object({ providerRef: createTextSchema(64) });

const outcomeSchema = z.object({
  outcome: z.enum(["succeeded", "failed"]),
  paidAt: instantSchema.optional(),
  /** The amount taken, if it differs from the amount requested. */
  amount: paymentAmountSchema.optional(),
  deliver: z.boolean().default(true),
});

export function addPaymentRoutes({ http, context }: Server, db: DevDatabase): void {
  const schema = { hide: true, params: paramsSchema, body: outcomeSchema };
  http
    .withTypeProvider<ZodTypeProvider>()
    .post("/dev/payments/:providerRef", { schema }, async ({ params, body }) => {
      const result = await recordOutcome(db, params.providerRef, body, context.clock.now());
      if (body.deliver) {
        const response = await http.inject({
          method: "POST",
          url: "/webhooks/payments",
          ...createSignedWebhook(result),
        });
        if (response.statusCode >= 300)
          throw new Error(`The webhook answered with status ${response.statusCode}`);
      }
      return result;
    });
}

/** The first success is final. A later failure is still returned, to imitate events that arrive out of order. */
export async function recordOutcome(
  db: DevDatabase,
  reference: string,
  { outcome, paidAt, amount }: z.output<typeof outcomeSchema>,
  now: Date,
): Promise<PaymentResult> {
  if (outcome === "succeeded") {
    await db
      .updateTable("dev.payments")
      .set({ status: "succeeded", paidAt: new Date(paidAt ?? now), amount })
      .where("reference", "=", reference)
      .where("status", "<>", "succeeded")
      .execute();
  } else {
    await failPendingPayment(db, reference);
  }
  const payment = await db
    .selectFrom("dev.payments")
    .selectAll()
    .where("reference", "=", reference)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (outcome === "failed" || !payment.paidAt) return { reference, status: "failed" };
  return { reference, status: "succeeded", amount: payment.amount, paidAt: payment.paidAt };
}

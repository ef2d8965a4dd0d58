// The simulated provider's hosted checkout page.
import formBody from "@fastify/formbody";
import type { CheckoutRequest } from "@lending/server/ports.ts";
import { createNotFoundError } from "@lending/server/refusal-error.ts";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { DevDatabase } from "../dev-database.ts";
import { renderCheckoutPage } from "./checkout-page.ts";
import { paramsSchema } from "./routes.ts";

const choiceSchema = z.object({ outcome: z.enum(["succeeded", "failed", "none"]) });

export async function addCheckoutRoutes(http: FastifyInstance, db: DevDatabase): Promise<void> {
  // An encapsulated plugin, so that no other route accepts a form.
  await http.register(async (scope) => {
    await scope.register(formBody);
    const router = scope.withTypeProvider<ZodTypeProvider>();
    const schema = { hide: true, params: paramsSchema };

    router.get("/dev/payments/:providerRef", { schema }, async ({ params }, reply) => {
      const checkout = await loadCheckout(db, params.providerRef);
      return reply.type("text/html; charset=utf-8").send(renderCheckoutPage(checkout));
    });

    router.post(
      "/dev/payments/:providerRef/choice",
      { schema: { ...schema, body: choiceSchema } },
      async ({ params, body }, reply) => {
        const { reference, returnUrl } = await loadCheckout(db, params.providerRef);
        // As with a real provider, the customer is sent back even if the webhook fails.
        if (body.outcome !== "none")
          await http.inject({ method: "POST", url: `/dev/payments/${reference}`, body });
        return reply.redirect(returnUrl, 303);
      },
    );
  });
}

function loadCheckout(db: DevDatabase, reference: string): Promise<CheckoutRequest> {
  return db
    .selectFrom("dev.payments")
    .select(["reference", "amount", "returnUrl"])
    .where("reference", "=", reference)
    .executeTakeFirstOrThrow(createNotFoundError);
}

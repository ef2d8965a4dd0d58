import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { addRoute } from "../../http/route.ts";
import { createUnauthorizedError, RefusalError } from "../../refusal-error.ts";
import { callProvider } from "./call-provider.ts";
import { cancelRepayment } from "./cancel-repayment.ts";
import { renderPaymentPage } from "./payment-page.ts";
import { readRepayment } from "./read-repayment.ts";
import { createSettlementQueue } from "./settlement-queue.ts";
import { startRepayment } from "./start-repayment.ts";

export function addRepaymentRoutes(server: FastifyInstance, context: Context): void {
  const settlePayment = createSettlementQueue(context);

  addRoute(server, "POST /repayments", async ({ userId, body, idempotencyKey }) => {
    const id = await startRepayment(context, userId, body, idempotencyKey);
    return readRepayment(context, { id, userId });
  });

  addRoute(server, "GET /repayments/:id", ({ userId, params: { id } }) =>
    readRepayment(context, { id, userId }),
  );

  addRoute(server, "POST /repayments/:id/cancel", async ({ userId, params: { id } }) => {
    await cancelRepayment(context, { id, userId });
    return readRepayment(context, { id, userId });
  });

  addRoute(server, "GET /pay/:id", ({ params, query }) =>
    renderPaymentPage(context, params.id, { hasReturned: query.returned !== undefined }),
  );

  addRoute(server, "POST /webhooks/payments", async ({ body, request }) => {
    const results = await callProvider(context, { method: "parseWebhook" }, (provider, signal) =>
      provider.parseWebhook(body, request.headers, signal),
    );
    if (results === "unavailable") throw new RefusalError({ code: "payment_provider_unavailable" }, 503);
    if (results === "invalid") throw createUnauthorizedError();
    await Promise.all(results.map(settlePayment));
  });
}

import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { createResourceOnce } from "../../db/idempotency.ts";
import { addRoute } from "../../http/route.ts";
import { listPayouts, readPayout } from "./read-payout.ts";
import { requestPayout } from "./request-payout.ts";

export function addPayoutRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "POST /payouts", async ({ userId, body, idempotencyKey }) => {
    const payoutId = await createResourceOnce(context, idempotencyKey, (tx, id) =>
      requestPayout(tx, { id, userId }, body),
    );
    return readPayout(context.db, { id: payoutId, userId });
  });

  addRoute(server, "GET /payouts", ({ userId, query }) => listPayouts(context.db, userId, query));

  addRoute(server, "GET /payouts/:id", ({ userId, params: { id } }) =>
    readPayout(context.db, { id, userId }),
  );
}

import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { createResourceOnce } from "../../db/idempotency.ts";
import { addRoute } from "../../http/route.ts";
import { confirmSale } from "./confirm-sale.ts";
import { lookUpCode } from "./look-up-code.ts";
import { listConfirmations, readConfirmation } from "./read-confirmations.ts";
import { refundSale } from "./refund-sale.ts";
import { runWithWrongCodeLimit } from "./wrong-code-limit.ts";

export function addPosRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "POST /pos/lookups", ({ storeId, body }) =>
    runWithWrongCodeLimit(context, storeId, () => lookUpCode(context, storeId, body.code)),
  );

  addRoute(server, "POST /pos/confirmations", async ({ storeId, body, idempotencyKey }) => {
    const id = await runWithWrongCodeLimit(context, storeId, () =>
      createResourceOnce(context, idempotencyKey, (tx, newId) =>
        confirmSale(tx, { id: newId, storeId }, body),
      ),
    );
    return readConfirmation(context.db, { id, storeId });
  });

  addRoute(server, "GET /pos/confirmations", ({ storeId, query }) =>
    listConfirmations(context.db, storeId, query.cursor),
  );

  addRoute(server, "POST /pos/refunds", async ({ storeId, body, idempotencyKey }) => {
    const id = await createResourceOnce(context, idempotencyKey, (tx, newId) =>
      refundSale(tx, { id: newId, storeId }, body),
    );
    return { ...body, id };
  });
}

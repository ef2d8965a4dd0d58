import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { createResourceOnce } from "../../db/idempotency.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { createDeposit } from "./create-deposit.ts";
import { discardDeposit } from "./discard-deposit.ts";
import { listDeposits, readDeposit } from "./read-deposit.ts";

export function addDepositRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "POST /deposits", async ({ userId, body, idempotencyKey }) => {
    const depositId = await createResourceOnce(context, idempotencyKey, (tx, id) =>
      createDeposit(tx, { id, userId }, body),
    );
    return readDeposit(context, { id: depositId, userId });
  });

  addRoute(server, "GET /deposits", ({ userId, query }) => listDeposits(context, userId, query.cursor));

  addRoute(server, "GET /deposits/:id", ({ userId, params: { id } }) => readDeposit(context, { id, userId }));

  addRoute(server, "DELETE /deposits/:id", ({ userId, params: { id } }) =>
    runTransaction(context, (tx) => discardDeposit(tx, { id, userId })),
  );
}

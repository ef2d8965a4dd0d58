import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { createResourceOnce } from "../../db/idempotency.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { closeCreditLine } from "./close-credit-line.ts";
import { issueCreditCode, readCreditCode } from "./credit-codes.ts";
import { readCreditLine } from "./read-credit-line.ts";
import { listStatements, readStatement } from "./read-statements.ts";
import { listTransactions, readTransaction } from "./read-transactions.ts";

export function addCreditLineRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "GET /credit-line", ({ userId, query: { creditLineId } }) =>
    readCreditLine(context, { userId, creditLineId }),
  );

  addRoute(server, "DELETE /credit-line", async ({ userId }) => {
    await runTransaction(context, (tx) => closeCreditLine(tx, userId));
    return readCreditLine(context, { userId });
  });

  addRoute(server, "GET /credit-line/transactions", ({ userId, query: { creditLineId, cursor } }) =>
    listTransactions(context.db, { userId, creditLineId }, cursor),
  );

  addRoute(server, "GET /credit-line/transactions/:id", ({ userId, params: { id } }) =>
    readTransaction(context.db, { id, userId }),
  );

  addRoute(server, "GET /credit-line/statements", ({ userId, query: { creditLineId, cursor } }) =>
    listStatements(context, { userId, creditLineId }, cursor),
  );

  addRoute(server, "GET /credit-line/statements/:id", ({ userId, params: { id } }) =>
    readStatement(context, { id, userId }),
  );

  addRoute(server, "POST /credit-line/codes", async ({ userId, body, idempotencyKey }) => {
    const id = await createResourceOnce(context, idempotencyKey, (tx, newId) =>
      issueCreditCode(tx, { id: newId, userId }, body.amount),
    );
    return readCreditCode(context, { id, userId });
  });

  addRoute(server, "GET /credit-line/codes/:id", ({ userId, params: { id } }) =>
    readCreditCode(context, { id, userId }),
  );
}

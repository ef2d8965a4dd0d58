import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { readUser } from "./read-user.ts";
import { updateUser } from "./update-user.ts";

export function addCustomerRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "GET /me", ({ userId }) => readUser(context.db, userId));

  addRoute(server, "PATCH /me", async ({ userId, body }) => {
    await runTransaction(context, (tx) => updateUser(tx, userId, body));
    return readUser(context.db, userId);
  });
}

import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { deleteAccount } from "./delete-account.ts";

export function addDeletionRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "DELETE /me", ({ userId }) => runTransaction(context, (tx) => deleteAccount(tx, userId)));
}

import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { createResourceOnce } from "../../db/idempotency.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { cancelApplication } from "./cancel-application.ts";
import { listApplications, readApplication } from "./read-application.ts";
import { submitApplication } from "./submit-application.ts";

export function addApplicationRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "POST /applications", async ({ userId, body, idempotencyKey }) => {
    const applicationId = await createResourceOnce(context, idempotencyKey, (tx, id) =>
      submitApplication(tx, { id, userId }, body),
    );
    return readApplication(context, { id: applicationId, userId });
  });

  addRoute(server, "GET /applications", ({ userId, query }) =>
    listApplications(context, userId, query.cursor),
  );

  addRoute(server, "GET /applications/:id", ({ userId, params: { id } }) =>
    readApplication(context, { id, userId }),
  );

  addRoute(server, "POST /applications/:id/cancel", async ({ userId, params: { id } }) => {
    await runTransaction(context, (tx) => cancelApplication(tx, { id, userId }));
    return readApplication(context, { id, userId });
  });
}

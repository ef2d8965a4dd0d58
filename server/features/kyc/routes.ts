import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { readUser } from "../customers/read-user.ts";
import { submitKyc } from "./submit-kyc.ts";
import { addUploadLimits } from "./upload-limits.ts";
import { uploadPhoto } from "./upload-photo.ts";

export function addKycRoutes(server: FastifyInstance, context: Context): void {
  server.register(async (scope) => {
    addUploadLimits(scope);
    addRoute(scope, "PUT /kyc/photos/id", ({ userId, body }) => uploadPhoto(context, userId, "id", body));
    addRoute(scope, "PUT /kyc/photos/selfie", ({ userId, body }) =>
      uploadPhoto(context, userId, "selfie", body),
    );
  });

  addRoute(server, "POST /kyc", async ({ userId, body }) => {
    await runTransaction(context, (tx) => submitKyc(tx, userId, body));
    return readUser(context.db, userId);
  });
}

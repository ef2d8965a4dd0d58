import { OTP_RESEND_SECONDS } from "@lending/core/sign-in.ts";
import type { FastifyInstance } from "fastify";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { addRoute } from "../../http/route.ts";
import { readUser } from "../customers/read-user.ts";
import { recheckCountry, resolveCountry } from "./location.ts";
import { requestOtp } from "./request-otp.ts";
import { refreshSession } from "./sessions.ts";
import { revokeAccess, signOut } from "./sign-out.ts";
import { verifyOtp } from "./verify-otp.ts";

export function addAuthRoutes(server: FastifyInstance, context: Context): void {
  addRoute(server, "POST /auth/request-otp", async ({ body }) => {
    await requestOtp(context, body);
    return { resendAfterSeconds: OTP_RESEND_SECONDS };
  });

  addRoute(server, "POST /auth/verify-otp", ({ body, request }) => verifyOtp(context, body, request.ip));

  addRoute(server, "POST /auth/refresh", ({ body }) => refreshSession(context, body.refreshToken));

  addRoute(server, "POST /auth/sign-out", ({ body }) => signOut(context, body.refreshToken));

  addRoute(server, "POST /auth/sign-out-others", ({ userId, sessionId }) =>
    runTransaction(context, (tx) => revokeAccess(tx, userId, sessionId)),
  );

  addRoute(server, "POST /auth/check-location", async ({ userId, body, request }) => {
    await recheckCountry(context.db, userId, resolveCountry(body.location, request.ip));
    return readUser(context.db, userId);
  });
}

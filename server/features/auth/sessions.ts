import type { Tokens } from "@lending/core/api/auth.ts";
import { DAY_MS } from "@lending/core/day.ts";
import { v7 as uuidv7 } from "uuid";
import type { Context } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { createUnauthorizedError } from "../../refusal-error.ts";
import { addNotifications } from "../notifications/add-notifications.ts";
import { endSessions } from "./sign-out.ts";
import { type RefreshClaims, signTokens, verifyRefreshToken } from "./tokens.ts";

const IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** The customer must be locked. They are notified if another session is live. */
export async function startSession(tx: Transaction, userId: string): Promise<RefreshClaims> {
  await endSessions(tx, userId, (eb) => eb("expiresAt", "<=", tx.now));
  const otherSession = await tx.db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .limit(1)
    .executeTakeFirst();
  if (otherSession) await addNotifications(tx, [{ userId, event: { type: "new_sign_in" } }]);
  return tx.db
    .insertInto("sessions")
    .values({ id: uuidv7(), userId, createdAt: tx.now, expiresAt: getExpiry(tx.now) })
    .returning(["id as sessionId", "userId", "generation"])
    .executeTakeFirstOrThrow();
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const claims = verifyRefreshToken(context, refreshToken);
  const nextClaims = claims && (await runTransaction(context, (tx) => rotateToken(tx, claims)));
  if (!nextClaims) throw createUnauthorizedError();
  return signTokens(context, nextClaims);
}

/**
 * The newest token advances the generation. Its predecessor is a retry after a lost reply, and gets the same
 * successor again. An older token must have been copied, so it ends the session.
 */
async function rotateToken(tx: Transaction, claims: RefreshClaims): Promise<RefreshClaims | undefined> {
  const nextGeneration = claims.generation + 1;
  const nextClaims = await tx.db
    .updateTable("sessions")
    .set({ generation: nextGeneration, expiresAt: getExpiry(tx.now) })
    .where("id", "=", claims.sessionId)
    .where("generation", "in", [claims.generation, nextGeneration])
    .where("expiresAt", ">", tx.now)
    .returning(["id as sessionId", "userId", "generation"])
    .executeTakeFirst();
  if (!nextClaims) await endSessions(tx, claims.userId, (eb) => eb("id", "=", claims.sessionId));
  return nextClaims;
}

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + IDLE_TIMEOUT_MS);
}

import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import type { Context } from "../../context.ts";
import type { DB } from "../../db/schema.generated.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { voidCodes } from "../purchase-codes/issue-code.ts";
import { verifyRefreshToken } from "./tokens.ts";

type SessionFilter = (eb: ExpressionBuilder<DB, "sessions">) => Expression<SqlBool>;

/** Succeeds for a token that is invalid or already signed out, so that a retry is safe. */
export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const claims = verifyRefreshToken(context, refreshToken);
  if (!claims) return;
  await runTransaction(context, (tx) =>
    endSessions(tx, claims.userId, (eb) => eb("id", "=", claims.sessionId)),
  );
}

/** Ends every session but `keptSessionId`, and voids the credit code that a lost phone may be showing. */
export async function revokeAccess(
  tx: Transaction,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await lockCustomers(tx, [userId]);
  await endSessions(tx, userId, (eb) => eb("id", "is distinct from", keptSessionId));
  await voidCodes(tx, { userId, kind: "credit" });
}

/** Ends the customer's sessions that match `filter`. Their sockets close after the commit. */
export async function endSessions(tx: Transaction, userId: string, filter: SessionFilter): Promise<void> {
  const sessions = await tx.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where(filter)
    .returning("id")
    .execute();
  for (const { id } of sessions) tx.liveEvents.push({ userId, type: "session", id, status: "ended" });
}

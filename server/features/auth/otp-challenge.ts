import { createHmac } from "node:crypto";
import { SECOND_MS } from "@lending/core/day.ts";
import { parsePhone } from "@lending/core/phone.ts";
import type { Selectable, Updateable } from "kysely";
import type { Config } from "../../config.ts";
import type { OtpChallenges } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";

export type OtpChallenge = Selectable<OtpChallenges>;

/** Returns the number in E.164, or refuses it. */
export function normalizePhone(text: string): string {
  const phone = parsePhone(text);
  if (typeof phone !== "string") throw new RefusalError(phone);
  return phone;
}

export function hashOtp(config: Config, phone: string, code: string): string {
  return computeKeyedHash(config, `code:${phone}:${code}`);
}

/**
 * Takes the number's row lock, which serializes its requests across servers. Refuses during a lockout.
 * Every number gets a row, so that no reply reveals whether it is registered.
 */
export async function lockChallenge(tx: Transaction, phone: string): Promise<OtpChallenge> {
  const challenge = await tx.db
    .insertInto("otpChallenges")
    .values({ phoneHash: computeKeyedHash(tx.config, `phone:${phone}`), accessedAt: tx.now })
    .onConflict((conflict) => conflict.column("phoneHash").doUpdateSet({ accessedAt: tx.now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (challenge.lockedUntil && challenge.lockedUntil > tx.now) {
    throw createRetryLaterError("sign_in_locked", tx.now, challenge.lockedUntil);
  }
  return challenge;
}

export async function updateChallenge(
  tx: Transaction,
  { phoneHash }: OtpChallenge,
  changes: Updateable<OtpChallenges>,
): Promise<void> {
  await tx.db.updateTable("otpChallenges").set(changes).where("phoneHash", "=", phoneHash).execute();
}

export function createRetryLaterError(
  code: "sign_in_locked" | "otp_resend_too_soon" | "otp_daily_limit",
  now: Date,
  retryAt: Date,
): RefusalError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS);
  return new RefusalError({ code, retryAfterSeconds }, 429);
}

function computeKeyedHash(config: Config, text: string): string {
  return createHmac("sha256", config.tokenSecret).update(text).digest("base64url");
}

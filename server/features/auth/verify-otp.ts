import type { SignInRequest, SignInResult } from "@lending/core/api/auth.ts";
import { MINUTE_MS } from "@lending/core/day.ts";
import type { Language } from "@lending/core/profile.ts";
import { MAX_OTP_ATTEMPTS, OTP_LIFETIME_MINUTES, SIGN_IN_LOCK_MINUTES } from "@lending/core/sign-in.ts";
import { v7 as uuidv7 } from "uuid";
import type { Context } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { readUser } from "../customers/read-user.ts";
import { awardRaffleEntries } from "../raffle/award-entries.ts";
import { recordSignInCountry, resolveCountry } from "./location.ts";
import {
  createRetryLaterError,
  hashOtp,
  lockChallenge,
  normalizePhone,
  type OtpChallenge,
  updateChallenge,
} from "./otp-challenge.ts";
import { startSession } from "./sessions.ts";
import { signTokens } from "./tokens.ts";

export async function verifyOtp(
  context: Context,
  request: SignInRequest,
  ipAddress: string,
): Promise<SignInResult> {
  const phone = normalizePhone(request.phone);
  const result = await runTransaction(context, async (tx) => {
    const refusalError = await consumeOtp(tx, phone, request.code);
    if (refusalError) return refusalError;
    const userId = await upsertUser(tx, phone, request.language);
    await recordSignInCountry(tx.db, userId, resolveCountry(request.location, ipAddress));
    await awardRaffleEntries(tx, [{ userId, reason: "login", earnedAt: tx.now }]);
    return { claims: await startSession(tx, userId), user: await readUser(tx.db, userId) };
  });
  if (result instanceof RefusalError) throw result;
  return { ...signTokens(context, result.claims), user: result.user };
}

/** A refused code is returned and not thrown, so that the failed attempt commits. */
async function consumeOtp(tx: Transaction, phone: string, code: string): Promise<RefusalError | undefined> {
  const challenge = await lockChallenge(tx, phone);
  // The hashes are keyed, so the duration of this comparison reveals nothing about the code.
  if (!challenge.issuedAt || challenge.codeHash !== hashOtp(tx.config, phone, code)) {
    return recordFailedAttempt(tx, challenge, "otp_wrong");
  }
  if (tx.now.getTime() - challenge.issuedAt.getTime() >= OTP_LIFETIME_MINUTES * MINUTE_MS) {
    return recordFailedAttempt(tx, challenge, "otp_expired");
  }
  await updateChallenge(tx, challenge, { codeHash: null, resendAt: null, failedAttemptCount: 0 });
  return undefined;
}

async function recordFailedAttempt(
  tx: Transaction,
  challenge: OtpChallenge,
  code: "otp_wrong" | "otp_expired",
): Promise<RefusalError> {
  const failedAttemptCount = challenge.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_OTP_ATTEMPTS) {
    await updateChallenge(tx, challenge, { failedAttemptCount });
    return new RefusalError({ code, attemptsLeft: MAX_OTP_ATTEMPTS - failedAttemptCount });
  }
  const lockedUntil = new Date(tx.now.getTime() + SIGN_IN_LOCK_MINUTES * MINUTE_MS);
  await updateChallenge(tx, challenge, { failedAttemptCount: 0, lockedUntil });
  return createRetryLaterError("sign_in_locked", tx.now, lockedUntil);
}

/** Registers the number if it is new, and returns its customer's id. The upsert takes the customer's lock. */
async function upsertUser(tx: Transaction, phone: string, language: Language | undefined): Promise<string> {
  const { id } = await tx.db
    .insertInto("users")
    .values({ id: uuidv7(), phone, language, createdAt: tx.now })
    .onConflict((conflict) =>
      conflict
        .column("phone")
        .where("deletedAt", "is", null)
        .doUpdateSet((eb) => ({ language: language ?? eb.ref("users.language") })),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  tx.lockedUserIds.add(id);
  return id;
}

import { randomInt } from "node:crypto";
import type { OtpRequest } from "@lending/core/api/auth.ts";
import { addDays, DAY_MS, getStartOfDay, SECOND_MS, toManilaDay } from "@lending/core/day.ts";
import type { Language } from "@lending/core/profile.ts";
import {
  MAX_OTPS_PER_DAY,
  OTP_LENGTH,
  OTP_LIFETIME_MINUTES,
  OTP_RESEND_SECONDS,
} from "@lending/core/sign-in.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import {
  createRetryLaterError,
  hashOtp,
  lockChallenge,
  normalizePhone,
  updateChallenge,
} from "./otp-challenge.ts";
import { sendSms } from "./send-sms.ts";

interface IssuedOtp {
  phoneHash: string;
  issuedAt: Date;
}

const CHALLENGE_RETENTION_MS = 90 * DAY_MS;
const PRUNE_BATCH_SIZE = 100;

/** Each fits one SMS of 160 characters, and has no link, which Philippine carriers block. */
const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) =>
    `${code} is your Lending Savings code. It expires in ${OTP_LIFETIME_MINUTES} minutes. Never share it, not even with our staff.`,
  fil: (code) =>
    `${code} ang iyong Lending Savings code. Mag-e-expire ito sa loob ng ${OTP_LIFETIME_MINUTES} minuto. Huwag itong ibigay kahit kanino, kahit sa staff namin.`,
};

export async function requestOtp(context: Context, request: OtpRequest): Promise<void> {
  const phone = normalizePhone(request.phone);
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, "0");
  const language = request.language ?? (await loadLanguage(context.db, phone));
  await pruneChallenges(context);
  const issuedOtp = await runTransaction(context, (tx) => issueOtp(tx, phone, code));
  const outcome = await sendSms(context, phone, SMS_TEMPLATES[language](code));
  if (outcome === "sent") return;
  // After a timeout the text may still arrive, so its code stays valid and counts toward the limits.
  if (outcome !== "timed_out") await voidOtp(context.db, issuedOtp);
  throw new RefusalError({ code: "sms_unavailable" }, 503);
}

async function loadLanguage(db: Database, phone: string): Promise<Language> {
  const user = await db
    .selectFrom("users")
    .select("language")
    .where("phone", "=", phone)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return user?.language ?? "en";
}

async function issueOtp(tx: Transaction, phone: string, code: string): Promise<IssuedOtp> {
  const challenge = await lockChallenge(tx, phone);
  const { phoneHash, issuedAt, resendAt } = challenge;
  if (resendAt && resendAt > tx.now) throw createRetryLaterError("otp_resend_too_soon", tx.now, resendAt);
  const issuedTodayCount = issuedAt && toManilaDay(issuedAt) === tx.today ? challenge.issuedCount : 0;
  if (issuedTodayCount >= MAX_OTPS_PER_DAY) {
    throw createRetryLaterError("otp_daily_limit", tx.now, getStartOfDay(addDays(tx.today, 1)));
  }
  await updateChallenge(tx, challenge, {
    codeHash: hashOtp(tx.config, phone, code),
    issuedAt: tx.now,
    issuedCount: issuedTodayCount + 1,
    resendAt: new Date(tx.now.getTime() + OTP_RESEND_SECONDS * SECOND_MS),
  });
  return { phoneHash, issuedAt: tx.now };
}

/** A code that was not sent costs the number neither a wait nor one of its daily codes. */
async function voidOtp(db: Database, { phoneHash, issuedAt }: IssuedOtp): Promise<void> {
  await db
    .updateTable("otpChallenges")
    .set((eb) => ({ resendAt: null, issuedCount: eb("issuedCount", "-", 1), codeHash: null }))
    .where("phoneHash", "=", phoneHash)
    .where("issuedAt", "=", issuedAt)
    .execute();
}

/** Not due work, because these rows belong to no customer. */
async function pruneChallenges({ db, clock }: Context): Promise<void> {
  const idleChallenges = db
    .selectFrom("otpChallenges")
    .select("phoneHash")
    .where("accessedAt", "<", new Date(clock.now().getTime() - CHALLENGE_RETENTION_MS))
    .orderBy("accessedAt")
    .limit(PRUNE_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  await db.deleteFrom("otpChallenges").where("phoneHash", "in", idleChallenges).execute();
}

import type { KycRequest } from "@lending/core/api/kyc.ts";
import { toDay } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import type { Context } from "@lending/server/context.ts";
import { runTransaction } from "@lending/server/db/transaction.ts";
import { requestOtp } from "@lending/server/features/auth/request-otp.ts";
import { signOut } from "@lending/server/features/auth/sign-out.ts";
import { verifyOtp } from "@lending/server/features/auth/verify-otp.ts";
import { submitKyc } from "@lending/server/features/kyc/submit-kyc.ts";
import { uploadPhoto } from "@lending/server/features/kyc/upload-photo.ts";
import type { SMSSender } from "@lending/server/ports.ts";
import sharp from "sharp";
import { applyOperatorDecision } from "./operator.ts";
import { backdateContext } from "./step-context.ts";

export interface NewCustomer {
  phone: string;
  profile: Partial<KycRequest> & { fullName: string };
  kycStatus: "pending" | "verified";
}

export const DEFAULT_PROFILE: Omit<KycRequest, "fullName"> = {
  birthDate: toDay("1990-05-20"),
  barangayCode: "1381000001",
  street: "12 Halimbawa Street",
  employment: "employed",
  monthlyIncome: fromPesos(35_000),
  idType: "national_id",
};

/** Signs a new number in, takes it through KYC and signs it out, all at `registeredAt`. Returns the user id. */
export async function registerCustomer(
  context: Context,
  { phone, profile, kycStatus }: NewCustomer,
  registeredAt: Date,
): Promise<string> {
  const pastContext = backdateContext(context, registeredAt);
  const userId = await signInAndOut(pastContext, phone);
  // On the shared clock, because due work deletes an old upload that has not been submitted.
  await uploadBlankPhotos(context, userId);
  await runTransaction(pastContext, async (tx) => {
    await submitKyc(tx, userId, { ...DEFAULT_PROFILE, ...profile });
    if (kycStatus === "verified") await applyOperatorDecision(tx, userId, "verify_kyc", { userId });
  });
  return userId;
}

export function extractOtp(smsText: string): string {
  return /\d{6}/.exec(smsText)?.[0] ?? "";
}

/** The SMS is intercepted, so that the dev desk's inbox shows only the codes that a person requested. */
async function signInAndOut(context: Context, phone: string): Promise<string> {
  let code = "";
  const smsSender: SMSSender = {
    sendMessage: async ({ text }) => {
      code = extractOtp(text);
    },
  };
  await requestOtp({ ...context, smsSender }, { phone });
  const { user, refreshToken } = await verifyOtp(context, { phone, code }, "127.0.0.1");
  await signOut(context, refreshToken);
  return user.id;
}

async function uploadBlankPhotos(context: Context, userId: string): Promise<void> {
  const photo = await sharp({ create: { width: 320, height: 240, channels: 3, background: "lavender" } })
    .jpeg()
    .toBuffer();
  await uploadPhoto(context, userId, "id", photo);
  await uploadPhoto(context, userId, "selfie", photo);
}

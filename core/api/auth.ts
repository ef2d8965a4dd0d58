import { z } from "zod";
import type { PhoneRefusal } from "../phone.ts";
import { OTP_LENGTH } from "../sign-in.ts";
import { languageSchema, userSchema } from "./customers.ts";
import type { RouteTable } from "./route-spec.ts";
import { createTextSchema } from "./schemas.ts";

export type AuthRefusal =
  | PhoneRefusal
  | { code: "otp_resend_too_soon"; retryAfterSeconds: number }
  | { code: "otp_daily_limit"; retryAfterSeconds: number }
  | { code: "otp_wrong"; attemptsLeft: number }
  | { code: "otp_expired"; attemptsLeft: number }
  | { code: "sign_in_locked"; retryAfterSeconds: number }
  | { code: "sms_unavailable" };

const phoneSchema = createTextSchema(40).describe("A Philippine mobile number, in any usual notation");

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.output<typeof coordinatesSchema>;

const otpRequestSchema = z.object({
  phone: phoneSchema,
  language: languageSchema.optional().describe("Defaults to the customer's stored language"),
});
export type OtpRequest = z.output<typeof otpRequestSchema>;

const signInRequestSchema = z.object({
  phone: phoneSchema,
  code: z.string().length(OTP_LENGTH).regex(/^\d+$/, "Expected digits"),
  location: coordinatesSchema.optional(),
  language: languageSchema.optional().describe("Replaces the customer's stored language"),
});
export type SignInRequest = z.output<typeof signInRequestSchema>;

const refreshRequestSchema = z.object({ refreshToken: createTextSchema(1000) });

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

const signInResultSchema = tokensSchema.extend({ user: userSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

export const authRoutes = {
  "POST /auth/request-otp": {
    summary: "Send a sign-in code by SMS. The reply is the same whether or not the number is registered",
    auth: "none",
    isCostly: true,
    body: otpRequestSchema,
    response: z.object({ resendAfterSeconds: z.int() }),
  },
  "POST /auth/verify-otp": {
    summary: "Sign in with the newest code. A new number is registered",
    auth: "none",
    isCostly: true,
    body: signInRequestSchema,
    response: signInResultSchema,
  },
  "POST /auth/refresh": {
    summary: "Rotate the tokens. Safe to retry until the new refresh token has been used",
    auth: "none",
    body: refreshRequestSchema,
    response: tokensSchema,
  },
  "POST /auth/sign-out": {
    summary: "End this sign-in, with its tokens and sockets",
    auth: "none",
    body: refreshRequestSchema,
  },
  "POST /auth/sign-out-others": {
    summary: "End the customer's other sign-ins, and void a live credit code",
    auth: "customer",
  },
  "POST /auth/check-location": {
    summary: "Lift the location block if the phone is in the Philippines",
    auth: "customer",
    body: z.object({ location: coordinatesSchema.optional() }),
    response: userSchema,
  },
} satisfies RouteTable;

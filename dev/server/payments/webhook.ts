// The simulated provider's webhook format: one JSON result, signed with HMAC-SHA256 as real gateways do.
import { createHmac } from "node:crypto";
import { paymentAmountSchema } from "@lending/core/api/schemas.ts";
import type { PaymentResult } from "@lending/server/ports.ts";
import { z } from "zod";

const SIGNING_SECRET = "development-only-webhook-secret";
const SIGNATURE_HEADER = "x-simulated-signature";

const resultSchema = z.discriminatedUnion("status", [
  z.object({
    reference: z.string(),
    status: z.literal("succeeded"),
    amount: paymentAmountSchema,
    paidAt: z.coerce.date(),
  }),
  z.object({ reference: z.string(), status: z.literal("failed") }),
]);

export interface Webhook {
  body: string;
  headers: Record<string, string>;
}

function signBody(body: string | Buffer): string {
  return createHmac("sha256", SIGNING_SECRET).update(body).digest("hex");
}

export function createSignedWebhook(result: PaymentResult): Webhook {
  const body = JSON.stringify(result);
  return { body, headers: { "content-type": "application/json", [SIGNATURE_HEADER]: signBody(body) } };
}

export function parseSignedWebhook(
  rawBody: Buffer,
  headers: Record<string, unknown>,
): PaymentResult[] | "invalid" {
  if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) return "invalid";
  return [resultSchema.parse(JSON.parse(rawBody.toString()))];
}

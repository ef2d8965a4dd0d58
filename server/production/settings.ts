import { z } from "zod";
import { environmentSchema } from "../config.ts";

const MIN_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER_TEXT = /development|change.?me|password|example/i;
const REPEATED_TEXT = /^(.+)\1+$/;
const WEAK_SECRET_MESSAGE = "The secret is weak. Generate one with: openssl rand -hex 32";

const SECURE_ORIGIN = /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/;

function isStrongSecret(secret: string): boolean {
  const hasVariety = new Set(secret).size >= MIN_DISTINCT_CHARACTERS;
  return hasVariety && !PLACEHOLDER_TEXT.test(secret) && !REPEATED_TEXT.test(secret);
}

const { PUBLIC_URL, TOKEN_SECRET, PHOTO_KEYS } = environmentSchema.shape;

/** The settings that only production has, and its stricter rules for the others. */
export const productionSchema = environmentSchema
  .extend({
    PUBLIC_URL: PUBLIC_URL.regex(SECURE_ORIGIN, "Expected an https:// URL with no path"),
    TOKEN_SECRET: TOKEN_SECRET.refine(isStrongSecret, WEAK_SECRET_MESSAGE),
    PHOTO_KEYS: PHOTO_KEYS.refine(
      (keys) => keys.every((key) => isStrongSecret(key.secret)),
      WEAK_SECRET_MESSAGE,
    ),
    PROVIDERS: z.string("Expected the path of a module that exports smsSender and paymentProvider"),
    METRICS_HOST: z.string().default("127.0.0.1"),
    METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  })
  // The server does not terminate TLS, so https implies a proxy, whose address every customer would otherwise share.
  .refine((settings) => !settings.PUBLIC_URL.startsWith("https:") || settings.TRUST_PROXY.length > 0, {
    path: ["TRUST_PROXY"],
    error: "Required when PUBLIC_URL is https. Set it to the address or CIDR range of your TLS proxy",
  });

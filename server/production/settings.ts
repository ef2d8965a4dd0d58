import { z } from "zod";
import { environmentSchema } from "../config.ts";

const MIN_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER_TEXT = /development|change.?me|password|example/i;
const REPEATED_TEXT = /^(.+)\1+$/;
const WEAK_SECRET_MESSAGE = "The secret is weak. Generate one with: openssl rand -hex 32";

const SECURE_URL = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$/;

function isStrongSecret(secret: string): boolean {
  const hasVariety = new Set(secret).size >= MIN_DISTINCT_CHARACTERS;
  return hasVariety && !PLACEHOLDER_TEXT.test(secret) && !REPEATED_TEXT.test(secret);
}

const { PUBLIC_URL, TOKEN_SECRET, PHOTO_KEYS } = environmentSchema.shape;

/** The settings that only production has, and its stricter rules for the others. */
export const productionSchema = environmentSchema.extend({
  PUBLIC_URL: PUBLIC_URL.regex(SECURE_URL, "Expected an https:// URL"),
  TOKEN_SECRET: TOKEN_SECRET.refine(isStrongSecret, WEAK_SECRET_MESSAGE),
  PHOTO_KEYS: PHOTO_KEYS.refine(
    (keys) => keys.every((key) => isStrongSecret(key.secret)),
    WEAK_SECRET_MESSAGE,
  ),
  PROVIDERS: z.string("Expected the path of a module that exports smsSender and paymentProvider"),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
});

// The page sends every field as a string, and omits the empty ones.
import { createTextSchema } from "@lending/core/api/schemas.ts";
import { parseAmount } from "@lending/core/money-text.ts";
import { sql } from "kysely";
import { z } from "zod";

/** Pesos as typed, parsed to centavos. */
export const amountTextSchema = z.string().transform((text, context) => {
  const amount = parseAmount(text);
  if (typeof amount === "number" && amount > 0) return amount;
  context.addIssue("Expected pesos above zero, such as 1,500.00");
  return z.NEVER;
});

/** Pesos as typed, as the argument of an `ops` function. */
export const pesosArgumentSchema = amountTextSchema
  .transform((amount) => sql`to_pesos(${amount})`)
  .optional();

// These check only the notation. The `ops` functions check presence and range, and word their own refusals.
export const rateArgumentSchema = z
  .string()
  .regex(/^\d{0,3}\.?\d{1,12}$/, "Expected a fraction, such as 0.025")
  .optional();
export const integerArgumentSchema = z.string().regex(/^\d{1,4}$/, "Expected a whole number, such as 15");
export const textArgumentSchema = createTextSchema(500).default("");

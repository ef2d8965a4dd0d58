import { z } from "zod";
import { isDay } from "../day.ts";
import { fromPesos, isCentavos } from "../money.ts";
import { PRODUCT_TYPES } from "../offer.ts";
import { isRate, RATE_PATTERN, trimTrailingZeros } from "../rate.ts";

const MAX_REQUEST_AMOUNT = fromPesos(1_000_000_000);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const centavosSchema = z.int().refine(isCentavos);

/** An amount in a request, bounded so that sums of such amounts stay exact. */
export const amountSchema = z.int().min(0).max(MAX_REQUEST_AMOUNT).refine(isCentavos);
export const positiveAmountSchema = z.int().min(1).max(MAX_REQUEST_AMOUNT).refine(isCentavos);

/** Bounded by the payoff instead, which interest can take past `MAX_REQUEST_AMOUNT`. */
export const paymentAmountSchema = centavosSchema.min(1);

export const rateSchema = z
  .string()
  .regex(RATE_PATTERN, { error: 'Expected a decimal string such as "0.015"', abort: true })
  .overwrite(trimTrailingZeros)
  .refine(isRate);

export const daySchema = z.string().refine(isDay, "Expected a calendar day as YYYY-MM-DD");

export const instantSchema = z.iso.datetime({ offset: true });

export const productSchema = z.enum(PRODUCT_TYPES);
export type ProductType = z.output<typeof productSchema>;

/** One line of a person's text. PostgreSQL cannot store NUL or a lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), "Expected text without control characters");
}

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

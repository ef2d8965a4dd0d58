import { z } from "zod";
import { centavosSchema, daySchema, idSchema } from "./schemas.ts";

export const loanStatusSchema = z.enum(["active", "overdue", "paid", "written_off", "cancelled"]);
export const creditLineStatusSchema = z.enum(["active", "frozen", "closed"]);
export const depositStatusSchema = z.enum([
  "awaiting_funding",
  "active",
  "matured",
  "withdrawn",
  "discarded",
]);

export const paymentSchema = z.object({ id: idSchema, amount: centavosSchema, day: daySchema });

export const dueSchema = z.object({
  targetType: z.enum(["installment", "credit_line"]),
  targetId: idSchema,
  dueDate: daySchema,
  amount: centavosSchema,
});

/** What Home shows of an account besides its balance and next due date. */
export const accountCardSchema = z.discriminatedUnion("product", [
  z.object({
    product: z.enum(["product", "moto"]),
    status: loanStatusSchema,
    storeName: z.string(),
    paidCount: z.int(),
    termMonths: z.int(),
    unpaidPenalty: centavosSchema,
  }),
  z.object({
    product: z.literal("credit"),
    status: creditLineStatusSchema,
    limit: centavosSchema,
    available: centavosSchema,
  }),
  z.object({
    product: z.literal("deposit"),
    status: depositStatusSchema,
    principal: centavosSchema,
    netInterest: centavosSchema,
    openedAt: daySchema.nullable(),
    maturesAt: daySchema.nullable(),
  }),
]);
export type AccountCard = z.output<typeof accountCardSchema>;

import { z } from "zod";
import { MAX_INSTITUTION_LENGTH, parseAccountNumber } from "../payout.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./schemas.ts";

export type PayoutRefusal = { code: "nothing_owed" } | { code: "payout_already_requested"; payoutId: string };

const payoutRequestSchema = z.object({
  depositId: idSchema
    .nullish()
    .describe("The deposit to withdraw. Without it, the payout is of the money owed"),
  institution: createTextSchema(MAX_INSTITUTION_LENGTH).min(1),
  accountNumber: z
    .string()
    .max(40)
    .transform(parseAccountNumber)
    .pipe(z.string("Expected an account or mobile number of 6 to 20 digits")),
});
export type PayoutRequest = z.output<typeof payoutRequestSchema>;

export const payoutSchema = z.object({
  id: idSchema,
  depositId: idSchema.nullable(),
  amount: centavosSchema,
  status: z.enum(["requested", "paid", "declined"]),
  institution: z.string(),
  accountName: z.string(),
  accountNumberEnding: z.string().describe("The last four digits"),
  reference: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type Payout = z.output<typeof payoutSchema>;

export const payoutRoutes = {
  "POST /payouts": {
    summary: "Request a payout of a deposit or of money owed, to an account in the customer's verified name",
    auth: "customer",
    isIdempotent: true,
    isCostly: true,
    body: payoutRequestSchema,
    response: payoutSchema,
  },
  "GET /payouts": {
    summary: "List the customer's payouts, or those of one deposit",
    auth: "customer",
    query: pageQuerySchema.extend({ depositId: idSchema.optional() }),
    response: createPageSchema(payoutSchema),
  },
  "GET /payouts/:id": {
    summary: "Read a payout",
    auth: "customer",
    params: idParamsSchema,
    response: payoutSchema,
  },
} satisfies RouteTable;

import { z } from "zod";
import type { Centavos } from "../money.ts";
import type { PurchaseCodeRefusal } from "../purchase-code.ts";
import type { RefundRefusal } from "../refund.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
  productSchema,
} from "./schemas.ts";

export type PosRefusal =
  | PurchaseCodeRefusal
  | RefundRefusal
  | { code: "credit_not_accepted" }
  | { code: "over_code_amount"; maxAmount: Centavos }
  | { code: "too_many_wrong_codes"; retryAfterSeconds: number };

const codeSchema = createTextSchema(32).min(1).describe("In any letter case, with spaces or a hyphen");

const lookupSchema = z.object({
  kind: z.enum(["loan", "credit"]),
  customerName: z.string(),
  amount: centavosSchema.describe("The exact price for a loan, and the highest price for credit"),
  downPayment: centavosSchema.describe("What the cashier collects before confirming"),
});
export type Lookup = z.output<typeof lookupSchema>;

const confirmationRequestSchema = z.object({
  code: codeSchema,
  amount: positiveAmountSchema.describe("The price, including any down payment"),
});
export type ConfirmationRequest = z.output<typeof confirmationRequestSchema>;

const confirmationSchema = z.object({
  id: idSchema,
  product: productSchema,
  loanId: idSchema.nullable(),
  creditTxnId: idSchema.nullable(),
  amount: centavosSchema,
  downPayment: centavosSchema,
  refunded: centavosSchema,
  createdAt: instantSchema,
});
export type Confirmation = z.output<typeof confirmationSchema>;

const refundRequestSchema = z.object({
  confirmationId: idSchema,
  amount: positiveAmountSchema.describe("The whole price for a loan, and any part of it for credit"),
});
export type RefundRequest = z.output<typeof refundRequestSchema>;

export const posRoutes = {
  "POST /pos/lookups": {
    summary: "See whose code this is and what to collect, without using it",
    auth: "store",
    body: z.object({ code: codeSchema }),
    response: lookupSchema,
  },
  "POST /pos/confirmations": {
    summary: "Confirm a sale, which starts a loan or posts a credit purchase",
    auth: "store",
    isIdempotent: true,
    body: confirmationRequestSchema,
    response: confirmationSchema,
  },
  "GET /pos/confirmations": {
    summary: "List the store's own sales",
    auth: "store",
    query: pageQuerySchema,
    response: createPageSchema(confirmationSchema),
  },
  "POST /pos/refunds": {
    summary: "Refund one of the store's own sales",
    auth: "store",
    isIdempotent: true,
    body: refundRequestSchema,
    response: refundRequestSchema.extend({ id: idSchema }),
  },
} satisfies RouteTable;

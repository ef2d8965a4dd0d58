import { z } from "zod";
import type { LoanRequestRefusal } from "../loan/request.ts";
import type { Centavos } from "../money.ts";
import { loanStoreSchema, quoteSchema } from "./loans.ts";
import { issuerSchema } from "./offers.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  amountSchema,
  centavosSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
  productSchema,
  rateSchema,
} from "./schemas.ts";

export type ApplicationRefusal =
  | LoanRequestRefusal
  | { code: "application_already_open"; applicationId: string }
  | { code: "application_closed" }
  /** The store is unknown, or does not take product loans. */
  | { code: "store_not_eligible" }
  | { code: "wrong_store" }
  | { code: "amount_mismatch"; expectedAmount: Centavos };

const loanRequestSchema = z.object({
  amount: positiveAmountSchema.describe("The cash price"),
  downPayment: amountSchema,
  termMonths: z.int(),
  monthlyRate: rateSchema.describe("The rate that the customer saw"),
});

const applicationRequestSchema = z.discriminatedUnion(
  "product",
  [
    loanRequestSchema.extend({ product: z.literal("product"), storeId: idSchema }),
    loanRequestSchema.extend({ product: z.literal("moto") }),
    z.object({ product: z.literal("credit"), monthlyRate: rateSchema.optional() }),
  ],
  { error: 'Expected product to be "product", "moto" or "credit". POST /deposits applies for a deposit' },
);
export type ApplicationRequest = z.output<typeof applicationRequestSchema>;

const applicationSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  product: productSchema,
  status: z.enum(["draft", "submitted", "approved", "rejected", "expired", "converted", "cancelled"]),
  amount: centavosSchema.nullable().describe("A loan's cash price, or a deposit's principal"),
  downPayment: centavosSchema.nullable(),
  termMonths: z.int().nullable(),
  storeId: idSchema.nullable(),
  accountId: idSchema.nullable().describe("The loan, credit line or deposit that the application became"),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
  codeExpiresAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable().describe("When it was rejected, cancelled or converted, or expired"),
});
export type ApplicationSummary = z.output<typeof applicationSummarySchema>;

const applicationSchema = applicationSummarySchema.extend({
  store: loanStoreSchema.nullable(),
  issuer: issuerSchema,
  monthlyRate: rateSchema.nullable(),
  quote: quoteSchema.nullable(),
  requestedRate: rateSchema.nullable(),
  requestedQuote: quoteSchema.nullable().describe("Set only if the loan was approved at another rate"),
  penaltyRate: rateSchema.nullable(),
  penaltyGraceDays: z.int().nullable(),
  purchaseCode: z.string().nullable().describe("Set only while the code works"),
  reviewNote: z.string().nullable(),
  loanId: idSchema.nullable(),
});
export type Application = z.output<typeof applicationSchema>;

export const applicationRoutes = {
  "POST /applications": {
    summary: "Apply for a product loan, a motorcycle loan or the credit line",
    auth: "customer",
    isIdempotent: true,
    isCostly: true,
    body: applicationRequestSchema,
    response: applicationSchema,
  },
  "GET /applications": {
    summary: "List the customer's applications",
    auth: "customer",
    query: pageQuerySchema,
    response: createPageSchema(applicationSummarySchema),
  },
  "GET /applications/:id": {
    summary: "Read an application, with its purchase code while that works",
    auth: "customer",
    params: idParamsSchema,
    response: applicationSchema,
  },
  "POST /applications/:id/cancel": {
    summary: "Cancel an open application and void its purchase code",
    auth: "customer",
    params: idParamsSchema,
    response: applicationSchema,
  },
} satisfies RouteTable;

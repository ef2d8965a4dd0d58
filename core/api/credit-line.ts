import { z } from "zod";
import type { PurchaseRefusal } from "../credit-line/purchase.ts";
import type { Centavos } from "../money.ts";
import { creditLineStatusSchema, dueSchema, paymentSchema } from "./ledger.ts";
import { issuerSchema } from "./offers.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  createPageSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
  rateSchema,
} from "./schemas.ts";

export type CreditLineRefusal =
  | PurchaseRefusal
  | { code: "line_already_open" }
  | { code: "line_has_balance"; payoff: Centavos };

const interestBasisSchema = z.object({
  monthlyRate: rateSchema,
  accruals: z.array(z.object({ firstDay: daySchema, lastDay: daySchema, principal: centavosSchema })),
});

const lineBalanceSchema = interestBasisSchema.extend({
  day: daySchema,
  periodEnd: daySchema,
  chargedInterest: centavosSchema,
  interestBearing: centavosSchema,
  billed: centavosSchema,
  unbilled: centavosSchema,
});

const creditTxnSchema = z.object({
  id: idSchema,
  creditLineId: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  amount: centavosSchema,
  postedAt: instantSchema,
  interestFreeUntil: daySchema,
  cashbackRate: rateSchema,
  originalCashback: centavosSchema,
  cashback: centavosSchema.describe("What refunds have left of originalCashback"),
  refunded: centavosSchema,
});
export type CreditTxn = z.output<typeof creditTxnSchema>;

const statementSchema = z.object({
  id: idSchema,
  creditLineId: idSchema,
  periodEnd: daySchema,
  dueDate: daySchema,
  totalDue: centavosSchema,
  minimumDue: centavosSchema,
  carriedMinimum: centavosSchema,
  closingInterest: centavosSchema,
  unpaidPurchases: centavosSchema,
  interest: centavosSchema,
  paid: centavosSchema,
  unpaid: centavosSchema.describe("Above zero on a paid statement if only its minimum was paid"),
  unpaidMinimum: centavosSchema,
  status: z.enum(["open", "paid", "overdue"]),
});
export type Statement = z.output<typeof statementSchema>;

const statementDetailSchema = statementSchema.extend({
  periodStart: daySchema,
  interestBasis: interestBasisSchema,
  summary: z.object({
    previousBalance: centavosSchema,
    purchases: centavosSchema,
    cashback: centavosSchema,
    refunds: centavosSchema,
    cashbackReversed: centavosSchema,
    payments: centavosSchema,
    interest: centavosSchema,
    adjustments: centavosSchema,
  }),
  purchases: z.array(creditTxnSchema),
  refunds: z.array(
    z.object({
      id: idSchema,
      creditTxnId: idSchema,
      storeName: z.string(),
      amount: centavosSchema,
      day: daySchema,
    }),
  ),
  payments: z.array(paymentSchema),
  issuer: issuerSchema,
});
export type StatementDetail = z.output<typeof statementDetailSchema>;

const creditLineSchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: creditLineStatusSchema,
  freezeReason: z.enum(["operator", "overdue"]).nullable(),
  limit: centavosSchema,
  used: centavosSchema,
  available: centavosSchema,
  payoff: centavosSchema,
  statementDay: z.int(),
  statementDate: daySchema.describe("The day on which the next statement closes"),
  dueDate: daySchema.nullable().describe("Of the oldest statement that is not paid"),
  minimumDue: centavosSchema.describe("What is left of every statement's minimum"),
  statementBalance: centavosSchema.describe("What is left of the latest statement"),
  dues: z.array(dueSchema),
  latestStatement: statementSchema.nullable(),
  lineBalance: lineBalanceSchema.describe("The input of the app's payment preview"),
  monthlyRate: rateSchema,
  nextRate: z.object({ effectiveFrom: daySchema, monthlyRate: rateSchema }).nullable(),
  cashbackRate: rateSchema,
  cashbackThisMonth: centavosSchema,
  issuer: issuerSchema,
});
export type CreditLine = z.output<typeof creditLineSchema>;

const creditCodeSchema = z.object({
  id: idSchema,
  status: z.enum(["issued", "used", "void", "expired"]),
  code: z.string().nullable().describe("Null unless the status is issued"),
  amount: centavosSchema.describe("The most that the code can pay"),
  expiresAt: instantSchema,
  creditTxnId: idSchema.nullable(),
});
export type CreditCode = z.output<typeof creditCodeSchema>;

const lineQuerySchema = z.object({
  creditLineId: idSchema.optional().describe("Defaults to the customer's newest line"),
});
const linePageQuerySchema = pageQuerySchema.extend(lineQuerySchema.shape);

export const creditLineRoutes = {
  "GET /credit-line": {
    summary: "Read the credit line",
    auth: "customer",
    query: lineQuerySchema,
    response: creditLineSchema,
  },
  "DELETE /credit-line": {
    summary: "Close a credit line that owes nothing",
    auth: "customer",
    response: creditLineSchema,
  },
  "GET /credit-line/transactions": {
    summary: "List the line's purchases",
    auth: "customer",
    query: linePageQuerySchema,
    response: createPageSchema(creditTxnSchema),
  },
  "GET /credit-line/transactions/:id": {
    summary: "Read a purchase",
    auth: "customer",
    params: idParamsSchema,
    response: creditTxnSchema,
  },
  "GET /credit-line/statements": {
    summary: "List the line's statements",
    auth: "customer",
    query: linePageQuerySchema,
    response: createPageSchema(statementSchema),
  },
  "GET /credit-line/statements/:id": {
    summary: "Read a statement with its purchases, refunds and payments",
    auth: "customer",
    params: idParamsSchema,
    response: statementDetailSchema,
  },
  "POST /credit-line/codes": {
    summary: "Get a code that pays a store up to an amount. It voids the previous code",
    auth: "customer",
    isIdempotent: true,
    isCostly: true,
    body: z.object({ amount: positiveAmountSchema }),
    response: creditCodeSchema,
  },
  "GET /credit-line/codes/:id": {
    summary: "Read the state of a code",
    auth: "customer",
    params: idParamsSchema,
    response: creditCodeSchema,
  },
} satisfies RouteTable;

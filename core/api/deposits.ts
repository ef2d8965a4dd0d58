import { z } from "zod";
import {
  type DepositAmountRefusal,
  MAX_DEPOSIT_TERM_MONTHS,
  MIN_DEPOSIT_TERM_MONTHS,
} from "../deposit/terms.ts";
import type { Centavos } from "../money.ts";
import { depositStatusSchema } from "./ledger.ts";
import { issuerSchema } from "./offers.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  amountSchema,
  centavosSchema,
  createPageSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  rateSchema,
} from "./schemas.ts";

export type DepositRefusal =
  | DepositAmountRefusal
  | { code: "funding_amount_mismatch"; principal: Centavos }
  | { code: "deposit_already_funded" }
  | { code: "nothing_to_withdraw" };

const depositRequestSchema = z.object({
  principal: amountSchema,
  termMonths: z.int().min(MIN_DEPOSIT_TERM_MONTHS).max(MAX_DEPOSIT_TERM_MONTHS),
  annualRate: rateSchema,
});

const interestSchema = z.object({
  principal: centavosSchema,
  annualRate: rateSchema,
  dayCount: z.int(),
  grossInterest: centavosSchema,
  tax: centavosSchema,
  netInterest: centavosSchema,
  total: centavosSchema.describe("principal + netInterest"),
});

/** Its interest figures are those at maturity. Before funding, they assume funding today. */
const depositSummarySchema = interestSchema.extend({
  id: idSchema,
  userId: idSchema,
  status: depositStatusSchema,
  termMonths: z.int(),
  earlyWithdrawalRate: rateSchema,
  createdAt: instantSchema,
  openedAt: daySchema.nullable(),
  maturesAt: daySchema.nullable(),
  balance: centavosSchema,
  withdrawal: interestSchema
    .extend({ isEarly: z.boolean(), forgoneInterest: centavosSchema })
    .nullable()
    .describe("What the withdrawal pays, or would pay if it were requested today"),
  withdrawalRequestedOn: daySchema.nullable(),
  paidOutOn: daySchema.nullable(),
  paidOut: centavosSchema,
});
export type DepositSummary = z.output<typeof depositSummarySchema>;

const timeDepositSchema = depositSummarySchema.extend({ issuer: issuerSchema });
export type TimeDeposit = z.output<typeof timeDepositSchema>;

export const depositRoutes = {
  "POST /deposits": {
    summary: "Create a time deposit, which a deposit_funding repayment then opens",
    auth: "customer",
    isIdempotent: true,
    isCostly: true,
    body: depositRequestSchema,
    response: timeDepositSchema,
  },
  "GET /deposits": {
    summary: "List the customer's time deposits",
    auth: "customer",
    query: pageQuerySchema,
    response: createPageSchema(depositSummarySchema),
  },
  "GET /deposits/:id": {
    summary: "Read a time deposit",
    auth: "customer",
    params: idParamsSchema,
    response: timeDepositSchema,
  },
  "DELETE /deposits/:id": {
    summary: "Discard an unfunded time deposit. Money that arrives for it afterwards is owed back",
    auth: "customer",
    params: idParamsSchema,
  },
} satisfies RouteTable;

import { z } from "zod";
import { INSTALLMENT_STATUSES } from "../loan/installment.ts";
import { loanStatusSchema, paymentSchema } from "./ledger.ts";
import { issuerSchema } from "./offers.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  createPageSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  rateSchema,
} from "./schemas.ts";
import { partnerStoreSchema } from "./stores.ts";

export const loanStoreSchema = partnerStoreSchema.pick({ id: true, name: true, city: true });
export type LoanStore = z.output<typeof loanStoreSchema>;

export const quoteSchema = z.object({
  monthlyPayment: centavosSchema,
  lastPayment: centavosSchema,
  totalInterest: centavosSchema.describe("The finance charge"),
  totalPayable: centavosSchema.describe("The sum of the installments, without the down payment"),
  monthlyEir: rateSchema,
  annualEir: rateSchema,
});

const installmentSchema = z.object({
  id: idSchema,
  loanId: idSchema,
  seq: z.int(),
  dueDate: daySchema,
  principal: centavosSchema.describe("As disclosed"),
  interest: centavosSchema.describe("As disclosed"),
  amountDue: centavosSchema.describe(
    "Without the penalty. When the loan closes, it falls to what was paid of it",
  ),
  amountPaid: centavosSchema.describe("Includes the penalty paid"),
  penalty: centavosSchema,
  status: z.enum(INSTALLMENT_STATUSES),
});

const loanSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(["product", "moto"]),
  principal: centavosSchema.describe("The amount financed"),
  downPayment: centavosSchema,
  monthlyRate: rateSchema,
  termMonths: z.int(),
  startDate: daySchema,
  status: loanStatusSchema,
  outstanding: centavosSchema.describe("All that is unpaid on the schedule, penalties included"),
  store: loanStoreSchema,
});
export type LoanSummary = z.output<typeof loanSummarySchema>;

/** Holds the loan's facts and payments, so the app can call `computeLoanPosition(loan, loan.payments, today)`. */
const loanSchema = loanSummarySchema.extend({
  payoff: centavosSchema,
  totalDue: centavosSchema,
  totalPaid: centavosSchema.describe("Without what is owed back to the customer"),
  closedOn: daySchema.nullable(),
  quote: quoteSchema,
  penaltyRate: rateSchema,
  penaltyGraceDays: z.int(),
  waivedSeqs: z.array(z.int()).describe("The installments whose penalty was waived"),
  writtenOffOn: daySchema.nullable(),
  refundedOn: daySchema.nullable(),
  issuer: issuerSchema,
  installments: z.array(installmentSchema),
  payments: z.array(paymentSchema),
});
export type Loan = z.output<typeof loanSchema>;

export const loanRoutes = {
  "GET /loans": {
    summary: "List the customer's loans, closed ones included",
    auth: "customer",
    query: pageQuerySchema,
    response: createPageSchema(loanSummarySchema),
  },
  "GET /loans/:id": {
    summary: "Read a loan with its schedule, payments and payoff",
    auth: "customer",
    params: idParamsSchema,
    response: loanSchema,
  },
} satisfies RouteTable;

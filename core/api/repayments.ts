import { z } from "zod";
import type { PaymentAmountRefusal } from "../payment.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  paymentAmountSchema,
  productSchema,
} from "./schemas.ts";

export type RepaymentRefusal = PaymentAmountRefusal | { code: "payment_provider_unavailable" };

const repaymentRequestSchema = z.object({
  targetType: z.enum(["installment", "statement", "credit_line", "deposit_funding"]),
  targetId: idSchema,
  amount: paymentAmountSchema,
});
export type RepaymentRequest = z.output<typeof repaymentRequestSchema>;

const receiptSchema = z.object({
  effectiveDate: daySchema.describe("The day that the payment counts from"),
  covered: z.object({
    penalty: centavosSchema,
    interest: centavosSchema,
    principal: centavosSchema,
    excess: centavosSchema,
  }),
  lifted: z
    .object({ penalty: centavosSchema, interest: centavosSchema })
    .describe("Charges removed because the payment was made before the day it was confirmed"),
  nextDue: z.object({ dueDate: daySchema, amount: centavosSchema }).nullable(),
});
export type Receipt = z.output<typeof receiptSchema>;

export const repaymentSchema = repaymentRequestSchema.extend({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema.describe("The loan, credit line or deposit"),
  product: productSchema,
  providerRef: z.string(),
  status: z.enum(["pending", "succeeded", "failed", "reversed"]),
  failureReason: z.enum(["declined", "cancelled", "provider_unavailable"]).nullable(),
  checkoutUrl: z.string(),
  createdAt: instantSchema,
  receipt: receiptSchema.nullable(),
});
export type Repayment = z.output<typeof repaymentSchema>;

export const repaymentRoutes = {
  "POST /repayments": {
    summary: "Start a repayment or fund a deposit",
    auth: "customer",
    isIdempotent: true,
    isCostly: true,
    body: repaymentRequestSchema,
    response: repaymentSchema,
  },
  "GET /repayments/:id": {
    summary: "Read a repayment, with its receipt once it has succeeded",
    auth: "customer",
    params: idParamsSchema,
    response: repaymentSchema,
  },
  "POST /repayments/:id/cancel": {
    summary: "Cancel a pending repayment. Money that the provider takes anyway is still credited",
    auth: "customer",
    params: idParamsSchema,
    response: repaymentSchema,
  },
  "GET /pay/:id": {
    summary: "The payment page: leads to the provider while pending, and back to the app afterwards",
    auth: "none",
    params: idParamsSchema,
    query: z.object({ returned: z.string().optional() }),
    responseType: "text/html",
  },
  "POST /webhooks/payments": {
    summary: "Receive the payment provider's signed events",
    auth: "none",
    rawBody: { maxBytes: 256 * 1024 },
  },
} satisfies RouteTable;

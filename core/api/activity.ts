import { z } from "zod";
import { ACTIVITY_TYPES } from "../activity.ts";
import { raffleReasonSchema } from "./raffle.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  centavosSchema,
  createPageSchema,
  daySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  productSchema,
} from "./schemas.ts";

const baseItemSchema = z.object({
  id: z.string().describe("Unique among the customer's items"),
  createdAt: instantSchema,
});

const creditItemSchema = baseItemSchema.extend({
  creditLineId: idSchema,
  creditTxnId: idSchema,
  storeName: z.string(),
  amount: centavosSchema,
});

const activityItemSchema = z.discriminatedUnion("type", [
  baseItemSchema.extend({
    type: z.literal("repayment"),
    repaymentId: idSchema,
    accountId: idSchema,
    product: productSchema,
    amount: centavosSchema,
    status: z.enum(["pending", "succeeded", "failed", "reversed"]),
  }),
  baseItemSchema.extend({
    type: z.literal("disbursement"),
    loanId: idSchema,
    product: productSchema.extract(["product", "moto"]),
    storeName: z.string(),
    amount: centavosSchema.describe("The amount financed"),
  }),
  creditItemSchema.extend({ type: z.literal("purchase"), interestFreeUntil: daySchema }),
  creditItemSchema.extend({
    type: z.literal("cashback"),
    amountAfterRefunds: centavosSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("refund"),
    accountId: idSchema.describe("The loan or credit line"),
    product: productSchema,
    storeName: z.string(),
    amount: centavosSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("payout"),
    payoutId: idSchema,
    depositId: idSchema.nullable(),
    institution: z.string(),
    amount: centavosSchema,
    status: z.enum(["requested", "paid", "declined"]),
  }),
  baseItemSchema.extend({ type: z.literal("raffle_entry"), raffleId: idSchema, reason: raffleReasonSchema }),
]);
export type ActivityItem = z.output<typeof activityItemSchema>;

const activityQuerySchema = pageQuerySchema.extend({
  kind: z.enum(ACTIVITY_TYPES).optional().describe("Lists only the items with this type"),
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;

export const activityRoutes = {
  "GET /activity": {
    summary:
      "List the customer's repayments, disbursements, purchases, cashback, refunds, payouts and raffle entries",
    auth: "customer",
    query: activityQuerySchema,
    response: createPageSchema(activityItemSchema),
  },
} satisfies RouteTable;

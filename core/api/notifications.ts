import { z } from "zod";
import type { DistributiveOmit } from "../distributive-omit.ts";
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

const baseItemSchema = z.object({ id: idSchema, createdAt: instantSchema, isRead: z.boolean() });

/** Facts only: the app words them in the customer's language. */
const feedItemSchema = z.discriminatedUnion("type", [
  baseItemSchema.extend({
    type: z.literal("installment_due"),
    accountId: idSchema,
    product: productSchema,
    amount: centavosSchema,
    dueDate: daySchema,
  }),
  baseItemSchema.extend({
    type: z.literal("payment_result"),
    repaymentId: idSchema,
    status: z.enum(["succeeded", "failed", "reversed"]),
    amount: centavosSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("charges_lifted"),
    repaymentId: idSchema,
    penalty: centavosSchema,
    interest: centavosSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("application_decision"),
    applicationId: idSchema,
    product: productSchema,
    status: z.enum(["approved", "rejected"]),
  }),
  baseItemSchema.extend({
    type: z.literal("raffle_entry"),
    raffleId: idSchema,
    reason: raffleReasonSchema,
  }),
  baseItemSchema.extend({ type: z.literal("raffle_prize"), raffleId: idSchema, prize: z.string() }),
  baseItemSchema.extend({ type: z.literal("kyc_decision"), status: z.enum(["verified", "rejected"]) }),
  baseItemSchema.extend({ type: z.literal("deposit_matured"), depositId: idSchema, amount: centavosSchema }),
  baseItemSchema.extend({
    type: z.literal("payout_result"),
    payoutId: idSchema,
    status: z.enum(["paid", "declined"]),
    amount: centavosSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("refund"),
    accountId: idSchema,
    product: productSchema,
    amount: centavosSchema,
  }),
  baseItemSchema.extend({ type: z.literal("new_sign_in") }),
]);
export type FeedItem = z.output<typeof feedItemSchema>;

/** The part of a feed item that its sender supplies. */
export type NotificationEvent = DistributiveOmit<FeedItem, keyof typeof baseItemSchema.shape>;

export const notificationRoutes = {
  "GET /notifications": {
    summary: "List the customer's notifications. GET /home counts the unread ones",
    auth: "customer",
    query: pageQuerySchema,
    response: createPageSchema(feedItemSchema),
  },
  "POST /notifications/read": {
    summary: "Mark notifications as read",
    auth: "customer",
    body: z.object({ through: instantSchema.describe("The createdAt of the newest notification shown") }),
  },
} satisfies RouteTable;

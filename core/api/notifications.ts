import { z } from "zod";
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

/** Facts only: the app words them in the customer's language. */
const notificationEventSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("installment_due"),
    accountId: idSchema,
    product: productSchema,
    amount: centavosSchema,
    dueDate: daySchema,
  }),
  z.object({
    type: z.literal("payment_result"),
    repaymentId: idSchema,
    status: z.enum(["succeeded", "failed", "reversed"]),
    amount: centavosSchema,
  }),
  z.object({
    type: z.literal("charges_lifted"),
    repaymentId: idSchema,
    penalty: centavosSchema,
    interest: centavosSchema,
  }),
  z.object({
    type: z.literal("application_decision"),
    applicationId: idSchema,
    product: productSchema,
    status: z.enum(["approved", "rejected"]),
  }),
  z.object({
    type: z.literal("raffle_entry"),
    raffleId: idSchema,
    reason: raffleReasonSchema,
  }),
  z.object({ type: z.literal("raffle_prize"), raffleId: idSchema, prize: z.string() }),
  z.object({ type: z.literal("kyc_decision"), status: z.enum(["verified", "rejected"]) }),
  z.object({ type: z.literal("deposit_matured"), depositId: idSchema, amount: centavosSchema }),
  z.object({
    type: z.literal("payout_result"),
    payoutId: idSchema,
    status: z.enum(["paid", "declined"]),
    amount: centavosSchema,
  }),
  z.object({
    type: z.literal("refund"),
    accountId: idSchema,
    product: productSchema,
    amount: centavosSchema,
  }),
  z.object({ type: z.literal("new_sign_in") }),
]);
export type NotificationEvent = z.output<typeof notificationEventSchema>;

const feedItemSchema = notificationEventSchema.and(
  z.object({ id: idSchema, createdAt: instantSchema, isRead: z.boolean() }),
);
export type FeedItem = z.output<typeof feedItemSchema>;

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

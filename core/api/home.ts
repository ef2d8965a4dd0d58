import { z } from "zod";
import { KYC_STATUSES } from "../profile.ts";
import { accountCardSchema, dueSchema } from "./ledger.ts";
import { payoutSchema } from "./payouts.ts";
import { raffleBannerSchema } from "./raffle.ts";
import { repaymentSchema } from "./repayments.ts";
import type { RouteTable } from "./route-spec.ts";
import { centavosSchema, idSchema, instantSchema, productSchema } from "./schemas.ts";

const homeAccountSchema = z.object({
  id: idSchema,
  card: accountCardSchema,
  balance: centavosSchema,
  nextDue: dueSchema
    .nullable()
    .describe("The oldest unpaid due. If it is late, its amount covers every late due"),
});
export type HomeAccount = z.output<typeof homeAccountSchema>;

/** It has no purchase code, because the app caches Home unencrypted. */
const homeApplicationSchema = z.object({
  id: idSchema,
  product: z.enum(["product", "credit", "moto"]),
  status: z.enum(["submitted", "approved"]),
  codeExpiresAt: instantSchema.nullable(),
});
export type HomeApplication = z.output<typeof homeApplicationSchema>;

const owedCauseSchema = z.object({
  accountId: idSchema,
  product: productSchema,
  cause: z.enum(["overpayment", "refund", "extra_deposit_money", "reversed_payment"]),
  amount: centavosSchema.describe("Negative for reversed_payment: money already paid out, which is deducted"),
});
export type OwedCause = z.output<typeof owedCauseSchema>;

const homeSchema = z.object({
  fullName: z.string().nullable(),
  kycStatus: z.enum(KYC_STATUSES),
  accounts: z.array(homeAccountSchema).describe("Open accounts, most urgent first"),
  applications: z
    .array(homeApplicationSchema)
    .describe("Open applications. An unfunded deposit is an account"),
  pendingRepayments: z.array(repaymentSchema.pick({ id: true, accountId: true, amount: true })),
  owedToYou: centavosSchema.describe("What a payout can request: it excludes pendingPayout"),
  owedCauses: z.array(owedCauseSchema).describe("Their sum is owedToYou, unless that sum is negative"),
  pendingPayout: payoutSchema
    .pick({ id: true, amount: true, institution: true })
    .nullable()
    .describe("A requested payout of money owed. Another can be requested once it is decided"),
  offeredProducts: z.array(productSchema),
  raffle: raffleBannerSchema.nullable(),
  unreadCount: z.int().describe("Unread notifications, counted up to 100"),
});
export type Home = z.output<typeof homeSchema>;

const accountDueSchema = dueSchema.extend({
  accountId: idSchema,
  product: productSchema,
  storeName: z.string().nullable().describe("Where a loan was taken"),
});
export type AccountDue = z.output<typeof accountDueSchema>;

export const homeRoutes = {
  "GET /home": { summary: "Read everything that Home shows", auth: "customer", response: homeSchema },
  "GET /dues": {
    summary: "Read every unpaid due of the customer's loans and credit line, oldest first",
    auth: "customer",
    response: z.object({ dues: z.array(accountDueSchema) }),
  },
} satisfies RouteTable;

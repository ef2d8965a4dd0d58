import { z } from "zod";
import type { RouteTable } from "./route-spec.ts";
import { idSchema, rateSchema } from "./schemas.ts";

export type { OfferRefusal } from "../offer.ts";

export const issuerSchema = z.object({
  id: idSchema,
  name: z.string(),
  registrationNumber: z.string(),
  authorityNumber: z.string(),
  complaintsContact: z.string(),
});
export type Issuer = z.output<typeof issuerSchema>;

const loanOfferSchema = z.object({
  issuer: issuerSchema,
  penaltyRate: rateSchema,
  penaltyGraceDays: z.int(),
});
const productPlanSchema = z.object({
  termMonths: z.int(),
  downPaymentRate: rateSchema,
  monthlyRate: rateSchema,
});
const depositRateSchema = z.object({ termMonths: z.int(), annualRate: rateSchema });

const offersSchema = z.object({
  product: loanOfferSchema.extend({ plans: z.array(productPlanSchema) }).nullable(),
  moto: loanOfferSchema.extend({ monthlyRate: rateSchema }).nullable(),
  credit: z.object({ issuer: issuerSchema, monthlyRate: rateSchema, cashbackRate: rateSchema }).nullable(),
  deposit: z
    .object({ issuer: issuerSchema, rates: z.array(depositRateSchema), earlyWithdrawalRate: rateSchema })
    .nullable(),
});
export type Offers = z.output<typeof offersSchema>;
export type Offer<Product extends keyof Offers> = NonNullable<Offers[Product]>;

export const offerRoutes = {
  "GET /offers": {
    summary: "Read each product's plans, rates and issuer. A product that is not offered is null",
    auth: "customer",
    response: offersSchema,
  },
} satisfies RouteTable;

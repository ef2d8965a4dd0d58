import { z } from "zod";
import { RAFFLE_REASONS } from "../raffle.ts";
import type { RouteTable } from "./route-spec.ts";
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from "./schemas.ts";

export const raffleReasonSchema = z.enum(RAFFLE_REASONS);

const raffleResultSchema = z.object({
  seed: z.string().describe("The publicly drawn number that ordered the entries"),
  prize: z.string().nullable().describe("What this customer won"),
});

const raffleSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  drawAt: instantSchema,
  prizes: z.array(z.string()).describe("In the order that they are drawn"),
  permitNumber: z.string(),
  status: z.enum(["open", "closed", "drawn"]),
  entryCount: z.int(),
  entryCountByReason: z.record(raffleReasonSchema, z.int()),
  result: raffleResultSchema.nullable().describe("Null until the raffle is drawn"),
});
export type Raffle = z.output<typeof raffleSchema>;

/** What Home shows while a raffle is open. */
export const raffleBannerSchema = raffleSchema
  .pick({ id: true, drawAt: true, entryCount: true })
  .extend({ topPrize: z.string() });

const raffleEntrySchema = z.object({
  id: idSchema,
  raffleId: idSchema,
  userId: idSchema,
  reason: raffleReasonSchema,
  createdAt: instantSchema,
});
export type RaffleEntry = z.output<typeof raffleEntrySchema>;

const raffleQuerySchema = z.object({
  raffleId: idSchema.optional().describe("Defaults to the latest raffle that has started"),
});

export const raffleRoutes = {
  "GET /raffle": {
    summary: "Read a raffle, with the customer's entry counts and result",
    auth: "customer",
    query: raffleQuerySchema,
    response: raffleSchema,
  },
  "GET /raffle/entries": {
    summary: "List the customer's entries in a raffle",
    auth: "customer",
    query: pageQuerySchema.extend(raffleQuerySchema.shape),
    response: createPageSchema(raffleEntrySchema),
  },
  "POST /raffle/visits": {
    summary: "Report that the customer opened the app, which earns the day's login entry in an open raffle",
    auth: "customer",
  },
} satisfies RouteTable;

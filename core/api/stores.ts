import { z } from "zod";
import type { RouteTable } from "./route-spec.ts";
import { createPageSchema, createTextSchema, idSchema } from "./schemas.ts";

export const partnerStoreSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  region: z.string(),
  categories: z.array(z.string()),
  acceptsProductLoan: z.boolean(),
  acceptsCreditLine: z.boolean(),
});
export type PartnerStore = z.output<typeof partnerStoreSchema>;

const storeQuerySchema = z.object({
  q: createTextSchema(100).optional().describe("Each word must begin a word of the name, city or categories"),
  accepts: z.enum(["product", "credit", "moto"]).optional(),
  cursor: idSchema.or(z.literal("")).optional(),
});
export type StoreQuery = z.output<typeof storeQuerySchema>;

export const storeRoutes = {
  "GET /stores": {
    summary: "Search partner stores, ignoring case, accents and word order",
    auth: "customer",
    query: storeQuerySchema,
    response: createPageSchema(partnerStoreSchema),
  },
} satisfies RouteTable;

import { z } from "zod";
import type { RouteTable } from "./route-spec.ts";
import { createPageSchema } from "./schemas.ts";

export const psgcCodeSchema = z.string().regex(/^\d{10}$/, "Expected a PSGC code of 10 digits");

const codeParamsSchema = z.object({ code: psgcCodeSchema });

const areaSchema = z.object({ code: psgcCodeSchema, name: z.string() });
/** A region, city or barangay. */
export type Area = z.output<typeof areaSchema>;

const citySchema = areaSchema.extend({
  province: z.string().nullable().describe("Null for a city that belongs to no province"),
});
export type City = z.output<typeof citySchema>;

/** Each list is complete in one page. */
export const addressRoutes = {
  "GET /addresses/regions": {
    summary: "List the regions of the Philippine Statistics Authority's PSGC",
    auth: "none",
    response: createPageSchema(areaSchema),
  },
  "GET /addresses/regions/:code/cities": {
    summary: "List a region's cities and municipalities, by name",
    auth: "none",
    params: codeParamsSchema,
    response: createPageSchema(citySchema),
  },
  "GET /addresses/cities/:code/barangays": {
    summary: "List a city's barangays, by name",
    auth: "none",
    params: codeParamsSchema,
    response: createPageSchema(areaSchema),
  },
} satisfies RouteTable;

import { z } from "zod";
import type { RouteTable } from "./route-spec.ts";

export const healthRoutes = {
  "GET /health": {
    summary: "200 while this server can reach its database, and 503 otherwise",
    auth: "none",
    response: z.object({ status: z.literal("ok") }),
  },
} satisfies RouteTable;

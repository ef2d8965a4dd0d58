import type { RouteTable } from "./route-spec.ts";

export const raffleRoutes = {} satisfies RouteTable;

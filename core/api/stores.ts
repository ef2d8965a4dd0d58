import type { RouteTable } from "./route-spec.ts";

export const storeRoutes = {} satisfies RouteTable;

import type { RouteTable } from "./route-spec.ts";

export const addressRoutes = {} satisfies RouteTable;

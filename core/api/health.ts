import type { RouteTable } from "./route-spec.ts";

export const healthRoutes = {} satisfies RouteTable;

import type { RouteTable } from "./route-spec.ts";

export const activityRoutes = {} satisfies RouteTable;

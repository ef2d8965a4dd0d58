import type { RouteTable } from "./route-spec.ts";

export const homeRoutes = {} satisfies RouteTable;

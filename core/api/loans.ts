import type { RouteTable } from "./route-spec.ts";

export const loanRoutes = {} satisfies RouteTable;

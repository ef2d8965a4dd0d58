import type { RouteTable } from "./route-spec.ts";

export type CreditLineRefusal = never;

export const creditLineRoutes = {} satisfies RouteTable;

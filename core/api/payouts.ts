import type { RouteTable } from "./route-spec.ts";

export type PayoutRefusal = never;

export const payoutRoutes = {} satisfies RouteTable;

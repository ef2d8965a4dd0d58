import type { RouteTable } from "./route-spec.ts";

export type DepositRefusal = never;

export const depositRoutes = {} satisfies RouteTable;

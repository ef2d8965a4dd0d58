import type { RouteTable } from "./route-spec.ts";

export type KycRefusal = never;

export const kycRoutes = {} satisfies RouteTable;

import type { RouteTable } from "./route-spec.ts";

export type CustomerRefusal = never;

export const customerRoutes = {} satisfies RouteTable;

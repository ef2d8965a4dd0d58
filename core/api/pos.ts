import type { RouteTable } from "./route-spec.ts";

export type PosRefusal = never;

export const posRoutes = {} satisfies RouteTable;

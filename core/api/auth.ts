import type { RouteTable } from "./route-spec.ts";

export type AuthRefusal = never;

export const authRoutes = {} satisfies RouteTable;

import type { RouteTable } from "./route-spec.ts";

export type ApplicationRefusal = never;

export const applicationRoutes = {} satisfies RouteTable;

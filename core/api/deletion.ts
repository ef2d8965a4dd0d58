import type { RouteTable } from "./route-spec.ts";

export type DeletionRefusal = never;

export const deletionRoutes = {} satisfies RouteTable;

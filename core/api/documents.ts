import type { RouteTable } from "./route-spec.ts";

export type DocumentRefusal = never;

export const documentRoutes = {} satisfies RouteTable;

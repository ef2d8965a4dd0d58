import type { RouteTable } from "./route-spec.ts";

export type OfferRefusal = never;

export const offerRoutes = {} satisfies RouteTable;

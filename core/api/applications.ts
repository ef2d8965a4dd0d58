import type { PurchaseCodeRefusal } from "../purchase-code.ts";
import type { RouteTable } from "./route-spec.ts";

export type ApplicationRefusal =
  | PurchaseCodeRefusal
  | { code: "application_already_open"; applicationId: string };

export const applicationRoutes = {} satisfies RouteTable;

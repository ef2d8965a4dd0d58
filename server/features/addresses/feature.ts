import type { Feature } from "../../feature.ts";
import { addAddressRoutes } from "./routes.ts";

export const addressesFeature: Feature = { addRoutes: addAddressRoutes };

import type { Feature } from "../../feature.ts";
import { addDepositRoutes } from "./routes.ts";

export const depositsFeature: Feature = { addRoutes: addDepositRoutes };

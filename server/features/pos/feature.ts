import type { Feature } from "../../feature.ts";
import { addPosRoutes } from "./routes.ts";

export const posFeature: Feature = { addRoutes: addPosRoutes };

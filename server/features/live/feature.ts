import type { Feature } from "../../feature.ts";
import { addLiveRoutes } from "./routes.ts";

export const liveFeature: Feature = { addRoutes: addLiveRoutes };

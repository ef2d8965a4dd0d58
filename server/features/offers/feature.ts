import type { Feature } from "../../feature.ts";

export const offersFeature: Feature = {};

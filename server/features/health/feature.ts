import type { Feature } from "../../feature.ts";

export const healthFeature: Feature = {};

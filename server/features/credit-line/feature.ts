import type { Feature } from "../../feature.ts";

export const creditLineFeature: Feature = {};

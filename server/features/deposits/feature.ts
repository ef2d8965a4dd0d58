import type { Feature } from "../../feature.ts";

export const depositsFeature: Feature = {};

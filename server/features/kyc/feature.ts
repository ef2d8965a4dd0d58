import type { Feature } from "../../feature.ts";

export const kycFeature: Feature = {};

import type { Feature } from "../../feature.ts";

export const addressesFeature: Feature = {};

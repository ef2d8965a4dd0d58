import type { Feature } from "../../feature.ts";

export const storesFeature: Feature = {};

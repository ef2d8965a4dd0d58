import type { Feature } from "../../feature.ts";

export const homeFeature: Feature = {};

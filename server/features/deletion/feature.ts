import type { Feature } from "../../feature.ts";

export const deletionFeature: Feature = {};

import type { Feature } from "../../feature.ts";

export const posFeature: Feature = {};

import type { Feature } from "../../feature.ts";

export const loansFeature: Feature = {};

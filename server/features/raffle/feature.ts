import type { Feature } from "../../feature.ts";

export const raffleFeature: Feature = {};

import type { Feature } from "../../feature.ts";

export const applicationsFeature: Feature = {};

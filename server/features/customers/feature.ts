import type { Feature } from "../../feature.ts";

export const customersFeature: Feature = {};

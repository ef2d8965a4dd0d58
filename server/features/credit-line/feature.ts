import type { Feature } from "../../feature.ts";
import { addCreditLineRoutes } from "./routes.ts";
import { scheduleRateChange } from "./schedule-rate-change.ts";

export const creditLineFeature: Feature = {
  addRoutes: addCreditLineRoutes,
  inboxHandlers: { credit_rate_changed: scheduleRateChange },
};

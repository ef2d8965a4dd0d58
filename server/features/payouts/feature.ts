import type { Feature } from "../../feature.ts";
import { applyPayoutDecision } from "./apply-decision.ts";
import { addPayoutRoutes } from "./routes.ts";

export const payoutsFeature: Feature = {
  addRoutes: addPayoutRoutes,
  inboxHandlers: { payout_decided: applyPayoutDecision },
};

import type { Feature } from "../../feature.ts";
import { announceKycDecision } from "./announce-decision.ts";
import { deletePhotosJob } from "./delete-photos.ts";
import { addKycRoutes } from "./routes.ts";

export const kycFeature: Feature = {
  addRoutes: addKycRoutes,
  dueJobs: [deletePhotosJob],
  inboxHandlers: { kyc_decided: announceKycDecision },
};

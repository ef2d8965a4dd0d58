import type { Feature } from "../../feature.ts";
import { addAuthRoutes } from "./routes.ts";
import { revokeAccess } from "./sign-out.ts";

export const authFeature: Feature = {
  addRoutes: addAuthRoutes,
  // The operator changes a number when its SIM is lost, usually with the phone.
  inboxHandlers: { phone_changed: (tx, { userId }) => revokeAccess(tx, userId) },
};

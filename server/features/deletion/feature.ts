import { deleteExpiredKeys } from "../../db/idempotency.ts";
import type { Feature } from "../../feature.ts";
import { eraseCustomers } from "./erase-customers.ts";
import { addDeletionRoutes } from "./routes.ts";

export const deletionFeature: Feature = {
  addRoutes: addDeletionRoutes,
  dueJobs: [{ table: "pendingErasures", batchSize: 100, processRows: eraseCustomers }],
  runGlobalDueWork: deleteExpiredKeys,
};

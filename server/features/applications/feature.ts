import type { Feature } from "../../feature.ts";
import { applyDecision } from "./apply-decision.ts";
import { expireApplications } from "./expire-applications.ts";
import { addApplicationRoutes } from "./routes.ts";

export const applicationsFeature: Feature = {
  addRoutes: addApplicationRoutes,
  dueJobs: [
    {
      table: "applications",
      batchSize: 200,
      processRows: (tx, rows) =>
        expireApplications(
          tx,
          rows.map((row) => row.userId),
        ),
    },
  ],
  inboxHandlers: { application_decided: applyDecision },
};

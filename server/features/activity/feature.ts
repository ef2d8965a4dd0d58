import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { listActivity } from "./list-activity.ts";

export const activityFeature: Feature = {
  addRoutes: (server, { db }) => {
    addRoute(server, "GET /activity", ({ userId, query }) => listActivity(db, userId, query));
  },
};

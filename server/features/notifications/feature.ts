import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { listNotifications } from "./list-notifications.ts";
import { markNotificationsRead } from "./mark-read.ts";

export const notificationsFeature: Feature = {
  addRoutes: (server, context) => {
    addRoute(server, "GET /notifications", ({ userId, query }) =>
      listNotifications(context.db, userId, query.cursor),
    );

    addRoute(server, "POST /notifications/read", ({ userId, body }) =>
      markNotificationsRead(context, userId, new Date(body.through)),
    );
  },
};

import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { readDues } from "./read-dues.ts";
import { readHome } from "./read-home.ts";

export const homeFeature: Feature = {
  addRoutes: (server, context) => {
    addRoute(server, "GET /home", ({ userId }) => readHome(context, userId));
    addRoute(server, "GET /dues", async ({ userId }) => ({ dues: await readDues(context, userId) }));
  },
};

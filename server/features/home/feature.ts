import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { readDues } from "./read-dues.ts";
import { readHome } from "./read-home.ts";
import { createHomeLoader } from "./stored-home.ts";

export const homeFeature: Feature = {
  addRoutes: (server, context) => {
    const homeLoader = createHomeLoader(context);
    addRoute(server, "GET /home", ({ userId }) => readHome(context, homeLoader, userId));
    addRoute(server, "GET /dues", async ({ userId }) => ({ dues: await readDues(context, userId) }));
  },
};

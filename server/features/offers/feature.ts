import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { loadOffers } from "./load-offers.ts";

export const offersFeature: Feature = {
  addRoutes: (server, context) => addRoute(server, "GET /offers", () => loadOffers(context.db)),
};

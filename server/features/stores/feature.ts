import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { searchStores } from "./search-stores.ts";

export const storesFeature: Feature = {
  addRoutes: (server, { db }) => addRoute(server, "GET /stores", ({ query }) => searchStores(db, query)),
};

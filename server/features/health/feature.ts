import { sql } from "kysely";
import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";

export const healthFeature: Feature = {
  addRoutes: (server, { db }) => {
    addRoute(server, "GET /health", async () => {
      await sql`select 1`.execute(db);
      return { status: "ok" as const };
    });
  },
};

import type { FastifyInstance } from "fastify";
import { RefusalError } from "../refusal-error.ts";

/** Compares runs of digits as numbers, so 1.10.0 is later than 1.9.0. */
const versionCollator = new Intl.Collator("en", { numeric: true });

/** Tills, the payment provider and browsers send no version, and are never refused. */
export function addAppVersionCheck(server: FastifyInstance, minVersion: string): void {
  server.addHook("preParsing", async (request) => {
    const version = request.headers["x-app-version"];
    if (typeof version === "string" && versionCollator.compare(version, minVersion) < 0) {
      throw new RefusalError({ code: "app_update_required", minVersion }, 426);
    }
  });
}

// The dev routes take no credential, so these guards keep other web sites away from them.
import { isIP } from "node:net";
import type { FastifyInstance } from "fastify";
import { ACTION_PATH_PREFIX } from "./action.ts";
import { sendRefusal } from "./refusals.ts";

export function addRequestGuards(http: FastifyInstance, publicUrl: string): void {
  const allowedHostnames = ["localhost", new URL(publicUrl).hostname];

  http.addHook("onRequest", async ({ routeOptions, headers, host, hostname }, reply) => {
    const routePath = routeOptions.url ?? "";
    if (!routePath.startsWith("/dev")) return undefined;
    // DNS rebinding: a site that resolves its own name to this machine passes every same-origin check.
    if (!isIP(hostname) && !allowedHostnames.includes(hostname)) {
      return sendRefusal(reply, 403, {
        code: "unknown_host",
        detail: `Open the dev desk at ${publicUrl}/dev.`,
      });
    }
    // Browsers send Origin with every POST. Other clients, such as curl, omit it.
    const isCrossOrigin = headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
    if (isCrossOrigin && routePath.startsWith(ACTION_PATH_PREFIX)) {
      return sendRefusal(reply, 403, {
        code: "cross_origin",
        detail: "Only the dev desk's own page may post here.",
      });
    }
    return undefined;
  });
}

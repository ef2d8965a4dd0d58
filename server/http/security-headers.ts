import type { FastifyInstance } from "fastify";
import helmet from "helmet";

const COMMON_HEADERS = {
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};

/** upgrade-insecure-requests would break the payment page's links on a server reached over plain HTTP. */
const setPageHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });

/** Only HTML gets the headers that protect a page. They would add 500 bytes to every response to the app. */
export function addSecurityHeaders(server: FastifyInstance): void {
  server.addHook("onSend", (request, reply, _payload, done) => {
    reply.headers(COMMON_HEADERS);
    const isPage = String(reply.getHeader("content-type")).startsWith("text/html");
    if (isPage) setPageHeaders(request.raw, reply.raw, () => done());
    else done();
  });
}

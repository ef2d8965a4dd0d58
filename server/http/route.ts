import { hash } from "node:crypto";
import type { RouteSpec } from "@lending/core/api/route-spec.ts";
import { type RouteKey, type RouteOutput, type Routes, routes } from "@lending/core/api/routes.ts";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import type { IdempotencyKey } from "../db/idempotency.ts";
import { type CustomerPrincipal, getPrincipalId, type StorePrincipal } from "./authentication.ts";
import { describeRawBody } from "./openapi.ts";
import { getSuccessStatus, toFastifySchema } from "./route-schema.ts";

interface PrincipalByAuth {
  customer: CustomerPrincipal;
  store: StorePrincipal;
  none: unknown;
}

type HandlerInput<Key extends RouteKey> = PrincipalByAuth[Routes[Key]["auth"]] & {
  params: RouteOutput<Key, "params">;
  query: RouteOutput<Key, "query">;
  body: Routes[Key] extends { rawBody: object } ? Buffer : RouteOutput<Key, "body">;
  idempotencyKey: IdempotencyKey | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

type HandlerResult<Key extends RouteKey> = Routes[Key] extends { response: object }
  ? RouteOutput<Key, "response">
  : Routes[Key] extends { responseType: string }
    ? string | Buffer
    : void;

const EMPTY_BODY = Buffer.alloc(0);

/** Serves the route that core/api declares under `key`. */
export function addRoute<Key extends RouteKey>(
  server: FastifyInstance,
  key: Key,
  handleRequest: (input: HandlerInput<Key>) => HandlerResult<Key> | Promise<HandlerResult<Key>>,
): void {
  const spec: RouteSpec = routes[key];
  const [method = "", url = ""] = key.split(" ");
  const options: RouteOptions = {
    method,
    url,
    schema: toFastifySchema(spec),
    config: { auth: spec.auth, isCostly: spec.isCostly },
    handler: async (request, reply) => {
      // Fastify has validated each part against `spec`, which the compiler cannot follow through `Key`.
      const input = {
        ...request.principal,
        params: request.params,
        query: request.query,
        body: spec.rawBody ? (request.body ?? EMPTY_BODY) : request.body,
        idempotencyKey: spec.isIdempotent ? readIdempotencyKey(key, request) : undefined,
        request,
        reply,
      } as HandlerInput<Key>;
      const result = await handleRequest(input);
      if (spec.responseType) reply.type(spec.responseType);
      return reply.code(getSuccessStatus(spec)).send(result);
    },
  };
  if (spec.rawBody) addRawBodyRoute(server, { ...options, bodyLimit: spec.rawBody.maxBytes });
  else server.route(options);
}

/** Content type parsers are scoped to a plugin, so the route gets one of its own. */
function addRawBodyRoute(server: FastifyInstance, options: RouteOptions): void {
  server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
    scope.route({ ...options, config: { ...options.config, swaggerTransform: describeRawBody } });
  });
}

function readIdempotencyKey(routeKey: RouteKey, request: FastifyRequest): IdempotencyKey | undefined {
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string" || !request.principal) return undefined;
  const fingerprint = hash("sha256", JSON.stringify([routeKey, request.params, request.body]), "base64url");
  return { ownerId: getPrincipalId(request.principal), key, fingerprint };
}

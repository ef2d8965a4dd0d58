import { randomUUID } from "node:crypto";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { fastify, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "../context.ts";
import { createNotFoundError } from "../refusal-error.ts";
import { addAppVersionCheck } from "./app-version.ts";
import { sendProblem } from "./problem.ts";
import { RequestLogController } from "./request-log.ts";

const MAX_JSON_BODY_BYTES = 16 * 1024;

/** Long enough to upload a photo over a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

/** A smaller response already fits in one packet. */
const MIN_COMPRESSED_BYTES = 1400;

/** A Fastify instance with the behaviour that all routes share. */
export async function createHttpServer(context: Context): Promise<FastifyInstance> {
  const { trustedProxies, minAppVersion } = context.config;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({
    loggerInstance,
    logController: new RequestLogController({ disableRequestLogging: true, requestIdLogLabel: "requestId" }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    // While draining, a request on an open connection is served and the connection then closes.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    genReqId: () => randomUUID(),
    frameworkErrors: sendProblem,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request, reply) => sendProblem(createNotFoundError(), request, reply));

  server.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    reply.header("x-request-id", request.id);
    // The app goes by this time, because a phone's own clock can be wrong.
    reply.header("x-server-time", context.clock.now().toISOString());
  });

  // upgrade-insecure-requests would break the payment page's links on a server reached over plain HTTP.
  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(compress, {
    encodings: ["gzip"],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  if (minAppVersion) addAppVersionCheck(server, minAppVersion);
  await addOpenApi(server);
  return server;
}

async function addOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Lending Savings API",
        version: "1",
        description: "Amounts are integer centavos. Days are Manila's.",
      },
      components: {
        securitySchemes: {
          customer: { type: "http", scheme: "bearer", description: "An access token" },
          store: { type: "http", scheme: "bearer", description: "A store key" },
        },
      },
    },
  });
  server.get("/openapi.json", { schema: { summary: "This document", security: [] } }, () => server.swagger());
}

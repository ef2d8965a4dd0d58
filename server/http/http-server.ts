import { randomUUID } from "node:crypto";
import { maxHeaderSize } from "node:http";
import compress from "@fastify/compress";
import { fastify, type FastifyBaseLogger, type FastifyInstance, type FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "../context.ts";
import { createNotFoundError } from "../refusal-error.ts";
import { addAppVersionCheck } from "./app-version.ts";
import { addOpenApi } from "./openapi.ts";
import { sendProblem } from "./problem.ts";
import { RequestLogController } from "./request-log.ts";
import { compileSerializer } from "./route-schema.ts";
import { addSecurityHeaders } from "./security-headers.ts";

const MAX_JSON_BODY_BYTES = 16 * 1024;

/** Long enough to upload a photo over a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Customers pay for each byte, but gzip saves little of a smaller response. */
const MIN_COMPRESSED_BYTES = 512;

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
    // Leaves a long path parameter to the route's schema, whose refusal names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    genReqId: () => randomUUID(),
    frameworkErrors: sendProblem,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request, reply) => sendProblem(createNotFoundError(), request, reply));

  server.addHook("onRequest", ignoreTypeOfEmptyBody);
  server.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    reply.header("x-request-id", request.id);
    // The app goes by this time, because a phone's own clock can be wrong.
    reply.header("x-server-time", context.clock.now().toISOString());
  });

  addSecurityHeaders(server);
  await server.register(compress, {
    encodings: ["gzip"],
    threshold: MIN_COMPRESSED_BYTES,
    // With the default, each response holds a 16 kB buffer until it is garbage collected.
    zlibOptions: { chunkSize: 2048 },
    globalDecompression: false,
  });
  if (minAppVersion) addAppVersionCheck(server, minAppVersion);
  await addOpenApi(server);
  return server;
}

/** Many HTTP clients send a Content-Type with no body, which Fastify would refuse as malformed. */
async function ignoreTypeOfEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = "transfer-encoding" in headers || Number(headers["content-length"]) > 0;
  if (!hasBody) delete headers["content-type"];
}

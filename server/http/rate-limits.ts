import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Config } from "../config.ts";
import { RefusalError } from "../refusal-error.ts";
import { getPrincipalId } from "./authentication.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    isCostly?: boolean;
  }
}

type RateLimiter = ReturnType<FastifyInstance["createRateLimit"]>;

/**
 * Limits floods, counting in this server's memory. The limits on sign-in and code guessing are in PostgreSQL.
 * Call it before `addAuthentication`, so that requests with an invalid credential count against their address.
 */
export async function addRateLimits(server: FastifyInstance, limits: Config["rateLimits"]): Promise<void> {
  await server.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const addressLimiter = server.createRateLimit({ max: limits.perAddress });
  const credentialLimiter = server.createRateLimit({
    max: limits.perCredential,
    keyGenerator: getCallerKey,
  });
  server.addHook("preParsing", (request) => enforceLimit(addressLimiter, request));
  server.addHook("preValidation", async (request) => {
    if (request.principal) await enforceLimit(credentialLimiter, request);
  });
  addCostlyRouteLimit(server, limits);
}

/** Each route has its own count, so that downloading too many documents never stops a customer from paying. */
function addCostlyRouteLimit(server: FastifyInstance, limits: Config["rateLimits"]): void {
  const limiter = server.createRateLimit({
    timeWindow: HOUR_MS,
    max: ({ principal }) => (principal ? limits.costlyPerCustomer : limits.costlyPerAddress),
    keyGenerator: (request) => `${request.routeOptions.url} ${getCallerKey(request)}`,
  });
  server.addHook("preHandler", async (request) => {
    if (request.routeOptions.config.isCostly) await enforceLimit(limiter, request);
  });
}

function getCallerKey({ principal, ip }: FastifyRequest): string {
  return principal ? getPrincipalId(principal) : normalizeIP(ip);
}

async function enforceLimit(countRequest: RateLimiter, request: FastifyRequest): Promise<void> {
  const usage = await countRequest(request);
  if (!usage.isAllowed && usage.isExceeded) {
    throw new RefusalError({ code: "rate_limited", retryAfterSeconds: usage.ttlInSeconds }, 429);
  }
}

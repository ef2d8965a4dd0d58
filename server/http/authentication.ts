import type { RouteSpec } from "@lending/core/api/route-spec.ts";
import type { FastifyInstance } from "fastify";
import { createUnauthorizedError } from "../refusal-error.ts";

export interface CustomerPrincipal {
  userId: string;
  sessionId: string;
}

export interface StorePrincipal {
  storeId: string;
}

export type Principal = CustomerPrincipal | StorePrincipal;

declare module "fastify" {
  interface FastifyContextConfig {
    auth?: RouteSpec["auth"];
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

/** Each resolves to undefined for a credential that is not valid. */
interface Authenticators {
  customer: (accessToken: string) => Promise<CustomerPrincipal | undefined>;
  store: (storeKey: string) => Promise<StorePrincipal | undefined>;
}

/** Authenticates before the body is read, so an anonymous upload costs nothing. */
export function addAuthentication(server: FastifyInstance, authenticators: Authenticators): void {
  server.decorateRequest("principal", null);
  server.addHook("preParsing", async (request) => {
    const { auth = "none" } = request.routeOptions.config;
    if (auth === "none") return;
    const credential = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const principal = credential && (await authenticators[auth](credential));
    if (!principal) throw createUnauthorizedError();
    request.principal = principal;
  });
}

export function getPrincipalId(principal: Principal): string {
  return "userId" in principal ? principal.userId : principal.storeId;
}

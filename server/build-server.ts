import type { FastifyInstance } from "fastify";
import type { Config } from "./config.ts";
import type { Context } from "./context.ts";
import { createContext } from "./create-context.ts";
import { authenticateCustomer } from "./features/auth/authenticate-customer.ts";
import { createScheduler, type Scheduler } from "./features/due-work/scheduler.ts";
import { features } from "./features/registry.ts";
import { authenticateStore } from "./features/stores/authenticate-store.ts";
import { addAuthentication } from "./http/authentication.ts";
import { createHttpServer } from "./http/http-server.ts";
import { addRateLimits } from "./http/rate-limits.ts";
import type { Ports } from "./ports.ts";

export interface Server {
  /** Not yet listening. Closing it also stops the scheduler and closes the connection pool. */
  http: FastifyInstance;
  context: Context;
  scheduler: Scheduler;
}

export async function buildServer(ports: Ports, config: Config): Promise<Server> {
  const context = createContext(ports, config);
  const scheduler = createScheduler(context, features);
  const http = await createHttpServer(context);

  // Fastify runs onClose hooks in reverse order, so the pool closes last.
  http.addHook("onClose", () => context.db.destroy());
  http.addHook("onClose", () => scheduler.stop());
  http.addHook("onListen", () => scheduler.start());

  await addRateLimits(http, config.rateLimits);
  addAuthentication(http, {
    customer: (accessToken) => authenticateCustomer(context, accessToken),
    store: (storeKey) => authenticateStore(context, storeKey),
  });
  for (const feature of features) await feature.addRoutes?.(http, context);
  return { http, context, scheduler };
}

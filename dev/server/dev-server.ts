import cors from "@fastify/cors";
import { buildServer, type Server } from "@lending/server/build-server.ts";
import type { Config } from "@lending/server/config.ts";
import { createDiskFileStore } from "@lending/server/file-store.ts";
import type { Ports } from "@lending/server/ports.ts";
import { loadMovableClock, type MovableClock } from "./clock/movable-clock.ts";
import { addClockRoutes } from "./clock/routes.ts";
import { addDeskRoutes } from "./desk/routes.ts";
import { type DevDatabase, openDevDatabase } from "./dev-database.ts";
import { addCheckoutRoutes } from "./payments/checkout-routes.ts";
import { allowFramedPayments } from "./payments/framed-payments.ts";
import { addPaymentRoutes } from "./payments/routes.ts";
import { createSimulatedProvider } from "./payments/simulated-provider.ts";
import { createLoggedSmsSender } from "./sms/logged-sms-sender.ts";
import { addSmsRoutes } from "./sms/routes.ts";

export interface DevServerOptions {
  /** Where a new database's clock starts. */
  startAt?: Date;
  logSms?: (line: string) => void;
  /** Lets a test wrap or replace stand-ins, for example with ones that fail. */
  overridePorts?: (ports: Ports) => Partial<Ports>;
}

export interface DevServer extends Server {
  clock: MovableClock;
  devDb: DevDatabase;
}

/** The real server with stand-ins for its ports, plus the /dev routes. The database must be migrated. */
export async function buildDevServer(config: Config, options: DevServerOptions = {}): Promise<DevServer> {
  const devDb = await openDevDatabase(config.databaseUrl);
  const clock = await loadMovableClock(devDb, options.startAt);
  const ports: Ports = {
    clock,
    smsSender: createLoggedSmsSender(devDb, options.logSms),
    paymentProvider: createSimulatedProvider(devDb, config),
    fileStore: createDiskFileStore(config.fileStoreDirectory),
  };
  const server = await buildServer({ ...ports, ...options.overridePorts?.(ports) }, config);
  server.http.addHook("onClose", async () => {
    await server.scheduler.stop();
    await devDb.destroy();
  });

  // The browser app is served from another local port. No other site may read the dev routes.
  await server.http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["x-server-time", "content-disposition"],
    maxAge: 7200,
  });
  addClockRoutes(server, clock);
  addSmsRoutes(server.http, devDb);
  addPaymentRoutes(server, devDb);
  await addCheckoutRoutes(server.http, devDb);
  allowFramedPayments(server.http, config.appReturnUrl);
  addDeskRoutes({ ...server, devDb });
  return { ...server, clock, devDb };
}

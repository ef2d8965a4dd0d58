// The production entry point: npm start.
import { buildServer, type Server } from "./build-server.ts";
import { parseConfig, parseEnvironment } from "./config.ts";
import { claimDatabase } from "./db/database-usage.ts";
import { assertConnected } from "./db/database.ts";
import { assertMigrated } from "./db/migrate.ts";
import { exitWithError } from "./exit-with-error.ts";
import { createMetricsServer } from "./production/metrics.ts";
import { loadProviders } from "./production/providers.ts";
import { productionSchema } from "./production/settings.ts";

/** Under the 30 seconds that process managers commonly allow before SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startServer(): Promise<void> {
  const { PROVIDERS, METRICS_HOST, METRICS_PORT } = parseEnvironment(productionSchema, process.env);
  const config = parseConfig(process.env);
  const providers = await loadProviders(PROVIDERS, config.fileStoreDirectory);
  const server = await buildServer({ ...providers, clock: { now: () => new Date() } }, config);

  const { db } = server.context;
  await assertConnected(db);
  await assertMigrated(db);
  if ((await claimDatabase(db, "production")) === "demo") {
    throw new Error("DATABASE_URL names a demo database. Create and migrate a new one for production.");
  }

  if (METRICS_PORT) await createMetricsServer(server).listen({ host: METRICS_HOST, port: METRICS_PORT });
  // Not `once`: npm forwards a signal that the process group has already received.
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void drainServer(server));
  await server.http.listen({ host: config.host, port: config.port });
}

/** Finishes the requests and the due work in progress. It exits explicitly, because a provider may hold sockets. */
async function drainServer({ http, context }: Server): Promise<void> {
  context.logger.info("Draining");
  setTimeout(() => exitWithError(`Drain timed out after ${DRAIN_TIMEOUT_MS} ms`), DRAIN_TIMEOUT_MS);
  // Closing drops only the connections that are idle now. The others would stay open after their last response.
  setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await http.close();
  process.exit(0);
}

await startServer().catch(exitWithError);

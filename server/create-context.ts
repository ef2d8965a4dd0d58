import type { Config } from "./config.ts";
import type { Context } from "./context.ts";
import { connectDatabase } from "./db/database.ts";
import { products } from "./features/registry.ts";
import { createLogger } from "./logger.ts";
import type { Ports } from "./ports.ts";

/** The caller closes the connection pool with `context.db.destroy()`. */
export function createContext(ports: Ports, config: Config): Context {
  const logger = createLogger(config.logLevel);
  const db = connectDatabase(config.databaseUrl, config.databasePoolSize, config.statementTimeoutMs);
  return { ...ports, config, db, logger, products };
}

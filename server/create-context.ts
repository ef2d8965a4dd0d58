import { pino } from "pino";
import type { Config } from "./config.ts";
import type { Context } from "./context.ts";
import { connectDatabase } from "./db/database.ts";
import { products } from "./features/registry.ts";
import type { Ports } from "./ports.ts";

/** The caller closes the connection pool with `context.db.destroy()`. */
export function createContext(ports: Ports, config: Config): Context {
  const logger = pino({ level: config.logLevel });
  const db = connectDatabase(config.databaseUrl, config.databasePoolSize);
  return { ...ports, config, db, logger, products };
}

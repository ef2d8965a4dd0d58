import type { Logger } from "pino";
import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { Products } from "./features/ledger/product.ts";
import type { Ports } from "./ports.ts";

/** The dependencies that every use case receives. */
export interface Context extends Ports {
  config: Config;
  db: Database;
  logger: Logger;
  /** Injected, because the ledger is in an earlier layer than the products that it refreshes. */
  products: Products;
}

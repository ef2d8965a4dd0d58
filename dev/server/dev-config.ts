import { join } from "node:path";
import { fileURLToPath } from "node:url";
import {
  type Config,
  DEFAULT_DATABASE_URL,
  type Environment,
  environmentSchema,
  parseConfig,
  parseEnvironment,
} from "@lending/server/config.ts";
import { z } from "zod";
import { getDatabaseName } from "./databases.ts";

export const DATA_DIRECTORY: string = fileURLToPath(new URL("../../.data", import.meta.url));

/** Tests, the simulation and the benchmark send every request from one address. */
const UNREACHABLE_RATE_LIMIT = "1000000000";

const addressesSchema = z.object({
  DATABASE_URL: environmentSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  // Not 0, because PUBLIC_URL must name the port before the server listens.
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
});

/** Fills in every setting that production must be given. The secrets are public and protect nothing. */
export function parseDevConfig(environment: Environment): Config {
  const { DATABASE_URL, PORT } = parseEnvironment(addressesSchema, environment);
  return parseConfig({
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    TOKEN_SECRET: "development-only-token-secret-0123456789",
    PHOTO_KEYS: "dev:development-only-photo-secret-0123456789",
    FILE_STORE_DIRECTORY: join(DATA_DIRECTORY, getDatabaseName(DATABASE_URL)),
    RATE_LIMIT_PER_ADDRESS: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_PER_CREDENTIAL: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_COSTLY_PER_CUSTOMER: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_COSTLY_PER_ADDRESS: UNREACHABLE_RATE_LIMIT,
    LOG_LEVEL: "warn",
    ...environment,
    DATABASE_URL,
  });
}

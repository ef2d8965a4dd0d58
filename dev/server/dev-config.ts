import { fileURLToPath } from "node:url";
import { type Config, parseConfig } from "@lending/server/config.ts";
import { DEFAULT_DATABASE_URL, getDatabaseName } from "./databases.ts";

/** Fills in every setting that production must be given. The secrets are public and protect nothing. */
export function parseDevConfig(environment: Record<string, string | undefined>): Config {
  const { DATABASE_URL = DEFAULT_DATABASE_URL, PORT = "3000" } = environment;
  return parseConfig({
    DATABASE_URL,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    TOKEN_SECRET: "development-only-token-secret-0123456789",
    PHOTO_KEYS: "dev:development-only-photo-secret-0123456789",
    FILE_STORE_DIRECTORY: fileURLToPath(
      new URL(`../../.data/${getDatabaseName(DATABASE_URL)}`, import.meta.url),
    ),
    LOG_LEVEL: "warn",
    ...environment,
  });
}

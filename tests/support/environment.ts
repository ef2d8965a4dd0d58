import { existsSync } from "node:fs";
import { DEFAULT_DATABASE_URL } from "@lending/server/config.ts";

const ENV_FILE = new URL("../../.env", import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** Names the PostgreSQL server. Tests create databases of their own on it, and never open this one. */
export const BASE_DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

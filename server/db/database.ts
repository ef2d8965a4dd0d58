import { trimTrailingZeros } from "@lending/core/rate.ts";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import type { DB } from "./schema.generated.ts";

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;

const typeParsers = new TypeOverrides();
// pg's defaults return int8 as a string, and a date as local midnight, which shifts the day.
typeParsers.setTypeParser(types.builtins.INT8, Number);
typeParsers.setTypeParser(types.builtins.DATE, String);
typeParsers.setTypeParser(types.builtins.NUMERIC, trimTrailingZeros);

/** An `error` event with no listener ends the process. pg also rejects the affected query and discards the connection. */
function ignoreConnectionError(): void {}

export function connectDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: poolSize,
    types: typeParsers,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

import { trimTrailingZeros } from "@lending/core/rate.ts";
import { Kysely, PostgresDialect, sql } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { CamelCaseColumnsPlugin } from "./camel-case-plugin.ts";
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

/** A `statementTimeoutMs` of 0 sets no time limit, as migrations and the audit need. */
export function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  statementTimeoutMs: number = 0,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // Releases the locks of a server that froze or lost its network in the middle of a transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs * 2,
    // A database that stops answering cannot enforce statement_timeout. Only in pipeline mode does pg also
    // close the connection of a query that times out, which keeps it out of the pool.
    query_timeout: statementTimeoutMs * 2,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    max: poolSize,
    types: typeParsers,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCaseColumnsPlugin()],
  });
}

export async function assertConnected(db: Database): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    throw new Error("Cannot connect to the database at DATABASE_URL", { cause: error });
  }
}

import { connectDatabase } from "@lending/server/db/database.ts";
import { sql } from "kysely";
import { DatabaseError, escapeIdentifier } from "pg";
import { createDatabase, getDatabaseName } from "../databases.ts";
import { createStartupError, getErrorCode } from "./startup-error.ts";

// SQLSTATE codes.
const DATABASE_MISSING = "3D000";
const INSUFFICIENT_PRIVILEGE = "42501";
const AUTHORIZATION_CLASS = "28";

export async function isDatabaseCreated(databaseUrl: string): Promise<boolean> {
  await using db = connectDatabase(databaseUrl, 1);
  try {
    await sql`select 1`.execute(db);
    return true;
  } catch (error) {
    if (getErrorCode(error) === DATABASE_MISSING) return false;
    throw explainConnectionError(error, databaseUrl);
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (await isDatabaseCreated(databaseUrl)) return;
  try {
    await createDatabase(databaseUrl);
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    const role = getQuotedRole(databaseUrl);
    throw createStartupError(
      `PostgreSQL does not let the role ${role} create the database "${getDatabaseName(databaseUrl)}".`,
      `As a PostgreSQL superuser, run: ALTER ROLE ${role} CREATEDB CREATEROLE;`,
    );
  }
}

function explainConnectionError(error: unknown, databaseUrl: string): Error {
  const { host } = new URL(databaseUrl);
  const databaseName = getDatabaseName(databaseUrl);
  if (isLoginRefusal(error)) {
    return createStartupError(
      `PostgreSQL at ${host} refused the login of the role ${getQuotedRole(databaseUrl)}.`,
      `Put a working login in .env: DATABASE_URL=postgres://USER:PASSWORD@${host}/${databaseName}`,
    );
  }
  const reason = error instanceof DatabaseError ? `: ${error.message}` : "";
  return createStartupError(
    `Cannot connect to PostgreSQL at ${host}${reason}.`,
    `Start it (sudo service postgresql start, or brew services start postgresql), or put its address in .env: DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/${databaseName}`,
  );
}

function isLoginRefusal(error: unknown): boolean {
  if (error instanceof DatabaseError) return error.code?.startsWith(AUTHORIZATION_CLASS) ?? false;
  // pg itself throws this, with no code, when the server asks for a password and the URL has none.
  return error instanceof Error && error.message.startsWith("SASL");
}

function getQuotedRole(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).username));
}

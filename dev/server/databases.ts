import { randomBytes } from "node:crypto";
import { connectDatabase } from "@lending/server/db/database.ts";
import { migrateDatabase } from "@lending/server/db/migrate.ts";
import { Client, escapeIdentifier } from "pg";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** The URL of a uniquely named database, not yet created, on the same PostgreSQL server. */
export function generateScratchUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `lending_scratch_${randomBytes(8).toString("hex")}`);
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(replaceDatabaseName(databaseUrl, "postgres"));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string, templateName: string = "template0"): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(
    databaseUrl,
    `create database ${name} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(databaseUrl, `drop database if exists ${name} with (force)`);
}

export async function createMigratedDatabase(databaseUrl: string): Promise<void> {
  await createDatabase(databaseUrl);
  await using db = connectDatabase(databaseUrl, 1);
  await migrateDatabase(db);
}

import { readdir, readFile } from "node:fs/promises";
import { CompiledQuery, sql } from "kysely";
import { type Migration, Migrator } from "kysely/migration";
import type { Database } from "./database.ts";

const MIGRATIONS_DIRECTORY = new URL("../migrations/", import.meta.url);

function createMigration(fileName: string): Migration {
  return {
    up: async (db) => {
      const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8");
      await db.executeQuery(CompiledQuery.raw(statements));
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith(".sql"));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

function createMigrator(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations } });
}

/** Applies the pending migrations in one transaction, and returns their file names. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(db).migrateToLatest();
  const failure = results.find((result) => result.status === "Error");
  if (failure) throw new Error(`Migration ${failure.migrationName} failed`, { cause: error });
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

/** Safe to repeat. Resolves to false if the operator's role is missing and this login may not create it. */
export async function grantOperatorAccess(db: Database): Promise<boolean> {
  const { isGranted } = await db
    .selectNoFrom(sql<boolean>`grant_operator_access()`.as("isGranted"))
    .executeTakeFirstOrThrow();
  return isGranted;
}

export async function assertMigrated(db: Database): Promise<void> {
  const migrations = await createMigrator(db).getMigrations();
  const pendingCount = migrations.filter((migration) => !migration.executedAt).length;
  if (pendingCount > 0) {
    throw new Error(`The database is not migrated (${pendingCount} pending). Run: npm run ops -- migrate`);
  }
}

import { inspect } from "node:util";
import type { Config } from "@lending/server/config.ts";
import { claimDatabase } from "@lending/server/db/database-usage.ts";
import { connectDatabase, type Database } from "@lending/server/db/database.ts";
import { migrateDatabase } from "@lending/server/db/migrate.ts";
import { createDiskFileStore } from "@lending/server/file-store.ts";
import { sql } from "kysely";
import { getDatabaseName } from "../databases.ts";
import { openDevDatabase } from "../dev-database.ts";
import { buildDevServer, type DevServer } from "../dev-server.ts";
import { isDatabaseCreated } from "./ensure-database.ts";
import { inspectDatabase } from "./inspect-database.ts";
import { createStartupError } from "./startup-error.ts";

type SeedFunction = (server: DevServer) => Promise<void>;

export async function assertSafeForDemo(databaseUrl: string): Promise<void> {
  await using db = connectDatabase(databaseUrl, 1);
  const kind = await inspectDatabase(db);
  if (kind === "demo" || kind === "unused") return;
  const reason = kind === "production" ? "has been used by production" : "holds data that is not the demo's";
  throw createStartupError(
    `The database "${getDatabaseName(databaseUrl)}" ${reason}, so it was left unchanged.`,
    "Put another database name at the end of DATABASE_URL in .env. npm run dev creates that database.",
  );
}

/** Migrates the database, and seeds it unless an earlier seeding finished. Call `assertSafeForDemo` first. */
export async function prepareDemoDatabase(config: Config, seedData: SeedFunction): Promise<void> {
  await using db = connectDatabase(config.databaseUrl, 2);
  await db.transaction().execute(async (lockHolder) => {
    // Otherwise a second dev server would mistake a seeding in progress for an interrupted one.
    await sql`select pg_advisory_xact_lock(hashtext('prepare demo'))`.execute(lockHolder);
    const isDemo = (await inspectDatabase(db)) === "demo";
    const isSeeded = isDemo && (await hasFinishedSeeding(config));
    if (isDemo && !isSeeded) await eraseDemo(db, config);
    await migrateDatabase(db);
    if (isSeeded) return;
    await claimDatabase(db, "demo");
    await runSeeding(config, seedData);
  });
}

export async function resetDemoDatabase(config: Config): Promise<void> {
  if (!(await isDatabaseCreated(config.databaseUrl))) return;
  await assertSafeForDemo(config.databaseUrl);
  await using db = connectDatabase(config.databaseUrl, 1);
  await assertServerStopped(db);
  if ((await inspectDatabase(db)) === "demo") await eraseDemo(db, config);
}

async function hasFinishedSeeding(config: Config): Promise<boolean> {
  await using devDb = await openDevDatabase(config.databaseUrl);
  return (await devDb.selectFrom("dev.demo").select("seededAt").executeTakeFirst()) !== undefined;
}

async function runSeeding(config: Config, seedData: SeedFunction): Promise<void> {
  const server = await buildDevServer(config);
  try {
    await seedData(server);
    await server.devDb.insertInto("dev.demo").values({ seededAt: new Date() }).execute();
  } catch (error) {
    // The entry point prints only the message, and this error needs its stack trace.
    throw new Error(`Seeding the demo failed: ${inspect(error)}`);
  } finally {
    await server.http.close();
  }
}

async function eraseDemo(db: Database, config: Config): Promise<void> {
  // By key, because FILE_STORE_DIRECTORY may also hold files that are not the demo's.
  const fileStore = createDiskFileStore(config.fileStoreDirectory);
  for (const { fileKey } of await db.selectFrom("kycPhotos").select("fileKey").execute()) {
    await fileStore.delete(fileKey);
  }
  // The database itself stays, because this login may not be allowed to create it again.
  await sql`drop schema if exists dev, ops, public cascade; create schema public; grant usage on schema public to public`.execute(
    db,
  );
}

/** A running server always has a connection that is waiting for NOTIFY. */
async function assertServerStopped(db: Database): Promise<void> {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and query like 'listen %'
  `.execute(db);
  if (rows.length === 0) return;
  throw createStartupError(
    "A server is still using the demo database.",
    "Stop it with Ctrl-C, then run npm run dev:reset again.",
  );
}

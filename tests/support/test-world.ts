import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDatabase, dropDatabase, generateScratchUrl } from "@lending/dev-server/databases.ts";
import { onTestFinished } from "vitest";
import { BASE_DATABASE_URL } from "./environment.ts";
import { connectOperator } from "./operator.ts";
import { startWorld, type World, type WorldOptions } from "./world.ts";

/** A world that closes when the current Vitest test ends. */
export async function createTestWorld(options?: WorldOptions) {
  const world = await startWorld(options);
  onTestFinished(world.close);
  return world;
}

export async function createTestOperator(world: World) {
  const operator = await connectOperator(world);
  onTestFinished(operator.close);
  return operator;
}

/** Returns the URL of an empty, unmigrated database. */
export async function createTestDatabase() {
  const databaseUrl = generateScratchUrl(BASE_DATABASE_URL);
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function createTestDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "lending-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dropDatabase, generateScratchUrl } from "@lending/dev-server/databases.ts";
import { connectDatabase } from "@lending/server/db/database.ts";
import { CompiledQuery } from "kysely";
import { BASE_DATABASE_URL } from "./environment.ts";
import { findFreePort, spawnNode, startServerProcess } from "./server-process.ts";

const DEV_MAIN = new URL(import.meta.resolve("@lending/dev-server/main.ts"));

/** Runs the dev commands with their own port, file store and database, which does not exist yet. */
export async function createDevSandbox() {
  const environment = {
    DATABASE_URL: generateScratchUrl(BASE_DATABASE_URL),
    FILE_STORE_DIRECTORY: await mkdtemp(join(tmpdir(), "lending-files-")),
    PORT: await findFreePort(),
  };
  const cleanup = new AsyncDisposableStack();
  cleanup.defer(() => dropDatabase(environment.DATABASE_URL));
  cleanup.defer(() => rm(environment.FILE_STORE_DIRECTORY, { recursive: true }));

  return {
    environment,

    /** Resolves to the exit code and the output of a command that ends by itself. */
    runCommand: (command: string, overrides: Record<string, string> = {}) => {
      const { child, exit } = spawnNode(DEV_MAIN, { ...environment, ...overrides }, [command]);
      cleanup.defer(() => child.kill());
      return exit;
    },

    startServer: async () => {
      const server = await startServerProcess(DEV_MAIN, environment);
      cleanup.defer(() => server.stop());
      return server;
    },

    runSql: async (statement: string) => {
      await using db = connectDatabase(environment.DATABASE_URL, 1);
      const { rows } = await db.executeQuery(CompiledQuery.raw(statement));
      return rows;
    },

    close: () => cleanup.disposeAsync(),
  };
}

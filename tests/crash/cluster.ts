import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@lending/core/day.ts";
import { sql } from "kysely";
import { startDevServerProcess } from "../support/server-process.ts";
import type { World } from "../support/world.ts";

export type ClusterNode = Awaited<ReturnType<typeof startClusterNode>>;

/** Saves each restart from stripping types and compiling again. */
const COMPILE_CACHE_DIRECTORY = fileURLToPath(
  new URL("../../node_modules/.cache/crash-test", import.meta.url),
);

/** A server process on the world's database, which keeps its URL across restarts. */
export async function startClusterNode(world: World, name: string) {
  const databaseUrl = new URL(world.config.databaseUrl);
  databaseUrl.searchParams.set("application_name", name);
  const startProcess = (port?: string) =>
    startDevServerProcess(
      { ...world.config, databaseUrl: databaseUrl.href },
      { PORT: port, NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY },
    );
  let serverProcess = await startProcess();
  let isRestarting = false;

  return {
    url: serverProcess.url,
    isListening: () => !isRestarting,

    /** Waits first, because a log line can arrive after the reply. */
    readLastFailure: async () => {
      await sleep(SECOND_MS);
      const lines = serverProcess.getOutput().split("\n");
      return lines.findLast((line) => line.includes("Request failed"));
    },

    killAndRestart: async () => {
      isRestarting = true;
      const { exitCode, output } = await serverProcess.stop("SIGKILL");
      assert.equal(exitCode, null, `${name} had exited by itself:\n${output}`);
      serverProcess = await startProcess(serverProcess.port);
      isRestarting = false;
    },

    /** Returns the number cut. A server that is starting is spared, because it exits if it has no database. */
    cutConnections: async () => {
      if (isRestarting) return 0;
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${name}`.execute(world.db);
      return rows.length;
    },

    [Symbol.asyncDispose]: async () => {
      await serverProcess.stop("SIGKILL");
    },
  };
}

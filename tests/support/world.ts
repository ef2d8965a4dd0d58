import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createDatabase,
  createMigratedDatabase,
  dropDatabase,
  generateScratchUrl,
} from "@lending/dev-server/databases.ts";
import { seedOffers } from "@lending/dev-server/demo/offers.ts";
import { parseDevConfig } from "@lending/dev-server/dev-config.ts";
import { buildDevServer, type DevServerOptions } from "@lending/dev-server/dev-server.ts";
import { CompiledQuery } from "kysely";
import { createApiClient } from "./api-client.ts";
import { BASE_DATABASE_URL } from "./environment.ts";

export interface WorldOptions extends Pick<DevServerOptions, "overridePorts"> {
  /** An instant, or Manila time: see `parseManilaTime`. */
  startAt?: Date | string;
  environment?: Record<string, string>;
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** "2027-02-15 23:58", or "2027-02-15" for 10:00 on that day. */
export function parseManilaTime(text: string) {
  const [day, time = "10:00"] = text.split(" ");
  return new Date(`${day}T${time}+08:00`);
}

/** A listening dev server with its own database, file store and clock, and the demo's plans, rates and issuers. */
export async function startWorld({ startAt = "2027-01-15", environment, overridePorts }: WorldOptions = {}) {
  const databaseUrl = generateScratchUrl(BASE_DATABASE_URL);
  const templateName = process.env.TEMPLATE_DATABASE;
  await (templateName ? createDatabase(databaseUrl, templateName) : createMigratedDatabase(databaseUrl));
  const config = parseDevConfig({
    DATABASE_URL: databaseUrl,
    FILE_STORE_DIRECTORY: await mkdtemp(join(tmpdir(), "lending-files-")),
    ...environment,
  });
  const startTime = typeof startAt === "string" ? parseManilaTime(startAt) : startAt;
  const server = await buildDevServer(config, { startAt: startTime, overridePorts });
  await seedOffers(server.context.db);
  // The operating system chooses the port, so the public URL is known only after listening.
  config.publicUrl = await server.http.listen({ host: "127.0.0.1", port: 0 });
  const api = createApiClient(config.publicUrl);

  return {
    server,
    config,
    url: config.publicUrl,
    db: server.context.db,
    /** Sends no credential. */
    api,
    setClock: (manilaTime: string) => api.post("/dev/clock", { now: parseManilaTime(manilaTime) }),
    advanceClock: (durationMs: number) =>
      api.post("/dev/clock", { now: new Date(server.clock.now().getTime() + durationMs) }),

    /** Runs one statement, then the due work that follows from it. Returns the rows, with camelCase keys. */
    runSql: async (statement: string, parameters: unknown[] = []) => {
      const { rows } = await server.devDb.executeQuery(CompiledQuery.raw(statement, parameters));
      await server.scheduler.runDueWork();
      return rows;
    },

    close: async () => {
      await server.http.close();
      await dropDatabase(databaseUrl);
      await rm(config.fileStoreDirectory, { recursive: true });
    },
  };
}

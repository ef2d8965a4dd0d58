import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Config } from "@lending/server/config.ts";
import type { Database } from "@lending/server/db/database.ts";
import { grantOperatorAccess } from "@lending/server/db/migrate.ts";
import { seedDemo } from "../demo/seed-demo.ts";
import { DATA_DIRECTORY } from "../dev-config.ts";
import { buildDevServer } from "../dev-server.ts";
import { prepareDemoDatabase } from "./demo-database.ts";

export async function startDemoServer(config: Config): Promise<void> {
  await prepareDemoDatabase(config, seedDemo);
  await writeOpsSettings(config);
  const { http, context } = await buildDevServer(config, { logSms: console.log });
  await prepareOperatorRole(context.db);
  await http.listen({ host: config.host, port: config.port });
}

/** Lets `npm run ops` find the demo's photos. A directory outside .data comes from a setting that it reads too. */
async function writeOpsSettings({ fileStoreDirectory, photoKeys }: Config): Promise<void> {
  if (!fileStoreDirectory.startsWith(DATA_DIRECTORY)) return;
  const keys = photoKeys.map(({ id, secret }) => `${id}:${secret}`).join(",");
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(
    join(DATA_DIRECTORY, "demo.env"),
    `PHOTO_KEYS='${keys}'\nFILE_STORE_DIRECTORY='${fileStoreDirectory}'\n`,
  );
}

/** The demo runs without the operator's role, so its absence is only a warning. */
async function prepareOperatorRole(db: Database): Promise<void> {
  if (await grantOperatorAccess(db)) return;
  console.warn("PostgreSQL does not let this login create the operator's role. Everything else works.");
  console.warn("As a PostgreSQL superuser, run: CREATE ROLE lending_operator; then start again.");
}

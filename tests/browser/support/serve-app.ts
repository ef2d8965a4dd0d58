import { execFile } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";

const DEV_APP_DIRECTORY = new URL("../../../dev/app", import.meta.url);

/**
 * Exports the browser app once for the run, and serves it at APP_URL. If APP_EXPORT_DIRECTORY is set, the
 * export is kept there, and later runs reuse it until it is deleted.
 */
export default async function serveApp() {
  const keptDirectory = process.env.APP_EXPORT_DIRECTORY;
  const outputDirectory = resolve(keptDirectory ?? (await mkdtemp(join(tmpdir(), "lending-app-"))));
  if (!existsSync(join(outputDirectory, "index.html"))) {
    await promisify(execFile)(
      "npx",
      ["expo", "export", "--platform", "web", "--output-dir", outputDirectory],
      { cwd: DEV_APP_DIRECTORY },
    );
  }

  const server = createServer(sirv(outputDirectory)).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    if (!keptDirectory) await rm(outputDirectory, { recursive: true });
  };
}

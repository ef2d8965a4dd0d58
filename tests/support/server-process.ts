import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { createApiClient } from "./api-client.ts";

type Environment = Record<string, string | undefined>;

export const PRODUCTION_ENTRY = new URL("../../server/main.ts", import.meta.url);
const DEV_ENTRY = new URL("dev-server-entry.ts", import.meta.url);
const CLI_ENTRY = new URL("../../server/cli/main.ts", import.meta.url);

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const MAX_OUTPUT_LENGTH = 1_000_000;

/** The process inherits no environment variables. */
export function spawnNode(entry: URL, environment: Environment, args: string[] = []) {
  const child = spawn(process.execPath, [fileURLToPath(entry), ...args], { env: environment });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk) => (output = (output + chunk).slice(-MAX_OUTPUT_LENGTH)));
  }
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output }));
  return { child, exit, getOutput: () => output };
}

/** Runs `npm run ops -- ...args`. Resolves to its exit code and its combined stdout and stderr. */
export function runOpsCommand(environment: Environment, ...args: string[]) {
  return spawnNode(CLI_ENTRY, environment, args).exit;
}

export async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return String(port);
}

/** Resolves once /health answers. To restart a server at the same URL, pass its `port` as PORT. */
export async function startServerProcess(entry: URL, environment: Environment) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const api = createApiClient(url);
  const { child, exit, getOutput } = spawnNode(entry, { PUBLIC_URL: url, ...environment, PORT: port });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await api.get("/health").catch(() => undefined))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill("SIGKILL");
      throw new Error(`The server did not start:\n${(await exit).output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  /** Resolves to the exit code and the output. SIGKILL simulates a crash. */
  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return exit;
  }
  return { url, port, api, pid: child.pid!, getOutput, stop };
}

/** A dev server process on an existing database and file store, such as a world's. It reads the clock once, at start. */
export function startDevServerProcess(
  config: { databaseUrl: string; fileStoreDirectory: string },
  environment: Environment = {},
) {
  return startServerProcess(DEV_ENTRY, {
    DATABASE_URL: config.databaseUrl,
    FILE_STORE_DIRECTORY: config.fileStoreDirectory,
    ...environment,
  });
}

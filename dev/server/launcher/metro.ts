import { spawn, type StdioOptions } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import type { Environment } from "@lending/server/config.ts";

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve("expo/bin/cli"));
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface MetroOptions {
  apiUrl: string;
  port: number;
  environment: Environment;
}

/** Resolves to the app's URL once its bundle is built, so that the first page load does not wait for it. */
export async function startBrowserApp(options: MetroOptions): Promise<string> {
  // The browser app needs neither Expo's online services nor its desktop debugger.
  const environment = { ...options.environment, EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  spawnMetro("dev/app", "--localhost", ["ignore", "ignore", "inherit"], { ...options, environment });

  const appUrl = `http://127.0.0.1:${options.port}`;
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(appUrl))?.[1];
  if (!bundlePath) throw new Error(`Expected a script tag in the page at ${appUrl}`);
  const response = await fetch(new URL(bundlePath, appUrl));
  await response.arrayBuffer();
  return appUrl;
}

/** Expo takes over the terminal, to show its QR code and read its keyboard shortcuts. */
export function startPhoneApp(options: MetroOptions): void {
  const environment = {
    ...options.environment,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(options.apiUrl).hostname,
  };
  spawnMetro("app", "--dev-client", "inherit", { ...options, environment });
}

/** Metro and this process end together, whichever ends first. */
function spawnMetro(
  workspacePath: string,
  modeFlag: string,
  stdio: StdioOptions,
  { apiUrl, port, environment }: MetroOptions,
): void {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, "start", modeFlag, "--port", String(port)], {
    cwd: new URL(`../../../${workspacePath}`, import.meta.url),
    env: { ...environment, EXPO_PUBLIC_API_URL: apiUrl },
    stdio,
  });
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 1));
  process.on("exit", () => metro.kill());
}

async function waitForPage(url: string): Promise<string> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => undefined);
    if (response) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro did not respond at ${url} within ${START_TIMEOUT_MS} ms`);
}

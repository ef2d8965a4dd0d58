import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";
import "../support/environment.ts";
import { WORKER_COUNT } from "../support/worker-count.ts";

const BROWSER_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = process.env.PATH!.split(delimiter);
  const candidates = BROWSER_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Found no chromium on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}

// Playwright empties its output directory, so each run has its own. Workers inherit the variable.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: ["../support/global-setup.ts", "./support/serve-app.ts"],
  outputDir: `../../test-results/${process.env.TEST_RUN_ID}`,
  fullyParallel: true,
  workers: WORKER_COUNT,
  forbidOnly: true,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 360, height: 640 },
    // Far from Manila, so that any use of the device's time zone shows.
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
});

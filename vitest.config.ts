import { defineConfig } from "vitest/config";
import { WORKER_COUNT } from "./tests/support/worker-count.ts";

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: [
      { test: { name: "unit", include: ["{core,server,app,dev}/**/*.test.ts"], testTimeout: 30_000 } },
      {
        test: {
          name: "api",
          include: ["tests/{api,contract}/**/*.test.ts"],
          globalSetup: "tests/support/global-setup.ts",
          // No test mocks a module, so each worker loads the server once.
          isolate: false,
          env: { TZ: "UTC" },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});

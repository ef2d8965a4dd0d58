import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "unit", include: ["{core,server,app,dev}/**/*.test.ts"], testTimeout: 30_000 } },
      {
        test: {
          name: "api",
          include: ["tests/{api,contract}/**/*.test.ts"],
          globalSetup: "tests/support/global-setup.ts",
          env: { TZ: "UTC" },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});

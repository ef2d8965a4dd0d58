import { test as base, expect } from "@playwright/test";
import { startWorld, type World, type WorldOptions } from "../../support/world.ts";
import { type AppDriver, createAppDriver } from "./app-driver.ts";

interface Fixtures {
  /** Set with `test.use({ worldOptions })`. */
  worldOptions: WorldOptions;
  world: World;
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, use) => {
    const world = await startWorld(worldOptions);
    await use(world);
    await world.close();
  },

  // `world` comes first so that it closes last, after the page has dropped its connections.
  app: async ({ world, page }, use) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const app = createAppDriver(page, world);
    await use(app);
    expect(pageErrors, "uncaught errors in the page").toEqual([]);
    expect(await app.takeCrashReports(), "crash reports that the test did not take").toEqual([]);
  },
});

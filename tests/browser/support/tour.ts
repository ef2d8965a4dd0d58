import { join } from "node:path";
import { createLocalization } from "@lending/app/i18n/localization.ts";
import { toManilaDay } from "@lending/core/day.ts";
import { expect, type Page } from "@playwright/test";
import type { Customer } from "../../support/customers.ts";
import type { World } from "../../support/world.ts";
import type { AppDriver } from "./app-driver.ts";
import { test } from "./fixtures.ts";
import { findLayoutDefects } from "./layout-defects.ts";

const VARIANTS = [
  { title: "light English", language: "en", colorScheme: "light", fontScale: 1 },
  { title: "dark Filipino at 200%", language: "fil", colorScheme: "dark", fontScale: 2 },
] as const;

const MAX_SCREENSHOT_HEIGHT = 6000;

type Variant = (typeof VARIANTS)[number];
export type Tour = Awaited<ReturnType<typeof createTour>>;

/** Declares a visit to many screens, which runs once in each variant. */
export function defineTour(title: string, visitScreens: (tour: Tour) => Promise<void>) {
  for (const variant of VARIANTS) {
    test(`${title}, in ${variant.title}`, async ({ app, page, world }) => {
      test.slow();
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await visitScreens(await createTour(app, page, world, variant));
    });
  }
}

async function createTour(app: AppDriver, page: Page, world: World, { language, fontScale }: Variant) {
  const { i18n, formatters } = await createLocalization(
    () => language,
    () => toManilaDay(world.server.clock.now()),
  );

  /** `app.openAs` in the variant's language and text size. */
  async function openAs(customer: Customer, settings: Parameters<AppDriver["open"]>[0] = {}) {
    await customer.api.patch("/me", { language });
    await app.openAs(customer, { language, fontScale, ...settings });
  }

  /** Checks accessibility and layout. Wait for the state to be on screen first. */
  async function checkScreen(name: string) {
    await test.step(name, async () => {
      const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
      if (outputDirectory) await saveScreenshots(page, join(outputDirectory, `${name}.${language}`));
      expect.soft(await page.evaluate(findLayoutDefects), `layout defects of ${name}`).toEqual([]);
      await app.expectAccessible();
    });
  }

  return { app, page, world, language, fontScale, t: i18n.t, format: formatters, openAs, checkScreen };
}

/** Saves the viewport, then the whole scrolled content. */
async function saveScreenshots(page: Page, pathPrefix: string) {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const viewport = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const height = Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await page.screenshot({ path: `${pathPrefix}.full.png` });
  await page.setViewportSize(viewport);
}

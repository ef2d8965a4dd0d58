import { expect, test } from "@playwright/test";
import { findLayoutDefects } from "./support/layout-defects.ts";

async function findDefectsIn(page, style, text) {
  await page.setContent(`<div style="font: 32px/48px sans-serif; ${style}">${text}</div>`);
  return page.evaluate(findLayoutDefects);
}

test("text past the right edge is a defect", async ({ page }) => {
  expect(await findDefectsIn(page, "margin-left: 300px", "Magbayad")).toEqual(["clipped text: Magbayad"]);
});

test("text cut off by a fixed height is a defect", async ({ page }) => {
  const defects = await findDefectsIn(page, "width: 100px; height: 48px; overflow: hidden", "Due today");
  expect(defects).toEqual(["clipped text: Due today"]);
});

test("an amount broken across lines is a defect", async ({ page }) => {
  const defects = await findDefectsIn(page, "width: 100px; overflow-wrap: break-word", "₱250,000.00");
  expect(defects).toEqual(["amount broken across lines: ₱250,000.00"]);
});

test("text that can be scrolled to is not a defect", async ({ page }) => {
  expect(await findDefectsIn(page, "width: 120px; height: 48px; overflow: hidden auto", "Due today")).toEqual(
    [],
  );
});

// With SCREENSHOT_DIRECTORY set, as by `npm run screenshots`, this also saves the README's images.
import { join } from "node:path";
import { expect, type Page } from "@playwright/test";
import { findDiscrepancies } from "../support/audit.ts";
import { createStore } from "../support/stores.ts";
import { DESK_VIEWPORT, getDeskRow } from "./support/desk.ts";
import { test } from "./support/fixtures.ts";
import { completeKyc, FULL_NAME } from "./support/kyc.ts";
import { getPlan } from "./support/loans.ts";
import { getPaymentPageButton } from "./support/payment-page.ts";
import { signInThroughScreens } from "./support/sign-in.ts";

test.use({ deviceScaleFactor: 2 });

async function saveScreenshot(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await page.screenshot({ path: join(outputDirectory, `tour-${name}.png`) });
}

function pressDeskButton(desk: Page, panelTitle: string, name: string) {
  return getDeskRow(desk, panelTitle, FULL_NAME).getByRole("button", { name, exact: true }).click();
}

test("the README's tour takes a new number to a paid-off loan", async ({ app, page, world, context }) => {
  test.slow();
  const store = await createStore(world);
  const desk = await context.newPage();
  await desk.setViewportSize(DESK_VIEWPORT);
  await desk.goto(`${world.url}/dev`);

  await test.step("sign up", async () => {
    await app.open();
    await signInThroughScreens(app, world, "09171234567");
    await completeKyc(app, page);
    await app.tapButton("Done");
    await pressDeskButton(desk, "Operator", "Verify");
  });

  await test.step("apply", async () => {
    await app.tapCard("Product loan");
    await app.fillField("Item price", "12,000");
    await saveScreenshot(page, "plans");
    await getPlan(page, 6, "1%").click();
    await app.tapButton("Continue");
    await page.getByRole("searchbox").fill("paranaque appliance");
    await app.tapCard(store.name);
    await app.tapButton("Submit application");
    await pressDeskButton(desk, "Operator", "Approve");
    await expect(app.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/)).toBeVisible();
    await saveScreenshot(page, "code");
  });

  await test.step("buy", async () => {
    await pressDeskButton(desk, "Till", "Confirm");
    await app.tapButton("View loan");
    await expect(app.getText("0 of 6 paid")).toBeVisible();
  });

  await test.step("miss a due date", async () => {
    await pressDeskButton(desk, "Calendar", "Jump");
    await expect(app.getText("Overdue")).toBeVisible();
  });

  await test.step("pay", async () => {
    await app.tapButton("Pay ₱2,226.00");
    await expect(app.getText("Covers the ₱106.00 penalty first")).toBeVisible();
    await app.tapButton("Pay ₱2,226.00");
    await getPaymentPageButton(page, "Fail the payment").click();
    await app.tapButton("Try again");
    await app.tapButton("Pay ₱2,226.00");
    await getPaymentPageButton(page, "Pay successfully").click();
    await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible();
    await app.tapButton("Done");
    await expect(app.getText("1 of 6 paid")).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await saveScreenshot(page, "loan");
  });

  await test.step("pay off", async () => {
    await app.tapButton("Pay off today");
    await expect(app.getText("What this covers")).toBeVisible();
    await saveScreenshot(page, "repay");
    await app.tapButton("Pay ₱10,082.88");
    await getPaymentPageButton(page, "Pay successfully").click();
    await app.tapButton("Done");
    await expect(app.getText("Paying early saved you ₱517.12")).toBeVisible();
  });

  expect(await findDiscrepancies(world)).toEqual([]);
});

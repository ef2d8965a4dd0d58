import { HOUR_MS } from "@lending/core/day.ts";
import { expect } from "@playwright/test";
import { type Approval, createApprovedApplication } from "../support/applications.ts";
import { createApplicant } from "../support/loans.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { getPurchaseCode } from "./support/loans.ts";

async function openApprovedApplication(app: AppDriver, world: World, approval?: Approval) {
  const { customer, store, request } = await createApplicant(world);
  const application = await createApprovedApplication(world, customer, request, approval);
  await app.openAs(customer);
  await app.tapCard("Product loan");
  await expect(getPurchaseCode(app, application)).toBeVisible();
  return { customer, store, application };
}

test("a live code shows after a cold start with no signal", async ({ app, world }) => {
  const { application } = await openApprovedApplication(app, world);
  await app.waitUntilCached("purchaseCode");

  await app.blockApi();
  await app.open({ offline: true });
  await app.tapCard("Product loan");

  await expect(getPurchaseCode(app, application)).toBeVisible();
  await expect(app.getText("Offline · last updated")).toBeVisible();
});

test("a live code is kept in the secure store and not in plain storage", async ({ app, world }) => {
  const { application } = await openApprovedApplication(app, world);
  await app.waitUntilCached("purchaseCode");

  const { plain, secure } = await app.readStorage();

  expect(secure).toContain(application.purchaseCode);
  expect(plain).not.toContain(application.purchaseCode);
});

test("a code expires on time with no signal", async ({ app, page, world }) => {
  const { application } = await openApprovedApplication(app, world);
  await app.blockApi();
  await app.setPhoneSettings({ offline: true });

  await page.clock.setSystemTime(Date.now() + 24 * HOUR_MS);

  await expect(app.getText("Your code has expired")).toBeVisible();
  await expect(getPurchaseCode(app, application)).toBeHidden();
});

test("Copy puts the code on the clipboard", async ({ app, page, world }) => {
  const { application } = await openApprovedApplication(app, world);

  await app.tapButton("Copy code");

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(application.purchaseCode);
});

test("an approval at another rate shows the old and new monthly amounts beside the code", async ({
  app,
  world,
}) => {
  await openApprovedApplication(app, world, { monthlyRate: "0.02" });

  await expect(app.getText("now ₱2,240.00 at 2%. It was ₱2,120.00 at 1%.")).toBeInViewport();
});

test("cancelling ends the application and hides its code", async ({ app, world }) => {
  const { customer, application } = await openApprovedApplication(app, world);

  await app.tapButton("Cancel application");
  await app.tapButton("Yes, cancel it");

  await expect(app.getText("Application cancelled")).toBeInViewport();
  await expect(getPurchaseCode(app, application)).toBeHidden();
  expect(await customer.api.get(`/applications/${application.id}`)).toMatchObject({ status: "cancelled" });
});

test("Apply again fills the form from the expired application", async ({ app, page, world }) => {
  await openApprovedApplication(app, world);
  await world.advanceClock(24 * HOUR_MS);

  await app.tapButton("Apply again");

  await expect(page.getByRole("textbox", { name: "Item price" })).toHaveValue("12,000.00");
});

test("applying twice leads to the open application", async ({ app, world }) => {
  const { application } = await openApprovedApplication(app, world);
  await app.tapButton("Back");
  await app.openTab("Products");
  await app.getText("From 0% monthly interest").click();

  await app.tapButton("Apply now");
  await app.tapButton("View application");

  await expect(getPurchaseCode(app, application)).toBeVisible();
});

test("a rejection's note stays reachable from Products", async ({ app, world }) => {
  const { customer, request } = await createApplicant(world);
  const application = await customer.api.post("/applications", request);
  await world.runSql("select ops.reject_application($1, 'Try a smaller amount.')", [application.id]);
  await app.openAs(customer);

  await app.openTab("Products");
  await app.tapCard("Your applications");
  await app.getText("Not approved").click();

  await expect(app.getText("Try a smaller amount.")).toBeVisible();
});

test("the cashier's confirmation reaches the code's screen and Home when the socket is blocked", async ({
  app,
  page,
  world,
}) => {
  await page.routeWebSocket("**/live", (socket) => socket.close());
  const { store, application } = await openApprovedApplication(app, world);

  await store.api.post("/pos/confirmations", { code: application.purchaseCode, amount: application.amount });

  await expect(app.getText("Your loan has started.")).toBeVisible({ timeout: 30_000 });
  await app.tapButton("Back");
  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
});

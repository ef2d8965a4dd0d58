import { fromPesos } from "@lending/core/money.ts";
import { expect, type Locator, type Page } from "@playwright/test";
import { createLineHolder } from "../support/credit-line.ts";
import { type Customer, signIn } from "../support/customers.ts";
import { overfundDeposit, requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { startRaffle, visitDaily } from "../support/raffle.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";

async function openActivity(app: AppDriver, customer: Customer) {
  await app.openAs(customer);
  await app.openTab("Activity");
}

function getRows(page: Page) {
  return page.getByRole("button", { name: /^(Payment|Purchase|Cashback|Raffle entry)/ });
}

function scrollUntilVisible(page: Page, target: Locator, stepPixels: number) {
  return scrollUntil(page, () => target.isVisible(), stepPixels);
}

async function scrollUntil(page: Page, isDone: () => boolean | Promise<boolean>, stepPixels: number) {
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, stepPixels);
        return isDone();
      },
      { intervals: [100] },
    )
    .toBe(true);
}

/** Scrolls Activity to a page that the server fails. Returns the Retry button at the end of the list. */
async function failSecondPage(app: AppDriver, page: Page, world: World) {
  await startRaffle(world);
  const customer = await signIn(world);
  await visitDaily(world, customer, 35);
  await openActivity(app, customer);
  await getRows(page).first().hover();
  await app.failApi("/activity");
  const retryButton = page.getByRole("alert").getByRole("button", { name: "Retry" });
  await scrollUntilVisible(page, retryButton, 2000);
  return retryButton;
}

test("rows are grouped by Manila's day, newest first", async ({ app, page, world }) => {
  const { customer, makePurchase, payLine } = await createLineHolder(world);
  await makePurchase(fromPesos(1000));
  await world.setClock("2027-01-19 23:59");
  await payLine(fromPesos(100));
  await world.setClock("2027-01-20 00:01");
  await payLine(fromPesos(200));

  await openActivity(app, customer);

  await expect(page.getByRole("heading")).toHaveText(["Activity", "Today", "Yesterday", "Jan 15"]);
});

test("the filter shows one kind, until Show all", async ({ app, page, world }) => {
  const { customer, makePurchase, payLine } = await createLineHolder(world);
  await makePurchase(fromPesos(1000));
  await payLine(fromPesos(100));
  await openActivity(app, customer);

  await app.tapButton("Filter by kind");
  await app.chooseOption("Cashback");
  await expect(getRows(page)).toHaveText([/^Cashback.*\+₱10\.00$/]);

  await app.tapButton("Show all");
  await expect(getRows(page)).toHaveCount(3);
});

test("scrolling reads page after page, and renders only the rows nearby", async ({ app, page, world }) => {
  await startRaffle(world);
  const customer = await signIn(world);
  await visitDaily(world, customer, 70);
  await openActivity(app, customer);
  await getRows(page).first().hover();

  await scrollUntilVisible(page, page.getByRole("heading", { name: "Jan 15" }), 2000);

  expect(await getRows(page).count()).toBeLessThan(35);
});

test("each kind of row opens its detail", async ({ app, world }) => {
  const { customer, store, makePurchase, refundPurchase } = await createLineHolder(world);
  await createBorrower(world, { customer, store });
  await refundPurchase(await makePurchase(fromPesos(1000)), fromPesos(400));
  await overfundDeposit(world, customer);
  await requestPayout(customer);
  await startRaffle(world);
  await customer.api.post("/raffle/visits");
  await openActivity(app, customer);
  const expectedDetails = {
    "Raffle entry": "Permit no.",
    Payout: "Payout requested",
    Funding: "Reference number",
    Refund: "Use credit",
    Cashback: /^Purchase$/,
    Purchase: /^Purchase$/,
    "Loan started": "Pay off today",
  };

  for (const [rowTitle, expectedText] of Object.entries(expectedDetails)) {
    await app.tapCard(rowTitle);
    await expect(app.getText(expectedText).first()).toBeVisible();
    await app.tapButton("Back");
  }
});

test("a long list shows a new row once it is scrolled back to the top", async ({ app, page, world }) => {
  await startRaffle(world);
  const { customer, makePurchase } = await createLineHolder(world);
  await visitDaily(world, customer, 70);
  await openActivity(app, customer);
  await getRows(page).first().hover();
  await scrollUntilVisible(page, page.getByRole("heading", { name: "Jan 15" }), 2000);

  await makePurchase(fromPesos(1000));

  await scrollUntilVisible(page, app.getCard("Purchase"), -2000);
});

test("a list shows a new row though its third page arrived after a return to the top", async ({
  app,
  page,
  world,
}) => {
  await startRaffle(world);
  const { customer, makePurchase } = await createLineHolder(world);
  await visitDaily(world, customer, 70);
  await openActivity(app, customer);
  const firstPage = await customer.api.get("/activity");
  const secondPage = await customer.api.get(`/activity?cursor=${firstPage.nextCursor}`);
  const thirdPageUrl = new RegExp(secondPage.nextCursor);
  const thirdPageRelease = Promise.withResolvers<void>();
  let isThirdPageRequested = false;
  await page.route(thirdPageUrl, async (route) => {
    isThirdPageRequested = true;
    await thirdPageRelease.promise;
    await route.fallback();
  });
  await getRows(page).first().hover();
  await scrollUntil(page, () => isThirdPageRequested, 2000);
  await scrollUntilVisible(page, page.getByRole("heading", { name: "Today" }), -2000);
  await page.mouse.wheel(0, -10_000);
  await expect(page.getByRole("heading", { name: "Today" })).toBeInViewport();
  const thirdPageResponse = page.waitForResponse(thirdPageUrl);
  thirdPageRelease.resolve();
  await thirdPageResponse;

  await makePurchase(fromPesos(1000));

  await expect(app.getCard("Purchase")).toBeVisible();
});

test("a row of a type that only a newer server knows is skipped", async ({ app, page, world }) => {
  const { customer, makePurchase } = await createLineHolder(world);
  await makePurchase(fromPesos(1000));
  await app.prependUnknownItem("/activity");

  await openActivity(app, customer);

  await expect(getRows(page)).toHaveCount(2);
  await app.restoreApi();
});

test("a page that fails to load offers Retry at the end of the list", async ({ app, page, world }) => {
  const retryButton = await failSecondPage(app, page, world);
  await app.restoreApi();

  await retryButton.click();

  await scrollUntilVisible(page, page.getByRole("heading", { name: "Jan 15" }), 2000);
});

test("a page that fails to load does not offer to refetch the earlier pages", async ({
  app,
  page,
  world,
}) => {
  await failSecondPage(app, page, world);

  await expect(page.getByRole("button", { name: "Retry" })).toHaveCount(1);
});

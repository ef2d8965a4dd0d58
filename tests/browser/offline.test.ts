import { DAY_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { openDeposit } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { test } from "./support/fixtures.ts";
import { signInThroughScreens, signOut } from "./support/sign-in.ts";

const OFFLINE_STRIP = /^Offline · last updated 10:0\d\sAM$/;

/** Visits Home alone, as a customer with a loan of ₱12,720.00. */
async function cacheBorrower(app, world) {
  const borrower = await createBorrower(world);
  await app.openAs(borrower.customer);
  await app.waitUntilCached("GET /loans/:id");
  return borrower;
}

test("every cold start without the server shows the cached Home", async ({ app, world }) => {
  await cacheBorrower(app, world);
  await app.blockApi();

  for (let restartCount = 0; restartCount < 3; restartCount++) {
    await app.open();
    await expect(app.getText(OFFLINE_STRIP)).toBeVisible();
    await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
  }
});

test("the cache is still shown a year later, with its date", async ({ app, page, world }) => {
  await cacheBorrower(app, world);
  await app.blockApi();
  await page.goto("about:blank");
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);

  await app.open();

  await expect(app.getText(/^Offline · last updated Jan\s15, 2027, 10:0\d\sAM$/)).toBeVisible();
  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
});

test("screens that the customer never opened are available offline", async ({ app, page, world }) => {
  const { customer, store } = await createBorrower(world);
  const { makePurchase } = await createLineHolder(world, { customer, store });
  await makePurchase(fromPesos(3000));
  await openDeposit(world, customer);
  await app.openAs(customer);
  for (const path of [
    "/loans/:id",
    "/credit-line",
    "/credit-line/transactions",
    "/deposits/:id",
    "/dues",
    "/activity",
  ])
    await app.waitUntilCached(`"GET ${path}"`);
  await app.blockApi();
  await app.open();

  const amountsByCard = {
    "Product loan": "₱12,720.00",
    "Credit line": "₱3,000.00",
    "Time deposit": "₱10,400.00",
    "Coming up": "₱4,240.00",
  };
  for (const [title, amount] of Object.entries(amountsByCard)) {
    await app.tapCard(title);
    await expect(page.getByRole("button", { name: "Back", exact: true })).toBeVisible();
    await expect(app.getText(amount).first()).toBeVisible();
    await expect(app.getText(OFFLINE_STRIP)).toBeVisible();
    await app.tapButton("Back");
  }
  await app.openTab("Activity");
  await expect(app.getText("₱3,000.00")).toBeVisible();
});

test("a purchase code that was never opened shows offline, from the secure store", async ({ app, world }) => {
  const customer = await createVerifiedCustomer(world);
  const { purchaseCode } = await createApprovedApplication(world, customer, MOTO_LOAN_REQUEST);
  await app.openAs(customer);
  await app.waitUntilCached("GET /applications/:id");
  await app.blockApi();
  await app.open();

  await app.tapCard("Motorcycle loan");

  await expect(app.getText(`${purchaseCode.slice(0, 4)} ${purchaseCode.slice(4)}`)).toBeVisible();
  expect((await app.readStorage()).plain).not.toContain(purchaseCode);
});

test("a failed refetch keeps the cache for the next start", async ({ app, world }) => {
  await cacheBorrower(app, world);
  await app.failApi("/home");
  await app.open();
  await expect(app.getText("Couldn't refresh · last updated")).toBeVisible();
  await app.waitUntilCached('"errorUpdateCount":1');

  await app.open({ offline: true });

  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
});

test("reconnecting catches up by itself", async ({ app, world }) => {
  const { payLoan } = await cacheBorrower(app, world);
  await app.blockApi();
  await payLoan(fromPesos(2120));
  await app.open();
  await expect(app.getText(OFFLINE_STRIP)).toBeVisible();

  await app.restoreApi();

  await expect(app.getCard("Product loan")).toContainText("₱10,600.00");
  await expect(app.getText(OFFLINE_STRIP)).toBeHidden();
});

test("a server error gives a toast and a retry", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  await app.failApi("/home");
  await app.openAs(customer);
  await expect(app.getAlert("Our server had a problem")).toBeInViewport();
  await app.restoreApi();

  await app.tapButton("Retry");

  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
});

test("nothing of one customer remains for the next", async ({ app, page, world }) => {
  const { customer, loan } = await cacheBorrower(app, world);
  const nextCustomer = await createVerifiedCustomer(world);
  await signOut(app, page);
  // With no response of its own, Home could show only what is left in the cache.
  await app.failApi("/home");

  await signInThroughScreens(app, world, nextCustomer.phone);

  await expect(app.getText("We couldn't load this")).toBeVisible();
  await app.waitUntilCached(nextCustomer.phone);
  const { plain, secure } = await app.readStorage();
  for (const value of [customer.id, customer.phone, customer.refreshToken, loan.id])
    expect(plain + secure).not.toContain(value);
});

import { expect } from "@playwright/test";
import {
  blockByLocation,
  createVerifiedCustomer,
  type Customer,
  PROFILE,
  signIn,
} from "../support/customers.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { fillAddress } from "./support/kyc.ts";

async function openAccount(app: AppDriver, customer: Customer, settings = {}) {
  await app.openAs(customer, settings);
  await app.openTab("Account");
}

async function openProfile(app: AppDriver, customer: Customer) {
  await openAccount(app, customer);
  await app.tapCard(PROFILE.fullName);
}

test("the language applies at once and is stored with the user", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await openAccount(app, customer);

  await app.tapCard("Language");
  await app.chooseOption("Filipino");

  await expect(page.getByRole("tab", { name: "Aktibidad" })).toBeVisible();
  await expect.poll(() => customer.api.get("/me")).toMatchObject({ language: "fil" });
});

test("the address can be updated", async ({ app, page, world }) => {
  await openProfile(app, await createVerifiedCustomer(world));

  await app.tapButton("Change: Home address");
  await fillAddress(app, page);
  await app.tapButton("Save changes");

  await expect(app.getText(/^Baclaran, .*Parañaque/)).toBeVisible();
});

test("choosing another region clears the city and the barangay", async ({ app, page, world }) => {
  await openProfile(app, await createVerifiedCustomer(world));
  await app.tapButton("Change: Home address");

  await app.tapCard("Region:");
  await app.tapButton(/Ilocos/);
  await app.tapButton("Close");

  await expect(page.getByRole("button", { name: /^(City or town|Barangay): Choose$/ })).toHaveCount(2);
});

test("the income can be updated", async ({ app, world }) => {
  await openProfile(app, await createVerifiedCustomer(world));

  await app.tapButton("Change: Work and income");
  await app.fillField("Monthly income", "42,500");
  await app.tapButton("Save changes");

  await expect(app.getText("₱42,500.00 a month")).toBeVisible();
});

test("leaving an edited profile asks before it discards the changes", async ({ app, world }) => {
  await openProfile(app, await createVerifiedCustomer(world));
  await app.tapButton("Change: Work and income");
  await app.fillField("Monthly income", "42,500");

  await app.tapButton("Back");
  await app.tapButton("Discard changes");

  await expect(app.getText("₱35,000.00 a month")).toBeVisible();
});

test("the legal disclosure names the lender and the bank once each", async ({ app, page, world }) => {
  const customer = await signIn(world);
  const offers = await customer.api.get("/offers");
  await openAccount(app, customer);

  await app.tapButton("Legal disclosure");

  await expect(page.getByText(offers.credit.issuer.name, { exact: true })).toHaveCount(1);
  await expect(page.getByText(offers.deposit.issuer.name, { exact: true })).toHaveCount(1);
});

test("signing out other phones ends their sign-ins and keeps this one", async ({ app, world }) => {
  const lostPhone = await signIn(world);
  const customer = await signIn(world, lostPhone.phone);
  await openAccount(app, customer);
  await app.tapButton("Sign out other phones");
  await expect(app.getText("Lost or lent a phone?")).toBeVisible();

  await app.tapButton("Sign out other phones");

  await expect(app.getText("Only this phone is signed in")).toBeVisible();
  expect((await lostPhone.api.send("GET", "/me")).status).toBe(401);
  expect((await customer.api.send("GET", "/me")).status).toBe(200);
});

test("checking the location again from abroad keeps the block", async ({ app, world }) => {
  const customer = await createVerifiedCustomer(world);
  await blockByLocation(world, customer);
  await openAccount(app, customer, { abroad: true });

  await app.tapButton("Check my location again");

  await expect(app.getText("You still seem to be abroad")).toBeVisible();
});

test("a blocked customer who is back in the Philippines checks again and reaches the form", async ({
  app,
  page,
  world,
}) => {
  const customer = await createVerifiedCustomer(world);
  await blockByLocation(world, customer);
  await app.openAs(customer);
  await app.tapCard("Motorcycle loan");
  await expect(app.getText("Available only in the Philippines")).toBeVisible();

  await app.tapButton("Check my location again");
  await app.tapButton("Continue");

  await expect(page.getByRole("textbox", { name: "Down payment" })).toBeVisible();
});

import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { submitDepositForm } from "../support/deposits.ts";
import { test } from "../support/fixtures.ts";

test("acceptance check 8: a time deposit of ₱4,999 is blocked", async ({ app, page, world }) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Time deposit");

  await submitDepositForm(app, page, "4,999");

  await expect(app.getAlert("A time deposit starts at ₱5,000")).toBeInViewport();
  await expect(app.getText("Review your deposit")).toBeHidden();
});

test("acceptance check 8: ₱10,000 at 5% for 12 months shows ₱400 of net interest", async ({
  app,
  page,
  world,
}) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Time deposit");

  await submitDepositForm(app, page, "10,000");

  await expect(app.getText("5% a year for 365 days")).toBeVisible();
  await expect(app.getCard("Net interest")).toContainText("+₱400.00");
});

import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { createBorrower } from "../../support/loans.ts";
import { test } from "../support/fixtures.ts";

test("acceptance check 2: a new verified user sees only the four offers, with no balances", async ({
  app,
  page,
  world,
}) => {
  await app.openAs(await createVerifiedCustomer(world));

  await expect(page.getByRole("button").filter({ hasText: /./ })).toHaveText([
    /^Product loan/,
    /^Credit line/,
    /^Motorcycle loan/,
    /^Time deposit/,
  ]);
  await expect(page.getByRole("heading")).toHaveText(["Home", "Get started"]);
  // A balance has centavos, and an offer's limit has none.
  await expect(app.getText(/₱[\d,]+\.\d\d/)).toHaveCount(0);
});

test("acceptance check 11: in airplane mode, Home shows cached balances with a timestamp, and Pay is disabled", async ({
  app,
  page,
  context,
  world,
}) => {
  const { customer } = await createBorrower(world);
  const payButton = page.getByRole("button", { name: "Pay", exact: true });
  await app.openAs(customer);
  await expect(payButton).toBeEnabled();

  await context.setOffline(true);

  await expect(app.getText(/^Offline · last updated 10:0\d\sAM$/)).toBeVisible();
  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
  await expect(payButton).toBeDisabled();
  await expect(app.getText("You're offline. Reconnect to continue.")).toBeVisible();
});

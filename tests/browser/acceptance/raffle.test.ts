import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { countEntries, startRaffle } from "../../support/raffle.ts";
import { test } from "../support/fixtures.ts";
import { signInThroughScreens, signOut } from "../support/sign-in.ts";

test("acceptance check 12: signing in twice in one day records exactly one login entry", async ({
  app,
  page,
  world,
}) => {
  const customer = await createVerifiedCustomer(world);
  await startRaffle(world);
  await app.open();

  await signInThroughScreens(app, world, customer.phone);
  await signOut(app, page);
  await signInThroughScreens(app, world, customer.phone);

  await app.tapCard("Raffle");
  await expect(page.getByRole("heading", { name: "1 entry" })).toBeVisible();
  expect(await countEntries(customer)).toEqual({ login: 1, repayment: 0, new_product: 0 });
});

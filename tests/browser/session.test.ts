import { expect } from "@playwright/test";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { test } from "./support/fixtures.ts";
import { signInThroughScreens, signOut } from "./support/sign-in.ts";

test("a restart keeps the customer signed in, with no network", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.open();
  await signInThroughScreens(app, world, customer.phone);

  await app.open({ offline: true });

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("an expired access token is replaced without signing the customer out", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer, { offline: true });
  await world.setClock("2027-01-20");

  await app.open();

  await expect.poll(async () => (await app.readStorage()).secure).not.toContain(customer.refreshToken);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("signing out ends the session on the server", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer);

  await signOut(app, page);

  await expect.poll(async () => (await customer.api.send("GET", "/me")).status).toBe(401);
});

test("signing out offline leaves nothing of the customer on the phone", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.open();
  await signInThroughScreens(app, world, customer.phone);
  await app.waitUntilCached(customer.phone);
  await app.setPhoneSettings({ offline: true });

  await signOut(app, page);

  await expect
    .poll(app.readStorage)
    .toEqual({ plain: expect.stringMatching(/^preferences=.*$/), secure: "" });
});

test("a phone that was signed out from another says so", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

  const otherPhone = await signIn(world, customer.phone);
  await otherPhone.api.post("/auth/sign-out-others");

  await expect(app.getText("You've been signed out. Sign in again to continue.")).toBeVisible();
});

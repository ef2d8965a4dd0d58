import { expect } from "@playwright/test";
import { blockByLocation, createVerifiedCustomer, signIn } from "../support/customers.ts";
import { createApplicant } from "../support/loans.ts";
import { createStore } from "../support/stores.ts";
import { test } from "./support/fixtures.ts";
import { getPlan, openMotorcycleLoanReview, openProductLoanReview } from "./support/loans.ts";

test("a product loan is submitted in 5 taps from Home", async ({ app, page, world }) => {
  const { customer, store, request } = await createApplicant(world);
  await app.openAs(customer);

  await app.tapCard("Product loan");
  await expect(page.getByRole("textbox", { name: "Item price" })).toBeFocused();
  await page.keyboard.type("12000");
  await getPlan(page, 6, "1%").click();
  await app.tapButton("Continue");
  await app.tapCard(store.name);
  await app.tapButton("Submit application");

  await expect(app.getText("Application sent")).toBeVisible();
  const { items } = await customer.api.get("/applications");
  expect(await customer.api.get(`/applications/${items[0].id}`)).toMatchObject({
    ...request,
    status: "submitted",
  });
});

test("a plan that the price rules out says why, until a down payment brings it within the limit", async ({
  app,
  page,
  world,
}) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Product loan");
  await app.fillField("Item price", "80,000");
  await expect(getPlan(page, 12, "0%")).toContainText("₱20,000.00 over the ₱60,000 limit");

  await app.fillField("Down payment (optional)", "20,000");

  await expect(getPlan(page, 12, "0%")).toContainText("₱5,000.00");
});

test("a draft keeps its price, plan and store across a restart", async ({ app, page, world }) => {
  const { customer, store } = await createApplicant(world);
  await app.openAs(customer);
  await openProductLoanReview(app, page);
  await expect.poll(async () => (await app.readStorage()).plain).toContain(store.id);

  await app.open();
  await app.openTab("Products");
  await app.getText("Draft").click();
  await app.tapButton("Continue your application");

  await expect(page.getByRole("textbox", { name: "Item price" })).toHaveValue("12,000");
  await expect(getPlan(page, 6, "1%")).toBeChecked();
  await app.tapButton("Continue");
  await expect(app.getText("Check before you apply")).toBeVisible();
  await expect(app.getText(store.name)).toBeVisible();
});

test("submitting discards the draft", async ({ app, page, world }) => {
  const { customer } = await createApplicant(world);
  await app.openAs(customer);
  await openProductLoanReview(app, page);
  await app.tapButton("Submit application");
  await expect(app.getText("Application sent")).toBeVisible();

  await app.tapButton("Back");
  await app.openTab("Products");

  await expect(app.getText("Your records")).toBeVisible();
  await expect(app.getText("Draft")).toBeHidden();
});

test("the store can be searched for and changed from the review", async ({ app, page, world }) => {
  const { customer, store } = await createApplicant(world);
  const otherStore = await createStore(world, { name: "Kunwari Gadgets", city: "Las Piñas" });
  await app.openAs(customer);
  await openProductLoanReview(app, page);

  await app.tapButton("Change the store");
  await page.getByRole("searchbox").fill("pinas gadget");
  await expect(app.getCard(store.name)).toBeHidden();
  await app.tapCard(otherStore.name);
  await app.tapButton("Submit application");

  await expect(app.getText("Application sent")).toBeVisible();
  expect((await customer.api.get("/applications")).items).toMatchObject([{ storeId: otherStore.id }]);
});

test("a rate that changed during the review is shown, and needs a second confirmation", async ({
  app,
  world,
}) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer);
  await openMotorcycleLoanReview(app);
  await expect(app.getText("Check before you apply")).toBeVisible();
  await world.runSql("update ops.settings set moto_monthly_rate = 0.02");

  await app.getText("Complaints").first().scrollIntoViewIfNeeded();
  await app.tapButton("Submit application");
  await expect(app.getText("now ₱3,530.96 at 2%. It was ₱3,253.72 at 1.5%.")).toBeInViewport();
  expect((await customer.api.get("/applications")).items).toEqual([]);

  await app.tapButton("Submit application");
  await expect(app.getText("Application sent")).toBeVisible();
  await expect(app.getText("₱3,530.96")).toBeVisible();
});

test("a customer with no profile is led from the form to verification", async ({ app, page, world }) => {
  await app.openAs(await signIn(world));
  await app.tapCard("Product loan");
  await expect(app.getText("First, tell us who you are")).toBeVisible();

  await app.tapButton("Verify my identity");

  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});

test("a location block that began during the review is explained on submitting", async ({
  app,
  page,
  world,
}) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer);
  await openMotorcycleLoanReview(app);
  await blockByLocation(world, customer);

  await app.tapButton("Submit application");

  await expect(page.getByRole("heading", { name: "Available only in the Philippines" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Check my location again" })).toBeVisible();
});

test("a motorcycle loan can have a term between the common ones", async ({ app, world }) => {
  await app.openAs(await createVerifiedCustomer(world));
  await openMotorcycleLoanReview(app);
  await app.tapButton("Change the price or plan");

  await app.tapButton("One month less");
  await app.tapButton("Continue");
  await app.tapButton("Submit application");

  await expect(app.getText("Application sent")).toBeVisible();
  await expect(app.getText("For 35 months")).toBeVisible();
});

test("a motorcycle loan's term stops at 12 and at 36 months", async ({ app, page, world }) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Motorcycle loan");

  await app.chooseOption("12");
  await expect(page.getByRole("button", { name: "One month less" })).toBeDisabled();
  await app.chooseOption("36");
  await expect(page.getByRole("button", { name: "One month more" })).toBeDisabled();
});

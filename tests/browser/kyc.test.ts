import { expect } from "@playwright/test";
import { signIn } from "../support/customers.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { completeKyc, fillKycForms, fillPersonalDetails, FULL_NAME, takePhoto } from "./support/kyc.ts";
import { signInThroughScreens } from "./support/sign-in.ts";

async function openProfileSetup(app: AppDriver, world: World, settings = {}) {
  const customer = await signIn(world);
  await app.openAs(customer, settings);
  await app.tapButton("Verify my identity");
  return customer;
}

test("a new number goes through KYC and turns verified with no refresh", async ({ app, page, world }) => {
  await app.open();
  await signInThroughScreens(app, world, "+639171234567");
  await completeKyc(app, page);

  await world.runSql("select ops.verify_kyc(user_id) from ops.kyc_queue");

  await expect(page.getByRole("heading", { name: "You're verified" })).toBeVisible();
});

test("every answer reaches the server as it was typed", async ({ app, page, world }) => {
  const customer = await openProfileSetup(app, world);

  await completeKyc(app, page);

  expect(await customer.api.get("/me")).toMatchObject({
    kycStatus: "pending",
    fullName: FULL_NAME,
    birthDate: "1990-05-20",
    address: { province: "Metro Manila", barangay: "Baclaran", street: "7 Ilang-Ilang Street" },
    employment: "business_owner",
    monthlyIncome: 3_500_000,
    idType: "passport",
  });
});

test("someone who turns 18 tomorrow cannot continue", async ({ app, world }) => {
  await openProfileSetup(app, world);
  await app.tapButton("Start");
  await fillPersonalDetails(app, { month: "1", day: "16", year: "2009" });

  await app.tapButton("Continue");

  await expect(app.getAlert("You must be 18 or older")).toBeVisible();
});

test("after a restart, setup continues at the first incomplete step", async ({ app, page, world }) => {
  await openProfileSetup(app, world);
  await app.tapButton("Start");
  await fillPersonalDetails(app);

  await app.open();
  await app.tapButton("Verify my identity");
  await app.tapButton("Continue where I left off");

  await expect(page.getByRole("heading", { name: "Home address" })).toBeVisible();
});

test("a denied camera is explained, and works once it is allowed in the settings", async ({
  app,
  page,
  world,
}) => {
  await openProfileSetup(app, world, { cameraDenied: true });
  await fillKycForms(app, page);
  await expect(app.getText("The camera is turned off for this app")).toBeVisible();

  await app.tapButton("Open settings");

  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("photos taken without a signal are sent when it returns", async ({ app, page, world }) => {
  await openProfileSetup(app, world);
  await fillKycForms(app, page);
  await app.setPhoneSettings({ offline: true });
  await takePhoto(app);
  await takePhoto(app);
  await expect(app.getText("Waiting for a signal")).toHaveCount(2);

  await app.setPhoneSettings({ offline: false });
  await app.tapButton("Submit for review");

  await expect(app.getText("We have your details")).toBeVisible();
});

test("an upload that is cut off is retried unasked", async ({ app, page, world }) => {
  await openProfileSetup(app, world);
  await fillKycForms(app, page);
  await page.route(`${world.url}/kyc/photos/id`, (route) => route.abort(), { times: 1 });

  await takePhoto(app);
  await takePhoto(app);

  await expect(app.getText(/^Sent$/)).toHaveCount(2);
});

import { expect } from "@playwright/test";
import { PROFILE, signIn, submitKyc } from "../support/customers.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { takePhoto } from "./support/kyc.ts";

const REVIEW_NOTE = "The selfie is too dark.";

async function openRejection(app: AppDriver, world: World) {
  const customer = await signIn(world);
  await submitKyc(customer);
  await world.runSql("select ops.reject_kyc($1, $2)", [customer.id, REVIEW_NOTE]);
  await app.openAs(customer);
  await app.tapButton("Fix and resend");
  return customer;
}

test("a rejected customer reads the note, retakes one photo and resubmits the same answers", async ({
  app,
  world,
}) => {
  const customer = await openRejection(app, world);
  await expect(app.getText(REVIEW_NOTE)).toBeVisible();
  const rejectedUser = await customer.api.get("/me");

  await app.tapButton("Fix my details");
  await app.tapButton("Change: Selfie");
  await takePhoto(app);
  await app.tapButton("Submit for review");

  await expect(app.getText("We have your details")).toBeVisible();
  expect(await customer.api.get("/me")).toEqual({ ...rejectedUser, kycStatus: "pending", reviewNote: null });
});

test("a photo that is retaken is never uploaded", async ({ app, page, world }) => {
  const uploadUrls: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "PUT") uploadUrls.push(request.url());
  });
  await openRejection(app, world);
  await app.tapButton("Fix my details");
  await app.tapButton("Change: Selfie");

  await app.tapButton("Take photo");
  await app.tapButton("Retake");
  await takePhoto(app);

  await expect(app.getText(/^Sent$/)).toBeVisible();
  expect(uploadUrls).toEqual([`${world.url}/kyc/photos/selfie`]);
});

test("an answer that was erased on the way is asked again on submitting", async ({ app, page, world }) => {
  await openRejection(app, world);
  await app.tapButton("Fix my details");
  await app.tapButton("Change: About you");
  await app.fillField("Full name", "");
  await app.tapButton("Back");

  await app.tapButton("Submit for review");

  await expect(page.getByRole("textbox", { name: "Full name" })).toBeVisible();
});

test("submitting what the server already received shows the pending review", async ({ app, page, world }) => {
  // With a silent socket, only the refusal tells the app of the first submission.
  await page.routeWebSocket(/\/live$/, () => {});
  const customer = await openRejection(app, world);
  await app.tapButton("Fix my details");
  await customer.api.post("/kyc", PROFILE);

  await app.tapButton("Submit for review");

  await expect(app.getText("We have your details")).toBeVisible();
});

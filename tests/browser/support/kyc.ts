import { expect, type Page } from "@playwright/test";
import type { AppDriver } from "./app-driver.ts";

export const FULL_NAME = "Ma. Theresa Peña-de la Cruz Jr.";

export async function fillPersonalDetails(app: AppDriver, { month = "5", day = "20", year = "1990" } = {}) {
  await app.fillField("Full name", FULL_NAME);
  await app.fillField("Month", month);
  await app.fillField("Day", day);
  await app.fillField("Year", year);
}

/** Picks Baclaran in Parañaque. */
export async function fillAddress(app: AppDriver, page: Page) {
  const picker = page.getByRole("dialog");
  await app.tapCard("Region:");
  await picker.getByRole("button", { name: "NCR" }).click();
  await picker.getByRole("searchbox").fill("paranaque");
  await expect(picker.getByRole("button", { name: "Metro Manila" })).toHaveText([/Parañaque/]);
  await picker.getByRole("button", { name: "Parañaque" }).click();
  await picker.getByRole("button", { name: "Baclaran" }).click();
  await app.fillField("House number and street", "7 Ilang-Ilang Street");
}

export async function takePhoto(app: AppDriver) {
  await app.tapButton("Take photo");
  await app.tapButton("Use this photo");
}

/** Goes from "Set up your profile" to the ID photo. */
export async function fillKycForms(app: AppDriver, page: Page) {
  await app.tapButton("Start");
  await fillPersonalDetails(app);
  await app.tapButton("Continue");
  await fillAddress(app, page);
  await app.tapButton("Continue");
  await app.tapCard("Employment:");
  await app.chooseOption("Business owner");
  await expect(page.getByRole("radio")).toHaveCount(0);
  await app.fillField("Monthly income", "35,000");
  await app.tapButton("Continue");
  await app.chooseOption("Passport");
  await app.tapButton("Continue");
}

/** Goes from "Set up your profile" to a pending review. */
export async function completeKyc(app: AppDriver, page: Page) {
  await fillKycForms(app, page);
  await takePhoto(app);
  await takePhoto(app);
  await app.tapButton("Submit for review");
  await expect(app.getText("We have your details")).toBeVisible();
}

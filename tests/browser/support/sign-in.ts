import { expect, type Page } from "@playwright/test";
import { readOtp } from "../../support/customers.ts";
import type { World } from "../../support/world.ts";
import type { AppDriver } from "./app-driver.ts";

/** Goes from Welcome to the code screen. */
export async function submitPhone(app: AppDriver, phoneText: string) {
  await app.fillField("Mobile number", phoneText);
  await app.tapButton("Send code");
  await expect(app.getText("Check your texts")).toBeVisible();
}

/** Signs in from Welcome, as a customer does. */
export async function signInThroughScreens(app: AppDriver, world: World, phone: string) {
  await submitPhone(app, phone);
  await app.fillField("6-digit code", await readOtp(world, phone));
  await expect(app.getText("Check your texts")).toBeHidden();
}

export async function signOut(app: AppDriver, page: Page) {
  await app.openTab("Account");
  await app.tapButton("Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
}

import type { Page } from "@playwright/test";
import type { World } from "../../support/world.ts";
import type { AppDriver } from "./app-driver.ts";

export function getCreditCode(page: Page) {
  return page.getByText(/^[A-Z0-9]{4}\s[A-Z0-9]{4}$/).filter({ visible: true });
}

/** The code on screen, as a cashier would type it. */
export async function readCreditCode(page: Page) {
  return (await getCreditCode(page).innerText()).replace(/\s/, "");
}

/** Starts on Home. */
export async function requestCreditCode(app: AppDriver, amountText: string) {
  await app.tapCard("Credit line");
  await app.tapButton("Use credit");
  await app.fillField("How much will you spend?", amountText);
  await app.tapButton("Get code");
}

export async function countUnusedCodes(world: World) {
  return (await world.runSql("select id from purchase_codes where status = 'issued'")).length;
}

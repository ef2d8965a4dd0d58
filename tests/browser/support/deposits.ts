import type { Page } from "@playwright/test";
import type { AppDriver } from "./app-driver.ts";

/** Chooses the 12-month term, which is offered at 5%. */
export async function submitDepositForm(app: AppDriver, page: Page, principalText: string) {
  await app.fillField("How much will you save?", principalText);
  await page.getByRole("radio", { name: "12 months" }).click();
  await app.tapButton("Continue");
}

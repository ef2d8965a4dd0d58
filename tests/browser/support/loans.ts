import type { Page } from "@playwright/test";
import type { Customer } from "../../support/customers.ts";
import type { AppDriver } from "./app-driver.ts";

/** A product loan's plan. `monthlyRate` is as shown: "1%". */
export function getPlan(page: Page, termMonths: number, monthlyRate: string) {
  return page.getByRole("radio", {
    name: new RegExp(`^${termMonths} months.* ${monthlyRate} monthly interest`),
  });
}

/** A row of a loan's schedule. */
export function getInstallment(page: Page, seq: number) {
  return page.getByRole("group", { name: `Installment ${seq}`, exact: true });
}

/** The code as the app shows it, in two groups. */
export function getPurchaseCode(app: AppDriver, { purchaseCode }: { purchaseCode: string }) {
  return app.getText(`${purchaseCode.slice(0, 4)} ${purchaseCode.slice(4)}`);
}

/** From Home to the review of ₱12,000 over 6 months at 1%, at the default store of `createStore`. */
export async function openProductLoanReview(app: AppDriver, page: Page) {
  await app.tapCard("Product loan");
  await app.fillField("Item price", "12,000");
  await getPlan(page, 6, "1%").click();
  await app.tapButton("Continue");
  await app.tapCard("Halimbawa Appliance Center");
}

/** From Home to the review of a ₱100,000 motorcycle with ₱10,000 down, over 36 months. */
export async function openMotorcycleLoanReview(app: AppDriver) {
  await app.tapCard("Motorcycle loan");
  await app.fillField("Motorcycle price", "100,000");
  await app.fillField("Down payment", "10,000");
  await app.chooseOption("36");
  await app.tapButton("Continue");
}

/** Starts the app and opens the customer's newest loan, whether it is open or closed. */
export async function openLoan(app: AppDriver, customer: Customer) {
  await app.openAs(customer);
  await app.openTab("Products");
  await app.tapCard("Your loans");
  await app.tapCard("Halimbawa");
}

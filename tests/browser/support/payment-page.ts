import { expect, type Page } from "@playwright/test";
import type { Customer } from "../../support/customers.ts";
import { readRepayment } from "../../support/payments.ts";

type PaymentPageButton = "Pay successfully" | "Fail the payment" | "Cancel" | "Give no answer";

/** A button of the simulated provider's page, which opens over the app. */
export function getPaymentPageButton(page: Page, name: PaymentPageButton) {
  return page.frameLocator('iframe[title="Payment page"]').getByRole("button", { name });
}

/** Leaves the payment page without choosing an outcome. */
export function closePaymentPage(page: Page) {
  return page.getByRole("button", { name: "Close browser" }).click();
}

/** The repayment that the app has just started. */
export async function readPendingRepayment(customer: Customer) {
  const { pendingRepayments } = await customer.api.get("/home");
  return readRepayment(customer, pendingRepayments[0]);
}

/** Goes from Home to the payment page, for the amount that the app proposes. Returns the pending repayment. */
export async function startPaymentFromHome(page: Page, customer: Customer) {
  await page.getByRole("button", { name: "Pay", exact: true }).click();
  await page.getByRole("button", { name: /^Pay ₱/ }).click();
  await expect(getPaymentPageButton(page, "Pay successfully")).toBeVisible();
  return readPendingRepayment(customer);
}

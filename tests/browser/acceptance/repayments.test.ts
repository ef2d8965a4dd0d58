import { expect } from "@playwright/test";
import { createBorrower } from "../../support/loans.ts";
import { readRepayment } from "../../support/payments.ts";
import { test } from "../support/fixtures.ts";
import { getPaymentPageButton, startPaymentFromHome } from "../support/payment-page.ts";

test("acceptance check 10: a failed payment shows a toast and leaves the balance unchanged", async ({
  app,
  page,
  world,
}) => {
  const { customer, loan, getLoan } = await createBorrower(world);
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);

  await getPaymentPageButton(page, "Fail the payment").click();

  await expect(app.getAlert("Payment failed")).toBeInViewport();
  await expect(app.getText("Your balance is unchanged.")).toBeVisible();
  expect((await readRepayment(customer, repayment)).status).toBe("failed");
  expect((await getLoan()).outstanding).toBe(loan.outstanding);
  await app.tapButton("Back");
  await expect(app.getCard("Product loan")).toContainText("₱12,720.00");
});

import { fromPesos } from "@lending/core/money.ts";
import { expect, type Page } from "@playwright/test";
import { approveApplication } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { createApplicant } from "../support/loans.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { getInstallment, openMotorcycleLoanReview, openProductLoanReview } from "./support/loans.ts";
import { getPaymentPageButton } from "./support/payment-page.ts";

/** Submits the review, has the operator approve and the till confirm the code on screen, and opens the loan. */
async function startReviewedLoan(app: AppDriver, world: World, { customer, store }, price: number) {
  await app.tapButton("Submit application");
  await expect(app.getText("Application sent")).toBeVisible();
  const { items } = await customer.api.get("/applications");
  await approveApplication(world, items[0]);
  const code = await app.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
  await store.api.post("/pos/confirmations", { code, amount: price });
  await app.tapButton("View loan");
}

/** From the Repay screen back to the loan. */
async function completeRepayment(app: AppDriver, page: Page, amountText: string) {
  await expect(page.getByRole("radio", { checked: true })).toContainText(amountText);
  await app.tapButton(`Pay ${amountText}`);
  await getPaymentPageButton(page, "Pay successfully").click();
  await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible();
  await app.tapButton("Done");
}

test("a product loan goes from its offer, through a late installment, to paid off", async ({
  app,
  page,
  world,
}) => {
  const applicant = await createApplicant(world);
  await app.openAs(applicant.customer);
  await openProductLoanReview(app, page);
  await startReviewedLoan(app, world, applicant, fromPesos(12_000));
  await expect(app.getText("0 of 6 paid")).toBeVisible();

  await world.setClock("2027-03-10");
  await expect(getInstallment(page, 1)).toContainText("Late");
  await app.tapButton("Pay installment 2");
  await completeRepayment(app, page, "₱4,346.00");
  await expect(app.getText("2 of 6 paid")).toBeVisible();

  await world.setClock("2027-04-15");
  await expect(app.getText("You save ₱209.14 in interest")).toBeVisible();
  await app.tapButton("Pay off today");
  await completeRepayment(app, page, "₱8,270.86");

  await expect(app.getText("Fully paid on Apr 15. You paid ₱12,616.86")).toBeVisible();
  await expect(app.getText("Paying early saved you ₱209.14")).toBeVisible();
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a motorcycle loan goes from its offer to paid off", async ({ app, page, world }) => {
  const applicant = await createApplicant(world, { product: "moto" });
  await app.openAs(applicant.customer);
  await openMotorcycleLoanReview(app);
  await startReviewedLoan(app, world, applicant, fromPesos(100_000));
  await expect(app.getText("0 of 36 paid")).toBeVisible();

  await world.setClock("2027-02-15");
  await expect(app.getText("Due today")).toBeVisible();
  await app.tapButton("Pay ₱3,253.72");
  await completeRepayment(app, page, "₱3,253.72");
  await expect(app.getText("1 of 36 paid")).toBeVisible();

  await app.tapButton("Pay off today");
  await completeRepayment(app, page, "₱88,096.28");

  await expect(app.getText("Fully paid on Feb 15. You paid ₱91,350.00")).toBeVisible();
  expect(await findDiscrepancies(world)).toEqual([]);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { findDiscrepancies } from "../support/audit.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { overfundDeposit, recordPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { reportOutcome } from "../support/payments.ts";
import { test } from "./support/fixtures.ts";
import { getPaymentPageButton, startPaymentFromHome } from "./support/payment-page.ts";
import { submitPayoutForm } from "./support/payout.ts";

test("a double payment appears on Home as money owed, and is paid out", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(11_500));
  await app.openAs(customer);
  const cancelledRepayment = await startPaymentFromHome(page, customer);
  await getPaymentPageButton(page, "Cancel").click();
  await app.tapButton("Try again");
  await app.tapButton("Pay ₱500.00");
  await getPaymentPageButton(page, "Pay successfully").click();
  await app.tapButton("Done");

  await reportOutcome(world, cancelledRepayment, "succeeded");

  await expect(app.getText(/^Money owed to you₱500.00$/)).toBeVisible();
  await expect(app.getText("You paid more than was left")).toBeVisible();

  await app.tapButton("Get my money");
  await submitPayoutForm(app);
  await expect(app.getText("Payout requested")).toBeVisible();
  await recordPayout(world, (await customer.api.get("/home")).pendingPayout);

  await expect(app.getText("TRANSFER-0001")).toBeVisible();
  await app.tapButton("Done");
  await expect(page.getByRole("heading")).toHaveText(["Home", "Get started"]);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("no payout is requested if the phone's unlock is refused", async ({ app, world }) => {
  const customer = await createVerifiedCustomer(world);
  await overfundDeposit(world, customer);
  await app.openAs(customer, { unlockRefused: true });
  await app.tapButton("Get my money");

  await submitPayoutForm(app);

  await expect(app.getAlert("Nothing was requested.")).toBeVisible();
  expect((await customer.api.get("/payouts")).items).toEqual([]);
});

test("a typed account number is kept in memory, and not in storage", async ({ app, page, world }) => {
  const accountNumber = "001234567890";
  const customer = await createVerifiedCustomer(world);
  await overfundDeposit(world, customer);
  await app.openAs(customer);
  await app.tapButton("Get my money");
  await app.fillField("Account or mobile number", accountNumber);

  await app.tapButton("Back");
  await app.tapButton("Get my money");

  await expect(page.getByRole("textbox", { name: "Account or mobile number" })).toHaveValue(accountNumber);
  expect((await app.readStorage()).plain).not.toContain(accountNumber);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createBorrower } from "../support/loans.ts";
import { readSharedPdf } from "./support/documents.ts";
import { test } from "./support/fixtures.ts";
import { getInstallment, openLoan } from "./support/loans.ts";

test("the monthly payment opens its arithmetic", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await openLoan(app, customer);

  await app.tapCard("Monthly payment");

  await expect(page.getByRole("dialog")).toContainText(
    /₱12,000\.00.*₱720\.00.*₱12,720\.00.*÷\s6.*₱2,120\.00/,
  );
});

test("a penalty opens its arithmetic, on what was unpaid", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(1_000));
  await world.setClock("2027-02-16");
  await openLoan(app, customer);

  await app.tapCard("Penalty");

  await expect(page.getByRole("dialog")).toContainText(/Unpaid on Feb\s16₱1,120\.00.*×\s5%.*₱56\.00/);
});

test("the payoff opens its arithmetic, with the days of the running month", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  for (const dueDate of ["2027-02-15", "2027-03-15"]) {
    await world.setClock(dueDate);
    await payLoan(fromPesos(2_120));
  }
  await world.setClock("2027-04-05");
  await openLoan(app, customer);

  await app.tapCard("Payoff today");

  await expect(page.getByRole("dialog")).toContainText(
    /₱12,000\.00.*₱373\.35.*₱137\.51 × 21 of 31 days.*₱93\.15.*₱4,240\.00.*₱8,226\.50/,
  );
});

test("a waived penalty is shown as waived and is not asked for", async ({ app, page, world }) => {
  const { customer, loan } = await createBorrower(world);
  await world.setClock("2027-02-16");
  await openLoan(app, customer);
  await expect(page.getByRole("button", { name: "Pay ₱2,226.00" })).toBeVisible();

  await world.runSql("select ops.waive_penalty($1, 1, 'Typhoon')", [loan.id]);

  await expect(getInstallment(page, 1)).toContainText("Waived");
  await expect(page.getByRole("button", { name: "Pay ₱2,120.00" })).toBeVisible();
});

test("offline, a loan stays readable and cannot be paid", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await openLoan(app, customer);
  await expect(page.getByRole("button", { name: "Pay installment 1" })).toBeVisible();

  await app.setPhoneSettings({ offline: true });

  await expect(page.getByRole("button", { name: /^Pay /, disabled: false })).toHaveCount(0);
  await expect(getInstallment(page, 1)).toContainText("₱2,120.00");
});

test("offline, an installment's Pay link stays visible and is disabled", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await openLoan(app, customer);
  const payLink = page.getByRole("button", { name: "Pay installment 1" });
  await expect(payLink).toBeEnabled();

  await app.setPhoneSettings({ offline: true });

  await expect(payLink).toBeDisabled();
});

test("a paid loan's certificate stays reachable from Products", async ({ app, page, world }) => {
  const { customer, loan, payLoan } = await createBorrower(world);
  await payLoan(loan.payoff);
  await openLoan(app, customer);

  const { text } = await readSharedPdf(page, () => app.tapCard("Certificate of full payment"));

  expect(text).toMatch(/certificate of full payment/i);
});

test("a late installment is not called the next one", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-02-16");

  await openLoan(app, customer);

  await expect(app.getText("Pay ₱2,226.00")).toBeVisible();
  await expect(app.getText("Next installment")).toBeHidden();
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createBorrower } from "../support/loans.ts";
import { test } from "./support/fixtures.ts";
import { getPaymentPageButton, readPendingRepayment } from "./support/payment-page.ts";

/** Pays the default loan's installments on their due dates, from February on. */
async function createPunctualBorrower(world, paidCount) {
  const borrower = await createBorrower(world);
  for (let seq = 1; seq <= paidCount; seq++) {
    await world.setClock(`2027-0${seq + 1}-15`);
    await borrower.payLoan(fromPesos(2120));
  }
  return borrower;
}

test("an early payoff shows the interest that it saves, and closes the loan", async ({
  app,
  page,
  world,
}) => {
  const { customer, getLoan } = await createPunctualBorrower(world, 2);
  await world.setClock("2027-03-30");
  await app.openAs(customer);
  await app.tapButton("Pay");

  await app.chooseOption("Pay off today");
  await expect(app.getText("Saves ₱346.65 in interest")).toBeVisible();
  await app.tapButton("Pay ₱8,133.35");
  await getPaymentPageButton(page, "Pay successfully").click();

  await expect(app.getText("Nothing more to pay on this loan.")).toBeVisible();
  await app.tapButton("Done");
  await expect(app.getCard("Product loan")).toContainText("Buy now, pay monthly.");
  expect((await getLoan()).status).toBe("paid");
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a last installment paid early is offered at today's lower payoff", async ({ app, page, world }) => {
  const { customer } = await createPunctualBorrower(world, 5);
  await world.setClock("2027-07-12");
  await app.openAs(customer);

  await app.tapButton("Pay");

  await expect(page.getByRole("radio", { checked: true })).toContainText("Closes the loan");
  await expect(page.getByRole("button", { name: "Pay ₱2,116.48" })).toBeVisible();
});

test("the receipt shows what the preview of a typed amount promised", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-03-20");
  const expectedRows = [
    /^Late penalty₱212.00$/,
    /^Interest₱370.88$/,
    /^Amount borrowed₱1,917.12$/,
    /^Next payment.*Mar\s15₱1,952.00$/,
  ];
  await app.openAs(customer);
  await app.tapButton("Pay");

  await app.chooseOption("Other amount");
  await app.fillField("Amount", "2,500");
  for (const row of expectedRows) await expect(app.getText(row)).toBeVisible();
  await app.tapButton("Pay ₱2,500.00");
  await getPaymentPageButton(page, "Pay successfully").click();

  await expect(app.getText("Payment received")).toBeVisible();
  for (const row of expectedRows) await expect(app.getText(row)).toBeVisible();
});

test("the preview needs no request", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  await app.tapButton("Pay");
  await app.chooseOption("Other amount");
  await app.blockApi();

  await app.fillField("Amount", "720");

  await expect(app.getText("Saves ₱13.24 in interest")).toBeInViewport();
  await expect(app.getText(/^Left to pay₱12,000.00$/)).toBeVisible();
});

test("an amount out of range is refused with its fix", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  await app.tapButton("Pay");
  await app.chooseOption("Other amount");

  await app.fillField("Amount", "99.99");
  await app.tapButton("Pay");
  await expect(app.getAlert("Enter ₱100.00 or more.")).toBeVisible();

  await app.fillField("Amount", "12,000.01");
  await expect(app.getAlert("₱12,000.00 pays off everything.")).toBeVisible();
});

test("a refused amount does not block a proposed one", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  await app.tapButton("Pay");
  await app.chooseOption("Other amount");
  await app.tapButton("Pay");
  await expect(app.getAlert("Enter an amount.")).toBeVisible();

  await app.chooseOption("Installment 1 of 6");
  await app.tapButton("Pay ₱2,120.00");

  await expect(getPaymentPageButton(page, "Pay successfully")).toBeVisible();
});

test("each amount for the credit line shows the interest that it would cost", async ({
  app,
  page,
  world,
}) => {
  const { customer, makePurchase } = await createLineHolder(world);
  await world.setClock("2027-07-16");
  await makePurchase(fromPesos(10_000));
  await world.setClock("2027-09-10");
  await makePurchase(fromPesos(1000));
  await app.openAs(customer);

  await app.tapButton("Pay");

  // The minimum leaves ₱9,400.00 of the statement, which bears 2.5% for the 30 days from September 16.
  await expect(page.getByRole("radio")).toHaveText([
    /^Minimum due₱500.00.*₱235.00 .*by Oct\s15$/,
    /^Full statement₱9,900.00No interest through Oct\s15$/,
    /^Pay off today₱10,890.00/,
    "Other amount",
  ]);
});

test("a tap on Pay before the preview has updated pays the typed amount", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  await app.tapButton("Pay");
  await app.chooseOption("Other amount");
  await app.fillField("Amount", "250");

  // Both happen in one task, so no deferred render can run between them.
  await page.getByRole("button", { name: "Pay ₱250.00" }).evaluate((payButton: HTMLElement) => {
    document.execCommand("insertText", false, "0");
    payButton.click();
  });

  await expect(getPaymentPageButton(page, "Pay successfully")).toBeVisible();
  expect((await readPendingRepayment(customer)).amount).toBe(fromPesos(2500));
});

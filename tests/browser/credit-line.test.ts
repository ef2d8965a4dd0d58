import { fromPesos } from "@lending/core/money.ts";
import { PAGE_SIZE } from "@lending/server/db/pagination.ts";
import { expect } from "@playwright/test";
import { approveApplication } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createStore } from "../support/stores.ts";
import { readCreditCode } from "./support/credit-line.ts";
import { readSharedPdf } from "./support/documents.ts";
import { test } from "./support/fixtures.ts";
import { getPaymentPageButton } from "./support/payment-page.ts";

/** Starts on a screen with a Pay button, and returns to it. */
async function payLine(app, page, optionName, amountText) {
  await app.tapButton("Pay");
  await page.getByRole("radio", { name: optionName }).click();
  await app.tapButton(`Pay ${amountText}`);
  await getPaymentPageButton(page, "Pay successfully").click();
  await expect(app.getText("Payment received")).toBeVisible();
  await app.tapButton("Done");
}

/** Buys ₱10,000 on January 15. That day's statement is ₱9,900.00, due February 15 with a minimum of ₱500.00. */
async function createBilledLine(world) {
  const luz = await createLineHolder(world);
  const confirmation = await luz.makePurchase(fromPesos(10_000));
  await world.setClock("2027-02-01");
  return { ...luz, confirmation };
}

async function openLine(app, { customer }) {
  await app.openAs(customer);
  await app.tapCard("Credit line");
}

async function openStatement(app, lineHolder, periodEndText) {
  await openLine(app, lineHolder);
  await app.tapButton("Statements");
  await app.tapCard(periodEndText);
}

test("a credit line goes from its offer through a purchase and its statement to closing", async ({
  app,
  page,
  world,
}) => {
  test.slow();
  const customer = await createVerifiedCustomer(world);
  const store = await createStore(world);
  await app.openAs(customer);

  await test.step("apply, and be approved", async () => {
    await app.openTab("Products");
    await app.tapCard("Credit line");
    await app.tapButton("Apply now");
    await app.tapButton("Submit application");
    await expect(app.getText("Application sent")).toBeVisible();
    const [application] = (await customer.api.get("/home")).applications;
    await approveApplication(world, application, { creditLimit: 20_000, statementDay: 15 });
    await app.tapButton("View credit line");
  });

  await test.step("buy with a code, which changes to used with no refresh", async () => {
    await app.tapButton("Use credit");
    await app.fillField("How much will you spend?", "10,000");
    await app.tapButton("Get code");
    await store.api.post("/pos/confirmations", {
      code: await readCreditCode(page),
      amount: fromPesos(10_000),
    });
    await expect(app.getText("Code used")).toBeVisible();
    await app.tapButton("Done");
    await expect(app.getText("Limit ₱20,000 · ₱9,900.00 used")).toBeVisible();
  });

  await test.step("pay the statement", async () => {
    await world.setClock("2027-02-01");
    await openStatement(app, { customer }, "January 15, 2027");
    await payLine(app, page, "Pay off today", "₱9,900.00");
    await expect(app.getText("Nothing is left to pay on this statement.")).toBeVisible();
  });

  await test.step("close the line", async () => {
    await app.tapButton("Back");
    await app.tapButton("Back");
    await app.tapButton("Terms and issuer");
    await app.tapButton("Close credit line");
    await app.tapButton("Yes, close it");
    await expect(app.getText("This credit line is closed")).toBeInViewport();
  });

  expect(await findDiscrepancies(world)).toEqual([]);
});

test("paying the amount that a frozen line names unfreezes it", async ({ app, page, world }) => {
  const luz = await createBilledLine(world);
  await world.setClock("2027-02-16");
  await openLine(app, luz);
  await expect(app.getText("Pay at least ₱500.00 and your line unfreezes")).toBeVisible();

  await payLine(app, page, "Overdue amount", "₱500.00");

  await expect(app.getCard("Use credit")).toBeEnabled();
});

test("a statement with only its minimum paid shows what was carried over", async ({ app, world }) => {
  const luz = await createBilledLine(world);
  await luz.payLine(fromPesos(900));
  await world.setClock("2027-02-16");

  await openStatement(app, luz, "January 15, 2027");

  await expect(app.getText("₱9,000.00 was carried over")).toBeVisible();
  await expect(app.getText("Minimum paid")).toBeVisible();
});

test("a long statement renders only the rows nearby", async ({ app, page, world }) => {
  const luz = await createLineHolder(world);
  for (let count = 0; count < 40; count++) await luz.makePurchase(fromPesos(100));
  await world.setClock("2027-02-01");
  await openStatement(app, luz, "January 15, 2027");

  await app.getText("Issued by").scrollIntoViewIfNeeded();

  const rows = page.getByRole("button", { name: "Interest-free until" });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(25);
});

test("a statement can be shared as a PDF", async ({ app, page, world }) => {
  await openStatement(app, await createBilledLine(world), "January 15, 2027");

  const pdf = await readSharedPdf(page, () => app.tapCard("Copy of this statement"));

  expect(pdf).toEqual({
    fileName: "credit-statement-2027-01-15.pdf",
    text: expect.stringContaining("₱9,900.00"),
  });
});

test("the payoff opens its arithmetic", async ({ app, page, world }) => {
  const luz = await createBilledLine(world);
  await luz.payLine(fromPesos(900));
  await world.setClock("2027-02-25");
  await openLine(app, luz);

  await app.tapCard("Pay off today");

  await expect(page.getByRole("dialog")).toContainText("₱9,000.00 × 2.5% ÷ 30 × 10 days");
  await expect(page.getByRole("dialog")).toContainText("₱9,075.00");
});

test("closing a line that owes money leads to its payoff", async ({ app, world }) => {
  await openLine(app, await createBilledLine(world));
  await app.tapButton("Terms and issuer");

  await app.tapButton("Close credit line");
  await app.tapButton("Pay off today");

  await expect(app.getCard("Pay ₱9,900.00")).toBeVisible();
});

test("a refund after the statement was paid is owed to the customer, and the audit agrees", async ({
  app,
  world,
}) => {
  const luz = await createBilledLine(world);
  await luz.payLine(fromPesos(9_900));
  await openLine(app, luz);
  await app.tapCard(luz.store.name);
  await expect(app.getCard("Cashback")).toContainText("+₱100.00");

  await luz.refundPurchase(luz.confirmation, fromPesos(4_000));

  await expect(app.getText("The store refunded ₱4,000.00")).toBeVisible();
  await expect(app.getCard("Cashback")).toContainText("+₱60.00");
  await app.tapButton("Back");
  await app.tapButton("Back");
  await expect(app.getText("Money owed to you")).toBeVisible();
  await expect(app.getText("₱3,960.00").first()).toBeVisible();
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("scrolling reaches the purchases beyond the first page", async ({ app, page, world }) => {
  const luz = await createLineHolder(world);
  await luz.makePurchase(fromPesos(777));
  for (let index = 0; index < PAGE_SIZE; index++) await luz.makePurchase(fromPesos(100));
  await openLine(app, luz);
  await app.getText("Available to spend").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getText("₱777.00").count()).toBe(1);
  }).toPass();
});

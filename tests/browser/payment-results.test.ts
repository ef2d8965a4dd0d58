import { mock } from "node:test";
import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { findDiscrepancies } from "../support/audit.ts";
import { createBorrower } from "../support/loans.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { test } from "./support/fixtures.ts";
import { closePaymentPage, getPaymentPageButton, startPaymentFromHome } from "./support/payment-page.ts";

test("the receipt's reference number can be copied", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);
  await getPaymentPageButton(page, "Pay successfully").click();
  await expect(app.getText("Payment received")).toBeVisible();

  await app.tapButton("Copy reference number");

  await expect(app.getAlert("Copied")).toBeInViewport();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(repayment.providerRef);
});

test("a payment whose page was closed stays pending, and can be continued", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);

  await closePaymentPage(page);
  await app.tapButton("Back");
  await app.tapButton("View pending payment");
  await app.tapButton("Continue payment");
  await getPaymentPageButton(page, "Pay successfully").click();

  await expect(app.getText("Payment received")).toBeVisible();
  expect((await readRepayment(customer, repayment)).status).toBe("succeeded");
});

test("a pending payment is shown before another is offered", async ({ app, page, world }) => {
  const { customer, startPayment } = await createBorrower(world);
  await app.openAs(customer);
  await startPaymentFromHome(page, customer);
  await getPaymentPageButton(page, "Fail the payment").click();
  await expect(app.getAlert("Payment failed")).toBeInViewport();
  const otherRepayment = await startPayment(fromPesos(500));

  await app.tapButton("Try again");

  await expect(app.getText(otherRepayment.providerRef)).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue payment" })).toBeVisible();
});

test("cancelling a pending payment frees the loan for another", async ({ app, page, world }) => {
  const { customer, startPayment } = await createBorrower(world);
  const repayment = await startPayment(fromPesos(500));
  await app.openAs(customer);
  await app.tapButton("View pending payment");

  await app.tapButton("Cancel payment");
  await app.tapButton("Yes, cancel it");
  await app.tapButton("Try again");

  await expect(page.getByRole("button", { name: "Pay ₱500.00" })).toBeVisible();
  expect(await readRepayment(customer, repayment)).toMatchObject({
    status: "failed",
    failureReason: "cancelled",
  });
});

test("a payment confirmed after midnight lifts the penalty, and says so", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-02-15 23:55");
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);
  await getPaymentPageButton(page, "Give no answer").click();
  await app.tapButton("Back");
  await world.setClock("2027-02-16 00:20");
  await expect(app.getText("Includes a ₱106.00 late penalty")).toBeVisible();
  await app.tapButton("View pending payment");

  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-02-15 23:58" });

  await expect(app.getText("Paid on time is on time")).toBeVisible();
  await expect(app.getText("We removed the ₱106.00 penalty.")).toBeVisible();
  await app.tapButton("Done");
  await expect(app.getCard("Product loan")).toContainText("₱10,600.00");
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("an app that was killed behind the payment page starts on the result", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);
  await page.goto("about:blank");
  await reportOutcome(world, repayment, "succeeded");

  await app.open();

  await expect(app.getText("Payment received")).toBeVisible();
  await app.tapButton("Done");
  await expect(app.getCard("Product loan")).toContainText("₱10,600.00");
});

test("the result and the new balance arrive on a network that blocks the socket", async ({
  app,
  page,
  world,
}) => {
  const { customer } = await createBorrower(world);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await app.openAs(customer);
  const repayment = await startPaymentFromHome(page, customer);
  await closePaymentPage(page);

  await reportOutcome(world, repayment, "succeeded");

  await app.tapButton("Done");
  await expect(app.getCard("Product loan")).toContainText("₱10,600.00");
});

test("Retry after a provider outage starts a new payment", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  mock.method(
    world.server.context.paymentProvider,
    "createCheckout",
    () => Promise.reject(new Error("Outage")),
    { times: 1 },
  );
  await app.openAs(customer);
  await app.tapButton("Pay");
  await app.tapButton("Pay ₱2,120.00");
  await expect(app.getAlert("The payment service isn't answering.")).toBeVisible();

  await app.tapButton("Retry");

  await expect(getPaymentPageButton(page, "Pay successfully")).toBeVisible();
});

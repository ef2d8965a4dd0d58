import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../../support/credit-line.ts";
import { createBorrower } from "../../support/loans.ts";
import { reportOutcome, reversePayment } from "../../support/payments.ts";
import { closePaymentPage, getPaymentPageButton, readPendingRepayment } from "../support/payment-page.ts";
import { defineTour } from "../support/tour.ts";

defineTour("repaying a loan", async ({ app, page, world, t, openAs, checkScreen }) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-03-15 23:30");
  await openAs(customer);
  await app.tapButton(t("repayments.pay"));
  await expect(app.getText(t("repayments.preview.covers"))).toBeVisible();
  await checkScreen("repay-loan");

  await app.chooseOption(t("repayments.loan.payoff"));
  await checkScreen("repay-payoff");

  await app.chooseOption(t("repayments.other.label"));
  await app.fillField(t("repayments.other.fieldLabel"), "50");
  await app.tapButton(t("repayments.pay"));
  await expect(app.getAlert("₱100.00")).toBeVisible();
  await checkScreen("repay-other-invalid");

  const payLabel = t("repayments.payAmount", { amount: fromPesos(6000) });
  await app.fillField(t("repayments.other.fieldLabel"), "6000");
  await app.tapButton(payLabel);
  await getPaymentPageButton(page, "Fail the payment").click();
  await expect(app.getAlert(t("repayments.toast.failed"))).toBeVisible();
  await checkScreen("payment-failed");

  await app.tapButton(t("repayments.tryAgain"));
  await app.tapButton(payLabel);
  await closePaymentPage(page);
  await expect(app.getText(t("repayments.pending.message"))).toBeVisible();
  await checkScreen("payment-pending");

  await app.tapButton(t("repayments.cancel.action"));
  await expect(app.getText(t("repayments.cancel.message"))).toBeVisible();
  await checkScreen("payment-cancel");
  await app.tapButton(t("common.notNow"));

  const repayment = await readPendingRepayment(customer);
  await world.setClock("2027-03-16 00:20");
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-03-15 23:58" });
  await expect(app.getText(t("repayments.receipt.covered"))).toBeVisible();
  await checkScreen("payment-receipt");

  await reversePayment(world, repayment);
  await expect(app.getText(t("repayments.reversed.message"))).toBeVisible();
  await checkScreen("payment-reversed");
});

defineTour("repaying the credit line", async ({ app, world, t, openAs, checkScreen }) => {
  const { customer, line, makePurchase } = await createLineHolder(world, { creditLimit: 250_000 });
  await makePurchase(fromPesos(200_000));
  await world.setClock("2027-02-10");
  await makePurchase(fromPesos(40_000));
  await openAs(customer);
  await app.tapButton(t("repayments.pay"));
  await expect(app.getText(t("repayments.preview.interestCost"))).toBeVisible();
  await checkScreen("repay-line");

  await world.runSql("select ops.record_payment($1, 238350, '2027-02-10', 'COUNTER-0001')", [line.id]);
  await expect(app.getText(t("refusals.nothing_to_pay"))).toBeVisible();
  await checkScreen("repay-nothing");
});

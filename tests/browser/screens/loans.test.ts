import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { MOTO_LOAN_REQUEST } from "../../support/applications.ts";
import { createBorrower } from "../../support/loans.ts";
import { defineTour } from "../support/tour.ts";

defineTour("a loan in each status", async ({ app, page, world, t, openAs, checkScreen }) => {
  const { customer, store, loan, confirmation, payLoan, getLoan } = await createBorrower(
    world,
    MOTO_LOAN_REQUEST,
  );

  async function checkExplanation(label: string, name: string) {
    await app.tapCard(label);
    await expect(page.getByRole("dialog")).toBeVisible();
    await checkScreen(name);
    await app.tapButton(t("common.close"));
  }

  await world.setClock("2027-02-15");
  await payLoan(loan.quote.monthlyPayment);
  await openAs(customer);
  await app.openTab(t("common.tabs.Products"));
  await app.tapCard(t("products.records.loans"));
  await app.tapCard(store.name);
  await expect(app.getText(t("loans.schedule.title"))).toBeVisible();
  await checkScreen("loan-active");

  await payLoan(fromPesos(1_000));
  await world.setClock("2027-04-10");
  await expect(app.getCard(t("loans.penalty"))).toContainText("₱112.69");
  await checkScreen("loan-overdue");
  await checkExplanation(t("loans.terms.monthlyPayment"), "loan-explain-monthly");
  await checkExplanation(t("loans.penalty"), "loan-explain-penalty");
  await checkExplanation(t("loans.payoff.amount"), "loan-explain-payoff");

  await world.runSql("select ops.write_off_loan($1, 'Unreachable')", [loan.id]);
  await expect(app.getText(t("loans.writtenOff"))).toBeVisible();
  await checkScreen("loan-written-off");

  await payLoan((await getLoan()).payoff);
  await expect(app.getCard(t("loans.certificate"))).toBeVisible();
  await checkScreen("loan-paid");

  await store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount: MOTO_LOAN_REQUEST.amount });
  await expect(app.getText(t("loans.refund.afterPayments"))).toBeVisible();
  await checkScreen("loan-refunded");
});

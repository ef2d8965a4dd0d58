import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../../support/applications.ts";
import { createLineHolder } from "../../support/credit-line.ts";
import { signIn, submitKyc } from "../../support/customers.ts";
import { createDeposit, openDeposit, overfundDeposit } from "../../support/deposits.ts";
import { createBorrower } from "../../support/loans.ts";
import { startRaffle } from "../../support/raffle.ts";
import { createStore } from "../../support/stores.ts";
import { defineTour } from "../support/tour.ts";

defineTour("Home before any product", async ({ app, world, t, openAs, checkScreen }) => {
  const customer = await signIn(world);
  await openAs(customer);
  await expect(app.getText(t("home.kyc.none.title"))).toBeVisible();
  await checkScreen("home-kyc-none");

  await submitKyc(customer);
  await expect(app.getText(t("home.kyc.pending.title"))).toBeVisible();
  await checkScreen("home-kyc-pending");

  await world.runSql("select ops.reject_kyc($1, 'The photo is blurred.')", [customer.id]);
  await expect(app.getText(t("home.kyc.rejected.message"))).toBeVisible();
  await checkScreen("home-kyc-rejected");

  await submitKyc(customer);
  await expect(app.getText(t("home.kyc.pending.title"))).toBeVisible();
  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  await expect(app.getText(t("home.kyc.pending.title"))).toBeHidden();
  await checkScreen("home-new");
});

defineTour("Home with every product", async ({ app, world, t, openAs, checkScreen }) => {
  await startRaffle(world);
  const store = await createStore(world, { name: "Halimbawa Appliance and Furniture Center Parañaque" });
  const { customer, startPayment } = await createBorrower(world, { store });
  const { makePurchase } = await createLineHolder(world, {
    customer,
    store,
    creditLimit: 250_000,
    statementDay: 20,
  });
  await makePurchase(fromPesos(148_500));
  await world.setClock("2027-01-28");
  await createBorrower(world, { customer, ...MOTO_LOAN_REQUEST });
  await openDeposit(world, customer, { principal: fromPesos(50_000_000) });
  await world.setClock("2027-02-12");
  await openAs(customer);
  await expect(app.getText(t("home.accounts.title"))).toBeVisible();
  await checkScreen("home");

  await app.tapCard(t("home.comingUp.title"));
  await expect(app.getText(t("home.comingUp.footnote"))).toBeVisible();
  await checkScreen("coming-up");

  await world.setClock("2027-02-22");
  await overfundDeposit(world, customer);
  await createDeposit(customer);
  await createApprovedApplication(world, customer, MOTO_LOAN_REQUEST);
  await openAs(customer);
  await expect(app.getText(t("home.owed.title"))).toBeVisible();
  await checkScreen("home-late");

  await app.setPhoneSettings({ offline: true });
  await expect(app.getText(t("common.offline.actionDisabled")).first()).toBeVisible();
  await checkScreen("home-offline");

  await startPayment(fromPesos(2226));
  await app.setPhoneSettings({ offline: false });
  await expect(app.getText(t("repayments.pending.view"))).toBeVisible();
  await checkScreen("home-pending");
});

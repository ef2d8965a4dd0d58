import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { declinePayout, overfundDeposit, PAYOUT_DESTINATION, recordPayout } from "../../support/deposits.ts";
import { defineTour } from "../support/tour.ts";

defineTour("a payout", async ({ app, world, t, openAs, checkScreen }) => {
  const customer = await createVerifiedCustomer(world, { fullName: "Ma. Theresa Peña-de la Cruz Jr." });
  const readLatestPayout = async () => (await customer.api.get("/payouts")).items[0];

  async function openReview() {
    await app.fillField(t("payouts.institution"), PAYOUT_DESTINATION.institution);
    await app.fillField(t("payouts.form.accountNumber"), PAYOUT_DESTINATION.accountNumber);
    await app.tapButton(t("common.continue"));
    await expect(app.getText(t("payouts.review.warning"))).toBeVisible();
  }

  await overfundDeposit(world, customer);
  await openAs(customer);
  await app.tapButton(t("home.owed.request"));
  await expect(app.getText(t("payouts.form.institutionHint"))).toBeVisible();
  await checkScreen("payout-form");

  await app.tapButton(t("common.continue"));
  await expect(app.getAlert(t("payouts.form.institutionMissing"))).toBeVisible();
  await checkScreen("payout-form-invalid");

  await openReview();
  await checkScreen("payout-review");

  await app.tapButton(t("payouts.review.confirm"));
  await expect(app.getText(t("payouts.requested.message"))).toBeVisible();
  await checkScreen("payout-requested");

  await declinePayout(world, await readLatestPayout());
  await expect(app.getText(t("payouts.declined.message"))).toBeVisible();
  await checkScreen("payout-declined");

  await app.tapButton(t("payouts.requestAgain"));
  await openReview();
  await app.tapButton(t("payouts.review.confirm"));
  await expect(app.getText(t("payouts.requested.message"))).toBeVisible();
  await recordPayout(world, await readLatestPayout());
  await expect(app.getText(t("payouts.paid.message"))).toBeVisible();
  await checkScreen("payout-paid");
});

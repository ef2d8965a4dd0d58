import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { declinePayout, openDeposit, recordPayout, requestPayout } from "../../support/deposits.ts";
import { defineTour } from "../support/tour.ts";

const LONG_NAME = "Ma. Theresa Peña-de la Cruz Jr.";

defineTour("opening the largest time deposit", async ({ app, page, world, t, openAs, checkScreen }) => {
  await openAs(await createVerifiedCustomer(world));

  await app.tapCard(t("common.product.deposit"));
  await expect(app.getText(t("deposits.form.term"))).toBeVisible();
  await checkScreen("deposit-form-empty");

  await app.fillField(t("deposits.form.amount"), "50,000,000");
  await page.getByRole("radio", { name: t("common.months", { count: 60 }) }).click();
  await checkScreen("deposit-form");

  await app.tapButton(t("common.continue"));
  await expect(app.getText(t("deposits.review.change"))).toBeVisible();
  await checkScreen("deposit-review");

  await app.tapButton(t("deposits.review.confirm"));
  await expect(app.getText(t("deposits.discard.action"))).toBeVisible();
  await checkScreen("deposit-unfunded");

  await world.runSql("update ops.deposit_rates set annual_rate = 0.055 where term_months = 60");
  await app.tapButton(t("deposits.unfunded.fund", { amount: fromPesos(50_000_000) }));
  await expect(app.getAlert(t("deposits.unfunded.offerEnded"))).toBeVisible();
  await checkScreen("deposit-offer-ended");

  await app.tapButton(t("deposits.discard.action"));
  await app.tapButton(t("deposits.discard.confirm"));
  await expect(app.getText(t("deposits.discarded.title"))).toBeVisible();
  await checkScreen("deposit-discarded");
});

defineTour("a funded time deposit", async ({ app, page, world, t, openAs, checkScreen }) => {
  const luz = await createVerifiedCustomer(world, { fullName: LONG_NAME });
  const deposit = await openDeposit(world, luz, { principal: fromPesos(250_000) });
  await world.setClock("2027-04-25");
  await openAs(luz);

  await app.tapCard(t("common.product.deposit"));
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await checkScreen("deposit-certificate");

  await app.tapCard(t("deposits.netInterest"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("deposit-explain-interest");
  await app.tapButton(t("common.close"));

  await app.tapButton(t("deposits.early.title"));
  await expect(app.getText(t("deposits.early.forgone"))).toBeVisible();
  await checkScreen("deposit-early-withdrawal");
  await app.tapButton(t("deposits.early.keep"));

  const earlyPayout = await requestPayout(luz, deposit.id);
  await expect(app.getText(t("deposits.payout.requested"))).toBeVisible();
  await checkScreen("deposit-payout-requested");

  await declinePayout(world, earlyPayout);
  await expect(app.getText(t("deposits.payout.declined"))).toBeVisible();
  await checkScreen("deposit-payout-declined");
});

defineTour("the largest time deposit at maturity", async ({ app, world, t, openAs, checkScreen }) => {
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz, { principal: fromPesos(50_000_000) });
  await world.setClock("2028-01-15");
  await openAs(luz);

  await app.tapCard(t("common.product.deposit"));
  await expect(app.getText(t("deposits.certificate.title"))).toBeVisible();
  await checkScreen("deposit-matured");

  await recordPayout(world, await requestPayout(luz, deposit.id));
  await expect(app.getText(t("deposits.payout.paid"))).toBeVisible();
  await expect(app.getText(t("deposits.withdrawn.sent"))).toBeVisible();
  await checkScreen("deposit-withdrawn");
});

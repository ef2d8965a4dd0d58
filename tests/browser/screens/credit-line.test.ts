import { MINUTE_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../../support/credit-line.ts";
import { reversePayment } from "../../support/payments.ts";
import { createStore } from "../../support/stores.ts";
import { readCreditCode } from "../support/credit-line.ts";
import { defineTour } from "../support/tour.ts";

const LONG_STORE_NAME = "Halimbawa Appliance and Furniture Center Parañaque";

async function createLargestLine(world) {
  return createLineHolder(world, {
    creditLimit: 250_000,
    store: await createStore(world, { name: LONG_STORE_NAME }),
  });
}

/** Its statements: February and March with only the minimum paid, and April open with interest and a refund. */
async function createRevolvingLine(world) {
  const luz = await createLargestLine(world);
  await world.setClock("2027-01-20");
  await luz.makePurchase(fromPesos(200_000));
  await world.setClock("2027-03-10");
  await luz.payLine(fromPesos(20_000));
  await world.setClock("2027-04-05");
  await luz.payLine(fromPesos(15_000));
  await luz.refundPurchase(await luz.makePurchase(fromPesos(48_500)), fromPesos(8_500));
  await world.setClock("2027-04-20");
  return luz;
}

async function checkExplanation({ app, page, t, checkScreen }, rowLabel, screenName) {
  await app.tapCard(rowLabel);
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen(screenName);
  await app.tapButton(t("common.close"));
  await expect(page.getByRole("dialog")).toBeHidden();
}

defineTour("a credit line and its purchases", async (tour) => {
  const { app, world, t, openAs, checkScreen } = tour;
  const luz = await createRevolvingLine(world);
  await openAs(luz.customer);

  await app.tapCard(t("common.product.credit"));
  await expect(app.getText(LONG_STORE_NAME).first()).toBeVisible();
  await checkScreen("credit-line");
  await checkExplanation(tour, t("creditLine.minimumDue"), "credit-explain-minimum");
  await checkExplanation(tour, t("creditLine.payoff"), "credit-explain-payoff");

  await app.tapCard(LONG_STORE_NAME);
  await expect(app.getText(t("creditLine.transaction.refundMessage"))).toBeVisible();
  await checkScreen("credit-purchase");
  await checkExplanation(tour, t("creditLine.cashback"), "credit-explain-cashback");
  await checkExplanation(tour, t("creditLine.interestFreeUntil"), "credit-explain-interest-free");
});

defineTour("credit statements", async (tour) => {
  const { app, world, t, format, openAs, checkScreen } = tour;
  const luz = await createRevolvingLine(world);
  await openAs(luz.customer);
  await app.tapCard(t("common.product.credit"));

  await app.tapButton(t("creditLine.statements.title"));
  await expect(app.getText(format.longDay("2027-04-15"))).toBeVisible();
  await checkScreen("credit-statements");

  await app.tapCard(format.longDay("2027-04-15"));
  await expect(app.getText(t("creditLine.statement.document"))).toBeVisible();
  await checkScreen("credit-statement-open");
  await checkExplanation(tour, t("creditLine.interestCharged"), "credit-explain-interest");

  await app.tapButton(t("common.back"));
  await app.tapCard(format.longDay("2027-03-15"));
  await expect(app.getText(t("creditLine.statement.document"))).toBeVisible();
  await checkScreen("credit-statement-minimum-paid");
});

defineTour("a credit code", async ({ app, page, world, t, openAs, checkScreen }) => {
  const luz = await createLargestLine(world);

  async function requestCode() {
    await app.fillField(t("creditLine.use.amount"), "1000");
    await app.tapButton(t("creditLine.use.getCode"));
    await expect(app.getText(t("applications.code.title"))).toBeVisible();
  }

  await openAs(luz.customer);
  await app.tapCard(t("common.product.credit"));
  await expect(app.getText(t("creditLine.line.noPurchases"))).toBeVisible();
  await checkScreen("credit-line-new");

  await app.tapButton(t("creditLine.use.title"));
  await app.fillField(t("creditLine.use.amount"), "120,000");
  await checkScreen("credit-use");

  await app.tapButton(t("creditLine.use.getCode"));
  const code = await readCreditCode(page);
  await checkScreen("credit-code");

  await app.tapButton(t("common.back"));
  await expect(app.getText(t("creditLine.code.show"))).toBeVisible();
  await checkScreen("credit-line-live-code");

  await app.tapButton(t("creditLine.code.show"));
  await luz.store.api.post("/pos/confirmations", { code, amount: fromPesos(119_999) });
  await expect(app.getText(t("creditLine.code.used"))).toBeVisible();
  await expect(app.getText(LONG_STORE_NAME)).toBeVisible();
  await checkScreen("credit-code-used");

  await app.tapButton(t("common.done"));
  await app.tapButton(t("creditLine.use.title"));
  await requestCode();
  await world.advanceClock(15 * MINUTE_MS);
  // The payment's event makes the app send a request, whose response carries the new time.
  await luz.payLine(fromPesos(100));
  await expect(app.getText(t("creditLine.code.expired.title"))).toBeVisible();
  await checkScreen("credit-code-expired");
});

defineTour("a frozen and a closed credit line", async ({ app, world, t, openAs, checkScreen }) => {
  const luz = await createLineHolder(world);
  await luz.makePurchase(fromPesos(10_000));
  await world.setClock("2027-02-18");
  await openAs(luz.customer);

  await app.tapCard(t("common.product.credit"));
  await expect(app.getText(t("creditLine.line.overdueMinimum"))).toBeVisible();
  await checkScreen("credit-line-overdue");

  await luz.payLine(fromPesos(500));
  await world.runSql("select ops.set_credit_terms($1, monthly_rate => 0.03)", [luz.line.id]);
  await world.runSql("select ops.freeze_credit_line($1, note => 'Under review')", [luz.line.id]);
  await expect(app.getText(t("creditLine.line.frozenByIssuer", luz.line.issuer))).toBeVisible();
  await checkScreen("credit-line-frozen");

  await app.tapCard(t("creditLine.terms.title"));
  await expect(app.getText(t("creditLine.close.action"))).toBeVisible();
  await checkScreen("credit-terms");

  const lastPayment = await luz.payLine((await luz.getLine()).payoff);
  await app.tapButton(t("creditLine.close.action"));
  await expect(app.getText(t("creditLine.close.title"))).toBeVisible();
  await checkScreen("credit-close");

  await app.tapButton(t("creditLine.close.confirm"));
  await expect(app.getText(t("creditLine.line.closedTitle"))).toBeInViewport();
  await checkScreen("credit-line-closed");

  await reversePayment(world, lastPayment);
  await expect(app.getText(t("creditLine.line.closedWithBalance"))).toBeVisible();
  await checkScreen("credit-line-closed-with-balance");
});

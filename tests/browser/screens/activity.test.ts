import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../../support/credit-line.ts";
import { createBorrower } from "../../support/loans.ts";
import { reportOutcome } from "../../support/payments.ts";
import { startRaffle } from "../../support/raffle.ts";
import { createStore } from "../../support/stores.ts";
import { defineTour } from "../support/tour.ts";

defineTour("Activity", async ({ app, page, world, t, openAs, checkScreen }) => {
  const store = await createStore(world, { name: "Halimbawa Appliance and Furniture Center" });
  const { customer, makePurchase, refundPurchase } = await createLineHolder(world, {
    store,
    creditLimit: 250_000,
  });
  const { payLoan, startPayment } = await createBorrower(world, { customer, store });
  await world.setClock("2027-02-09");
  await refundPurchase(await makePurchase(fromPesos(125_000)), fromPesos(5000));
  await world.setClock("2027-02-10");
  await reportOutcome(world, await startPayment(fromPesos(2120)), "failed");
  await payLoan(fromPesos(2120));
  await startRaffle(world);
  await openAs(customer);
  await app.openTab(t("common.tabs.Activity"));
  await expect(app.getCard(t("activity.row.raffleEntry"))).toBeVisible();
  await checkScreen("activity");

  await app.tapButton(t("activity.filter"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("activity-filter");

  await app.chooseOption(t("activity.kinds.payout"));
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(app.getText(t("activity.emptyKind"))).toBeVisible();
  await checkScreen("activity-empty");
});

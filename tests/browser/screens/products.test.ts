import { expect } from "@playwright/test";
import { createLineHolder } from "../../support/credit-line.ts";
import { blockByLocation, createVerifiedCustomer, signIn, submitKyc } from "../../support/customers.ts";
import { createDeposit, openDeposit } from "../../support/deposits.ts";
import { createBorrower } from "../../support/loans.ts";
import { defineTour } from "../support/tour.ts";

defineTour("offers and records", async ({ app, page, world, t, openAs, checkScreen }) => {
  const customer = await createVerifiedCustomer(world);
  const { store } = await createLineHolder(world, { customer });
  await openAs(customer);
  await app.openTab(t("common.tabs.Products"));
  await expect(app.getCard(t("products.records.creditLine"))).toBeVisible();
  await checkScreen("products");

  for (const product of ["product", "credit", "moto", "deposit"]) {
    await app.tapCard(t(`common.product.${product}`));
    await expect(app.getText(t(`products.${product}.headline`))).toBeVisible();
    await checkScreen(`offer-${product}`);
    await app.tapButton(t("common.back"));
  }

  await app.tapCard(t("common.product.credit"));
  await app.tapButton(t("products.offer.apply"));
  await expect(app.getText(t("products.duplicate.creditLine.title"))).toBeVisible();
  await checkScreen("offer-already-held");
  await app.tapButton(t("common.back"));
  await app.tapButton(t("common.back"));

  await app.tapCard(t("products.records.loans"));
  await expect(app.getText(t("products.records.loansEmpty"))).toBeVisible();
  await checkScreen("history-empty");

  await createBorrower(world, { customer, store });
  await openDeposit(world, customer);
  await createDeposit(customer);
  await expect(app.getCard(store.name)).toBeVisible();
  await checkScreen("history-loans");
  await app.tapButton(t("common.back"));

  await app.tapCard(t("products.records.deposits"));
  await expect(app.getCard("₱10,000.00")).toBeVisible();
  await checkScreen("history-deposits");
  await app.tapButton(t("common.back"));

  await app.tapCard(t("products.records.applications"));
  await expect(page.getByRole("button", { name: t("common.status.converted") })).toHaveCount(3);
  await checkScreen("history-applications");
});

defineTour("reasons that a customer cannot apply", async ({ app, world, t, openAs, checkScreen }) => {
  const customer = await signIn(world);

  async function checkIneligibility(reason: string) {
    await expect(app.getText(t(`products.ineligible.${reason}.title`))).toBeVisible();
    await checkScreen(`ineligible-${reason}`);
  }

  await world.runSql("update ops.settings set moto_issuer_id = null");
  await openAs(customer);
  await app.tapCard(t("common.product.deposit"));
  await checkIneligibility("kycMissing");

  await submitKyc(customer);
  await checkIneligibility("kycPending");

  await world.runSql("select ops.reject_kyc($1, 'The ID photo is blurred.')", [customer.id]);
  await checkIneligibility("kycRejected");

  await blockByLocation(world, customer);
  await openAs(customer);
  await app.tapCard(t("common.product.product"));
  await checkIneligibility("locationBlocked");

  await app.tapButton(t("common.back"));
  await app.openTab(t("common.tabs.Products"));
  await app.getText(t("products.notOffered.title")).click();
  await expect(app.getText(t("products.notOffered.message"))).toBeVisible();
  await checkScreen("offer-not-offered");
});

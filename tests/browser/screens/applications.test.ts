import { HOUR_MS } from "@lending/core/day.ts";
import { expect } from "@playwright/test";
import { approveApplication } from "../../support/applications.ts";
import { createVerifiedCustomer, type Customer } from "../../support/customers.ts";
import { createStore } from "../../support/stores.ts";
import { defineTour, type Tour } from "../support/tour.ts";

const LONG_STORE_NAME = "Halimbawa Appliance, Furniture and Gadget Center Dasmariñas";

async function submitReview({ app, t }: Tour, customer: Customer) {
  await app.tapButton(t("applications.review.submit"));
  await expect(app.getText(t("applications.submitted.title"))).toBeVisible();
  return (await customer.api.get("/applications")).items[0];
}

defineTour("a product loan's application", async (tour) => {
  const { app, page, world, t, openAs, checkScreen } = tour;
  const customer = await createVerifiedCustomer(world);
  const store = await createStore(world, { name: LONG_STORE_NAME });
  await createStore(world);
  await openAs(customer);
  await app.tapCard(t("common.product.product"));
  await expect(app.getText(t("applications.productForm.planHint"))).toBeVisible();
  await checkScreen("product-form-empty");

  await app.fillField(t("applications.productForm.price"), "70,000");
  await checkScreen("product-form-over-limit");

  await page.getByRole("radio", { name: /^24 / }).click();
  await app.fillField(t("applications.productForm.price"), "60,000");
  await checkScreen("product-form");

  await app.tapButton(t("common.continue"));
  await expect(app.getCard(store.name)).toBeVisible();
  await checkScreen("store-search");

  await app.tapCard(store.name);
  await expect(app.getText(t("applications.disclosure.title"))).toBeVisible();
  await checkScreen("review-product");

  await app.tapCard(t("loans.schedule.title"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("review-schedule");
  await app.tapButton(t("common.close"));

  const application = await submitReview(tour, customer);
  await checkScreen("application-submitted");

  await approveApplication(world, application);
  await expect(app.getText(t("applications.code.title"))).toBeVisible();
  await checkScreen("application-code");

  const { purchaseCode, amount } = await customer.api.get(`/applications/${application.id}`);
  await store.api.post("/pos/confirmations", { code: purchaseCode, amount });
  await expect(app.getText(t("applications.converted.loan.title"))).toBeVisible();
  await checkScreen("application-converted");
});

defineTour("a motorcycle loan's application", async (tour) => {
  const { app, world, t, openAs, checkScreen } = tour;
  const customer = await createVerifiedCustomer(world);
  await openAs(customer);
  await app.tapCard(t("common.product.moto"));
  await app.fillField(t("applications.motoForm.price"), "1,250,000");
  await app.fillField(t("loans.terms.downPayment"), "9,000");
  await app.tapButton(t("common.continue"));
  await expect(app.getAlert("10%")).toBeVisible();
  await checkScreen("moto-form-error");

  await app.fillField(t("loans.terms.downPayment"), "125,000");
  await checkScreen("moto-form");

  await app.tapButton(t("common.continue"));
  await world.runSql("update ops.settings set moto_monthly_rate = 0.0175");
  await app.tapButton(t("applications.review.submit"));
  await expect(app.getText(/₱57,808\.86.*₱56,164\.61/)).toBeVisible();
  await checkScreen("review-rate-changed");

  await approveApplication(world, await submitReview(tour, customer), { monthlyRate: "0.02" });
  await expect(app.getText(t("applications.rateChange.approved"))).toBeVisible();
  await checkScreen("application-other-rate");

  await world.advanceClock(24 * HOUR_MS);
  await expect(app.getText(t("applications.expired.title"))).toBeVisible();
  await checkScreen("application-expired");
});

defineTour("a credit line's application", async (tour) => {
  const { app, page, world, t, openAs, checkScreen } = tour;
  const customer = await createVerifiedCustomer(world);
  await openAs(customer);
  await app.tapCard(t("common.product.credit"));
  await expect(app.getText(t("applications.review.creditNote"))).toBeVisible();
  await checkScreen("review-credit");

  const application = await submitReview(tour, customer);
  await app.tapButton(t("applications.cancel.action"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("application-cancel");

  await world.runSql("select ops.reject_application($1, 'Please update your income first.')", [
    application.id,
  ]);
  await expect(app.getText(t("applications.rejected.title"))).toBeVisible();
  await checkScreen("application-rejected");

  await app.tapButton(t("applications.applyAgain"));
  await approveApplication(world, await submitReview(tour, customer), {
    creditLimit: 20_000,
    monthlyRate: "0.03",
  });
  await expect(app.getText(t("applications.converted.line.title"))).toBeVisible();
  await checkScreen("application-line-opened");
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { signIn } from "../../support/customers.ts";
import { createBorrower } from "../../support/loans.ts";
import { reportOutcome } from "../../support/payments.ts";
import { defineTour } from "../support/tour.ts";

defineTour("notifications", async ({ app, world, t, openAs, checkScreen }) => {
  const { customer, payLoan, startPayment } = await createBorrower(world);
  await world.setClock("2027-02-09");
  await customer.api.post("/notifications/read", { through: world.server.clock.now() });
  await world.setClock("2027-02-10");
  await reportOutcome(world, await startPayment(fromPesos(2120)), "failed");
  await payLoan(fromPesos(2120));
  await openAs(customer, { notificationsDenied: true });
  await app.tapCard(t("home.notifications"));
  await expect(app.getCard(t("notifications.payment.succeeded.title"))).toBeVisible();
  await checkScreen("notifications");

  await app.tapButton(t("notifications.settings.title"));
  await expect(app.getText(t("notifications.settings.notAllowed"))).toBeVisible();
  await checkScreen("notification-settings");

  await openAs(await signIn(world));
  await app.tapCard(t("home.notifications"));
  await expect(app.getText(t("notifications.empty"))).toBeVisible();
  await checkScreen("notifications-empty");
});

import { expect } from "@playwright/test";
import { blockByLocation, createVerifiedCustomer } from "../../support/customers.ts";
import { createBorrower } from "../../support/loans.ts";
import { FULL_NAME } from "../support/kyc.ts";
import { defineTour } from "../support/tour.ts";

defineTour("the profile and the legal pages", async ({ app, page, world, t, openAs, checkScreen }) => {
  await openAs(await createVerifiedCustomer(world, { fullName: FULL_NAME }));
  await app.openTab(t("common.tabs.Account"));
  await expect(app.getCard(FULL_NAME)).toBeVisible();
  await checkScreen("account");

  await app.tapCard(FULL_NAME);
  await expect(app.getText(t("account.profile.fixedDetails"))).toBeVisible();
  await checkScreen("account-profile");

  await app.tapButton(t("kyc.review.change", { title: t("kyc.step.address") }));
  await app.fillField(t("kyc.street"), "7 Ilang-Ilang Street");
  await checkScreen("account-edit-address");

  await app.tapButton(t("common.back"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("account-discard-changes");
  await app.tapButton(t("account.profile.discard"));
  await expect(app.getText(t("account.profile.fixedDetails"))).toBeVisible();
  await app.tapButton(t("common.back"));

  const expectedTexts = {
    contact: t("common.issuer.complaints"),
    legal: t("common.issuer.complaints"),
    privacy: t("account.privacy.credits"),
  };
  for (const [topic, expectedText] of Object.entries(expectedTexts)) {
    await app.tapButton(t(`account.${topic}.title`));
    await expect(page.getByText(expectedText, { exact: true }).first()).toBeVisible();
    await checkScreen(`account-${topic}`);
    await app.tapButton(t("common.back"));
  }

  await app.tapCard(t("account.language"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("account-language");
});

defineTour("location, other phones and deletion", async ({ app, page, world, t, openAs, checkScreen }) => {
  const { customer } = await createBorrower(world);
  await blockByLocation(world, customer);
  await openAs(customer, { abroad: true });
  await app.openTab(t("common.tabs.Account"));
  await expect(app.getText(t("account.location.blocked"))).toBeVisible();
  await checkScreen("account-location-blocked");

  await app.tapButton(t("account.location.checkAgain"));
  await expect(app.getText(t("account.location.abroad.message"))).toBeVisible();
  await checkScreen("account-location-abroad");

  await app.setPhoneSettings({ abroad: false });
  await app.tapButton(t("account.location.checkAgain"));
  await expect(app.getText(t("account.location.inPhilippines.message"))).toBeVisible();
  await checkScreen("account-location-unblocked");
  await app.tapButton(t("common.continue"));

  await app.tapButton(t("account.otherPhones.action"));
  await expect(app.getText(t("account.otherPhones.message"))).toBeVisible();
  await checkScreen("account-other-phones");

  await app.tapButton(t("account.otherPhones.action"));
  await expect(app.getText(t("account.otherPhones.doneMessage"))).toBeVisible();
  await checkScreen("account-other-phones-done");
  await app.tapButton(t("common.done"));

  await app.tapButton(t("account.deletion.title"));
  await expect(app.getText(t("account.deletion.retention"))).toBeVisible();
  await checkScreen("account-deletion");

  await app.tapButton(t("account.deletion.action"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("account-deletion-confirmation");

  await app.tapButton(t("account.deletion.confirm"));
  await expect(app.getText(t("account.deletion.refused"))).toBeVisible();
  await checkScreen("account-deletion-refused");
});

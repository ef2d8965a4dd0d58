import { expect } from "@playwright/test";
import { signIn, submitKyc } from "../../support/customers.ts";
import { FULL_NAME } from "../support/kyc.ts";
import { defineTour } from "../support/tour.ts";

defineTour("profile setup", async ({ app, page, world, t, openAs, checkScreen }) => {
  await openAs(await signIn(world), { cameraDenied: true });
  await app.tapButton(t("home.kyc.none.action"));
  await expect(app.getText(t("kyc.intro.message"))).toBeVisible();
  await checkScreen("kyc-introduction");

  await app.tapButton(t("kyc.intro.start"));
  await app.tapButton(t("common.continue"));
  await expect(app.getAlert(t("refusals.birth_date_invalid"))).toBeVisible();
  await checkScreen("kyc-personal-invalid");

  await app.fillField(t("kyc.fullName"), FULL_NAME);
  await app.fillField(t("kyc.dateParts.month"), "9");
  await app.fillField(t("kyc.dateParts.day"), "20");
  await app.fillField(t("kyc.dateParts.year"), "1990");
  await checkScreen("kyc-personal");

  await app.tapButton(t("common.continue"));
  await app.tapCard(t("kyc.area.region"));
  await app.tapButton(/Ilocos/);
  await expect(app.getCard("Agoo, La Union")).toBeVisible();
  await checkScreen("kyc-city-picker");

  await app.tapCard("Agoo, La Union");
  await app.tapCard("Ambitacay");
  await expect(page.getByRole("searchbox")).toBeHidden();
  await app.fillField(t("kyc.street"), "Blk 12 Lot 7, Purok Sampaguita");
  await checkScreen("kyc-address");

  await app.tapButton(t("common.continue"));
  await app.fillField(t("kyc.income"), "135,000");
  await app.tapCard(t("kyc.employment"));
  await app.chooseOption(t("kyc.employmentTypes.self_employed"));
  await expect(page.getByRole("radio")).toHaveCount(0);
  await checkScreen("kyc-work");

  await app.tapButton(t("common.continue"));
  await app.chooseOption(t("kyc.idTypes.national_id"));
  await checkScreen("kyc-id-type");

  await app.tapButton(t("common.continue"));
  await expect(app.getText(t("kyc.camera.denied"))).toBeVisible();
  await checkScreen("kyc-camera-denied");

  await app.tapButton(t("common.openSettings"));
  for (const kind of ["id", "selfie"]) {
    await expect(page.getByRole("button", { name: t("kyc.photo.take") })).toBeEnabled();
    await checkScreen(`kyc-${kind}-camera`);

    await app.tapButton(t("kyc.photo.take"));
    await expect(app.getText(t(`kyc.photo.check.${kind}`))).toBeVisible();
    await checkScreen(`kyc-${kind}-preview`);
    await app.tapButton(t("kyc.photo.accept"));
  }

  await expect(page.getByRole("button", { name: t("kyc.review.submit") })).toBeEnabled();
  await checkScreen("kyc-review");
});

defineTour("KYC decisions", async ({ app, world, t, openAs, checkScreen }) => {
  const customer = await signIn(world);
  await submitKyc(customer);
  await world.runSql("select ops.reject_kyc($1, 'The ID photo is blurred. Please take it again.')", [
    customer.id,
  ]);
  await openAs(customer);
  await app.tapButton(t("home.kyc.rejected.action"));
  await expect(app.getText(t("kyc.rejected.message"))).toBeVisible();
  await checkScreen("kyc-rejected");

  await app.tapButton(t("kyc.rejected.action"));
  await expect(app.getText(t("kyc.review.consent"))).toBeVisible();
  await checkScreen("kyc-resubmission");

  await app.tapButton(t("kyc.review.submit"));
  await expect(app.getText(t("kyc.pending.message"))).toBeVisible();
  await checkScreen("kyc-pending");

  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  await expect(app.getText(t("kyc.verified.message"))).toBeVisible();
  await checkScreen("kyc-verified");
});

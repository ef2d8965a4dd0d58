import { HOUR_MS } from "@lending/core/day.ts";
import { expect } from "@playwright/test";
import { createApprovedApplication } from "../../support/applications.ts";
import { createVerifiedCustomer } from "../../support/customers.ts";
import { createApplicant, createBorrower } from "../../support/loans.ts";
import { test } from "../support/fixtures.ts";
import { getInstallment, getPlan, getPurchaseCode, openLoan } from "../support/loans.ts";

test("acceptance check 3: ₱9,000 down on a ₱100,000 motorcycle is blocked", async ({ app, world }) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Motorcycle loan");
  await app.fillField("Motorcycle price", "100,000");
  await app.fillField("Down payment", "9,000");
  await app.tapButton("Continue");

  await expect(app.getAlert("Down payment is minimum 10%. Enter ₱10,000.00 or more.")).toBeInViewport();
  await expect(app.getText("Submit application")).toBeHidden();
});

test("acceptance check 4: ₱60,001 is refused, and ₱60,000 over 12 months at 0% is ₱5,000.00 monthly", async ({
  app,
  page,
  world,
}) => {
  await app.openAs(await createVerifiedCustomer(world));
  await app.tapCard("Product loan");
  const plan = getPlan(page, 12, "0%");
  await plan.click();
  await app.fillField("Item price", "60,001");
  await app.tapButton("Continue");

  await expect(app.getAlert("You can borrow up to ₱60,000, and this is ₱60,001.00.")).toBeInViewport();
  await expect(plan).toBeDisabled();

  await app.fillField("Item price", "60,000");
  await expect(plan).toContainText("₱5,000.00");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.tapButton("Continue");
  await expect(app.getText("Where will you buy it?")).toBeVisible();
});

test("acceptance check 5: after 24 hours an approved application is expired and its code is hidden", async ({
  app,
  page,
  world,
}) => {
  const { customer, request } = await createApplicant(world);
  const application = await createApprovedApplication(world, customer, request);
  await app.openAs(customer);
  await app.tapCard("Product loan");
  await expect(getPurchaseCode(app, application)).toBeVisible();

  await world.advanceClock(24 * HOUR_MS);

  await expect(app.getText(/^Expired$/)).toBeVisible();
  await expect(getPurchaseCode(app, application)).toBeHidden();
  await expect(page.getByRole("img", { name: "QR code" })).toBeHidden();
});

test("acceptance check 9: the day after a missed due date, the installment is late, the loan is overdue and a penalty shows", async ({
  app,
  page,
  world,
}) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-02-15 23:50");
  await openLoan(app, customer);
  await expect(getInstallment(page, 1)).toContainText("Due");
  await expect(getInstallment(page, 1)).not.toContainText("Penalty");

  await world.setClock("2027-02-16 00:01");

  await expect(getInstallment(page, 1)).toContainText("Late");
  await expect(getInstallment(page, 1).getByRole("button", { name: "Penalty" })).toContainText("₱106.00");
  await expect(app.getText(/^Overdue$/)).toBeVisible();
});

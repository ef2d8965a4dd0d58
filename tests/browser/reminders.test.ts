import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";
import { signOut } from "./support/sign-in.ts";

/** Two for each of the loan's six installments. */
const REMINDER_COUNT = 12;

async function listReminderIds(app: AppDriver) {
  const { reminders } = await app.getPhoneState();
  return reminders.map((reminder) => reminder.id);
}

async function openWithReminders(app: AppDriver, world: World) {
  const borrower = await createBorrower(world);
  await app.openAs(borrower.customer);
  await expect.poll(() => listReminderIds(app)).toHaveLength(REMINDER_COUNT);
  return { ...borrower, reminderIds: await listReminderIds(app) };
}

test("many syncs add no duplicate reminder", async ({ app, page, world }) => {
  const { payLoan, reminderIds } = await openWithReminders(app, world);

  for (let syncCount = 0; syncCount < 5; syncCount++) {
    await Promise.all([page.waitForResponse(`${world.url}/dues`), payLoan(fromPesos(100))]);
  }

  await expect(app.getText("₱1,620.00").first()).toBeVisible();
  expect(await listReminderIds(app)).toEqual(reminderIds);
});

test("a paid installment loses its two reminders", async ({ app, world }) => {
  const { payLoan, reminderIds } = await openWithReminders(app, world);

  await payLoan(fromPesos(2120));

  await expect.poll(() => listReminderIds(app)).toEqual(reminderIds.slice(2));
});

test("a start without a signal schedules the reminders from cached dues", async ({ app, world }) => {
  const { reminderIds } = await openWithReminders(app, world);
  await app.waitUntilCached("GET /dues");
  await app.waitUntilCached("GET /me");

  await app.open({ offline: true });

  await expect.poll(() => listReminderIds(app)).toEqual(reminderIds);
});

test("turning payment reminders off cancels them", async ({ app, page, world }) => {
  await openWithReminders(app, world);
  await app.openTab("Account");
  await app.tapButton("Notification settings");

  await page.getByRole("switch", { name: "Payment reminders" }).click();

  await expect.poll(() => listReminderIds(app)).toEqual([]);
});

test("signing out cancels the reminders", async ({ app, page, world }) => {
  await openWithReminders(app, world);

  await signOut(app, page);

  expect(await listReminderIds(app)).toEqual([]);
});

test("a tap on a reminder starts the app on its loan", async ({ app, page, world }) => {
  const { reminderIds } = await openWithReminders(app, world);

  await page.evaluate((id) => window.devPhone.tapNotificationBeforeLaunch(id), reminderIds[0]);
  await app.open();

  await expect(page.getByRole("button", { name: "Pay installment 2" })).toBeVisible();
});

test("permission is not requested until there is an application", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world);
  await app.openAs(customer);
  await app.openTab("Account");
  await app.tapButton("Notification settings");
  const allowButton = page.getByRole("button", { name: "Allow notifications" });
  await expect(allowButton).toBeVisible();

  await createBorrower(world, { customer });

  await expect(allowButton).toBeHidden();
});

test("reminders start once a denied permission is granted in the settings", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer, { notificationsDenied: true });
  await app.openTab("Account");
  await app.tapButton("Notification settings");

  await app.tapButton("Open settings");

  await expect.poll(() => listReminderIds(app)).toHaveLength(REMINDER_COUNT);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect, type Page } from "@playwright/test";
import { type Customer, signIn } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";

/** Opens the app, and waits until it has read the feed and its socket is ready for the next event. */
async function openAndListen(app: AppDriver, page: Page, customer: Customer) {
  const socketReady = page.waitForEvent("websocket").then((socket) => socket.waitForEvent("framereceived"));
  await app.openAs(customer);
  await socketReady;
  await app.waitUntilCached("GET /notifications");
  await app.waitUntilCached("GET /me");
}

async function listShownTitles(app: AppDriver) {
  const { notifications } = await app.getPhoneState();
  return notifications.map((notification) => notification.title);
}

test("a new event is announced on the phone, and earlier ones are not", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await openAndListen(app, page, customer);

  await payLoan(fromPesos(500));

  await expect.poll(() => listShownTitles(app)).toEqual(["We received your payment"]);
});

test("a tap on a payment's notification opens its receipt", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await openAndListen(app, page, customer);
  await payLoan(fromPesos(500));
  await expect.poll(() => listShownTitles(app)).toHaveLength(1);
  const [notification] = (await app.getPhoneState()).notifications;

  await page.evaluate((id) => window.devPhone.tapNotification(id), notification.id);

  await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible();
});

test("a kind that is turned off is not announced", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await customer.api.patch("/me", { notificationSettings: { payment_result: false } });
  await openAndListen(app, page, customer);

  await payLoan(fromPesos(500));
  await signIn(world, customer.phone);

  await expect.poll(() => listShownTitles(app)).toEqual(["New sign-in to your account"]);
});

test("the feed marks only the items that arrived since it was last read", async ({ app, page, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await customer.api.post("/notifications/read", { through: world.server.clock.now() });
  await payLoan(fromPesos(500));
  await app.openAs(customer);

  await app.tapCard("Notifications");

  await expect(page.getByRole("button", { name: /Unread$/ })).toHaveText([/We received your payment/]);
});

test("opening the feed marks it read", async ({ app, world }) => {
  const { customer } = await createBorrower(world);
  expect((await customer.api.get("/home")).unreadCount).toBe(2);
  await app.openAs(customer);

  await app.tapCard("Notifications");

  await expect.poll(() => customer.api.get("/home")).toMatchObject({ unreadCount: 0 });
});

test("a setting that cannot be saved moves back, with a message", async ({ app, page, world }) => {
  await app.openAs(await signIn(world));
  await app.openTab("Account");
  await app.tapButton("Notification settings");
  const raffleSwitch = page.getByRole("switch", { name: "Raffle entries" });
  await expect(raffleSwitch).toBeChecked();
  await app.setPhoneSettings({ offline: true });

  await raffleSwitch.click();

  await expect(app.getAlert("We couldn't reach our server")).toBeVisible();
  await expect(raffleSwitch).toBeChecked();
});

test("the feed skips an item of a type that only a newer server knows", async ({ app, world }) => {
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(500));
  await app.prependUnknownItem("/notifications");
  await app.openAs(customer);

  await app.tapCard("Notifications");

  await expect(app.getText("We received your payment")).toBeVisible();
  await app.restoreApi();
});

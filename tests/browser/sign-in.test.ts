import { expect } from "@playwright/test";
import { createVerifiedCustomer, DUBAI, readOtp, signIn } from "../support/customers.ts";
import { test } from "./support/fixtures.ts";
import { signInThroughScreens, submitPhone } from "./support/sign-in.ts";

const PHONE = "+639171234567";

async function readWrongOtp(world) {
  return (await readOtp(world, PHONE)) === "000000" ? "111111" : "000000";
}

test("acceptance check 1: a +1 number shows an error and no code is sent", async ({ app, page, world }) => {
  const apiRequests = [];
  page.on("request", (request) => request.url().startsWith(world.url) && apiRequests.push(request.url()));
  await app.open();

  await app.fillField("Mobile number", "+1 415 555 0123");
  await app.tapButton("Send code");

  await expect(app.getAlert("Use a Philippine (+63) mobile number")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Mobile number" })).toBeFocused();
  await app.expectAccessible();
  expect(apiRequests).toEqual([]);
});

test("a new number goes on to profile setup", async ({ app, page, world }) => {
  await app.open();
  await submitPhone(app, "(0917) 123-4567");
  await expect(app.getText("We sent a code to +63 917 123 4567.")).toBeVisible();
  await app.expectAccessible();

  await app.fillField("6-digit code", await readOtp(world, PHONE));

  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});

test("a returning customer goes to Home", async ({ app, page, world }) => {
  await createVerifiedCustomer(world, { phone: PHONE });
  await app.open();

  await signInThroughScreens(app, world, PHONE);

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  await app.expectAccessible();
});

test("pasting the whole SMS signs in", async ({ app, world }) => {
  await app.open();
  await submitPhone(app, PHONE);
  const { items } = await world.api.get(`/dev/sms?phone=${encodeURIComponent(PHONE)}`);

  await app.fillField("6-digit code", items[0].text);

  await expect(app.getText("Set up your profile")).toBeVisible();
});

test("five wrong codes lock sign-in for 15 minutes", async ({ app, page, world }) => {
  await page.clock.install();
  await app.open();
  await submitPhone(app, PHONE);
  const wrongCode = await readWrongOtp(world);

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await app.fillField("6-digit code", wrongCode);
    await expect(app.getAlert(`Tries left: ${attemptsLeft}.`)).toBeVisible();
  }
  await app.fillField("6-digit code", wrongCode);

  await expect(app.getText("Too many wrong codes. Try again in 15 minutes.")).toBeVisible();
  await page.clock.fastForward("15:01");
  await expect(page.getByRole("button", { name: "Resend code" })).toBeVisible();
});

test("another code can be requested after 60 seconds", async ({ app, page, world }) => {
  await page.clock.install();
  await app.open();
  await submitPhone(app, PHONE);
  await expect(app.getText(/Resend code in \d+ s/)).toBeVisible();

  await world.advanceClock(61_000);
  await page.clock.fastForward(61_000);
  await app.tapButton("Resend code");

  await expect(app.getAlert("We sent a new code")).toBeVisible();
  expect((await world.api.get(`/dev/sms?phone=${encodeURIComponent(PHONE)}`)).items).toHaveLength(2);
});

test("an unreachable server is reported, and tried again without a tap", async ({ app }) => {
  await app.open();
  await app.blockApi();
  await app.fillField("Mobile number", PHONE);
  await app.tapButton("Send code");
  await expect(app.getAlert("Can't sign in right now")).toBeVisible();

  await app.restoreApi();

  await expect(app.getText("Check your texts")).toBeVisible();
});

test("going back and sending again returns to the code that is still valid", async ({ app, world }) => {
  await app.open();
  await submitPhone(app, PHONE);
  const code = await readOtp(world, PHONE);

  await app.tapButton("Back");
  await app.tapButton("Send code");
  await app.fillField("6-digit code", code);

  await expect(app.getText("Set up your profile")).toBeVisible();
});

test("the phone's position is sent with the sign-in", async ({ app, world }) => {
  const customer = await signIn(world, PHONE, { location: DUBAI });
  await app.open({ abroad: true });

  await signInThroughScreens(app, world, PHONE);

  expect((await customer.api.get("/me")).isLocationBlocked).toBe(true);
});

test("a language chosen before sign-in is stored with the customer", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world, { phone: PHONE });
  await app.open();

  await app.tapButton("Filipino");
  await app.fillField("Mobile number", PHONE);
  await app.tapButton("Ipadala ang code");
  await expect(app.getText("Tingnan ang text namin")).toBeVisible();
  await app.fillField("6-digit na code", await readOtp(world, PHONE));

  await expect(page.getByRole("tab", { name: "Produkto" })).toBeVisible();
  expect((await customer.api.get("/me")).language).toBe("fil");
});

test("a new phone takes the customer's stored language at sign-in", async ({ app, page, world }) => {
  const customer = await createVerifiedCustomer(world, { phone: PHONE });
  await customer.api.patch("/me", { language: "fil" });
  await app.open();

  await signInThroughScreens(app, world, PHONE);

  await expect(page.getByRole("tab", { name: "Produkto" })).toBeVisible();
});

test.describe("on a server that requires a newer app", () => {
  test.use({ worldOptions: { environment: { MIN_APP_VERSION: "99.0.0" } } });

  test("the app asks to be updated", async ({ app }) => {
    await app.open();
    await app.fillField("Mobile number", PHONE);
    await app.tapButton("Send code");

    await expect(app.getText("Update the app")).toBeVisible();
    await expect(app.getText("Install version 99.0.0 or newer")).toBeVisible();
    await app.expectAccessible();
  });
});

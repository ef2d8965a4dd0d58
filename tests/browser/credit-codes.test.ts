import { MINUTE_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../support/credit-line.ts";
import { blockByLocation } from "../support/customers.ts";
import { countUnusedCodes, getCreditCode, readCreditCode, requestCreditCode } from "./support/credit-line.ts";
import { test } from "./support/fixtures.ts";

/** Leaves a code for ₱1,000 on screen. */
async function showNewCode(app, page, world) {
  const luz = await createLineHolder(world);
  await app.openAs(luz.customer);
  await requestCreditCode(app, "1,000");
  return { luz, code: await readCreditCode(page) };
}

test("a credit code is 3 taps from Home, with no scrolling", async ({ app, page, world }) => {
  await app.openAs((await createLineHolder(world)).customer);

  await app.tapCard("Credit line");
  await expect(app.getCard("Use credit")).toBeInViewport({ ratio: 1 });
  await app.tapButton("Use credit");
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("1000");
  await app.tapButton("Get code");

  await expect(getCreditCode(page)).toBeInViewport();
  await expect(page.getByRole("img", { name: "QR code" })).toBeInViewport({ ratio: 1 });
});

test("a refused unlock gives no code", async ({ app, world }) => {
  await app.openAs((await createLineHolder(world)).customer, { unlockRefused: true });

  await requestCreditCode(app, "1,000");

  await expect(app.getAlert("Unlock your phone to see a code")).toBeVisible();
  expect(await countUnusedCodes(world)).toBe(0);
});

test("a refused unlock does not show a live code again", async ({ app, page, world }) => {
  await showNewCode(app, page, world);
  await app.tapButton("Back");
  await app.setPhoneSettings({ unlockRefused: true });

  await app.tapButton("Show code");

  await expect(app.getAlert("Unlock your phone to see a code")).toBeVisible();
  await expect(getCreditCode(page)).toBeHidden();
});

test("a live code shows again after a restart with no connection", async ({ app, page, world }) => {
  const { code } = await showNewCode(app, page, world);
  await app.waitUntilCached('"status":"issued"');
  await expect.poll(async () => (await app.readStorage()).secure).toContain(code);

  await app.open({ offline: true });
  await app.tapCard("Credit line");
  await app.tapButton("Show code");

  expect(await readCreditCode(page)).toBe(code);
});

test("a code is never in unencrypted storage", async ({ app, page, world }) => {
  const { code } = await showNewCode(app, page, world);

  await app.waitUntilCached('"status":"issued"');

  expect((await app.readStorage()).plain).not.toContain(code);
});

test("a code disappears when its time runs out, with no connection", async ({ app, page, world }) => {
  await page.clock.install();
  await showNewCode(app, page, world);
  await app.setPhoneSettings({ offline: true });

  await page.clock.fastForward(15 * MINUTE_MS);

  await expect(app.getText("This code has expired")).toBeVisible();
  await expect(getCreditCode(page)).toBeHidden();
});

test("a code changes to used on a network that blocks the socket", async ({ app, page, world }) => {
  await page.routeWebSocket("**/live", (socket) => socket.close());
  const { luz, code } = await showNewCode(app, page, world);

  await luz.store.api.post("/pos/confirmations", { code, amount: fromPesos(1_000) });

  await expect(app.getText("Code used")).toBeVisible();
  await app.tapButton("Done");
  await expect(app.getText("Limit ₱20,000 · ₱990.00 used")).toBeVisible();
});

test("a code that a newer one has voided says so", async ({ app, page, world }) => {
  const { luz } = await showNewCode(app, page, world);

  await luz.createCode(fromPesos(2_000));

  await expect(app.getText("This code was cancelled")).toBeVisible();
  await expect(getCreditCode(page)).toBeHidden();
});

test("a customer who is blocked by location is offered a new check instead of a code", async ({
  app,
  world,
}) => {
  const { customer } = await createLineHolder(world);
  await blockByLocation(world, customer);
  await app.openAs(customer);

  await app.tapCard("Credit line");
  await app.tapButton("Use credit");

  await expect(app.getCard("Check my location again")).toBeVisible();
});

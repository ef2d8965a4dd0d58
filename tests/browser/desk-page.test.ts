import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, requestOtp, signIn, submitKyc } from "../support/customers.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { createStore } from "../support/stores.ts";
import { DESK_VIEWPORT, getDeskRow } from "./support/desk.ts";
import { test } from "./support/fixtures.ts";

test.use({ viewport: DESK_VIEWPORT });

/** Sends a text, and waits until a refresh has brought it into the page. Returns its code's button. */
async function waitForNewSms(page, world) {
  const codeButton = page.getByRole("button", { name: await requestOtp(world, "0917 123 4567") });
  await codeButton.waitFor();
  return codeButton;
}

test("a new sign-in code appears by itself and can be copied", async ({ world, page }) => {
  await page.goto(`${world.url}/dev`);
  const codeButton = await waitForNewSms(page, world);
  await codeButton.click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await codeButton.innerText());
});

test("a new queue row leaves typed text and the focus in their own row", async ({ world, page }) => {
  await submitKyc(await signIn(world), { fullName: "First Applicant" });
  await page.goto(`${world.url}/dev`);
  const noteField = getDeskRow(page, "Operator", "First Applicant").getByLabel("Note");
  await noteField.fill("The photo");
  await submitKyc(await signIn(world), { fullName: "Second Applicant" });
  await expect(getDeskRow(page, "Operator", "Second Applicant").getByLabel("Note")).toHaveValue("");
  await page.keyboard.type(" is blurred");
  await expect(noteField).toHaveValue("The photo is blurred");
});

test("a refusal stays in its opened row, in the SQL's own words, with what was typed", async ({
  world,
  page,
}) => {
  await createLineHolder(world);
  await page.goto(`${world.url}/dev`);
  const row = getDeskRow(page, "Servicing", "Luz Halimbawa");
  await row.locator("summary").click();
  await row.getByLabel("Monthly rate").fill("2.5");
  await row.getByRole("button", { name: "Set terms" }).click();
  await waitForNewSms(page, world);
  await expect(row.getByRole("status")).toContainText("monthly_rate cannot be 2.5. Give a fraction");
  await expect(row.getByRole("textbox", { name: "Monthly rate" })).toHaveValue("2.5");
});

test("names and store names stay text", async ({ world, page }) => {
  const markup = `"><i id=injected>x</i>`;
  const customer = await createVerifiedCustomer(world, { fullName: `Luz ${markup}` });
  const store = await createStore(world, { name: `Store ${markup}` });
  await createBorrower(world, { customer, store });
  await customer.api.post("/applications", (await createApplicant(world, { customer, store })).request);
  await page.goto(`${world.url}/dev`);
  await expect(getDeskRow(page, "Operator", `Luz ${markup}`)).toContainText(`Store ${markup}`);
  await expect(page.locator("#injected")).toHaveCount(0);
});

test("a scenario's button tells the number and the next step", async ({ world, page }) => {
  await page.goto(`${world.url}/dev`);
  await page.getByRole("button", { name: "Set up check 2" }).click();
  await expect(page.getByText("Sign in with 0900 002 0001. Look at Home.")).toBeInViewport();
});

test("the desk says when the server stops answering", async ({ world, page }) => {
  await page.goto(`${world.url}/dev`);
  await page.context().setOffline(true);
  await expect(page.getByText("The server is not answering")).toBeInViewport();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing on the ${colorScheme} desk`, async ({ world, page }) => {
    await createBorrower(world);
    await submitKyc(await signIn(world));
    await world.setClock("2027-02-16");
    await page.emulateMedia({ colorScheme });
    await page.goto(`${world.url}/dev`);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}

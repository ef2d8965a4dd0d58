import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createBorrower } from "../support/loans.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

const APP_RETURN_URL = "lendingsavings://payment-return";

async function createPendingPayment() {
  const world = await createTestWorld({ environment: { APP_RETURN_URL } });
  const luz = await createBorrower(world);
  const repayment = await luz.startPayment(2_120_00);
  const readPage = async (query = "") => (await fetch(repayment.checkoutUrl + query)).text();
  return { world, luz, repayment, readPage };
}

function findRedirectUrl(page) {
  const [, escapedUrl] = /content="0; url=([^"]*)"/.exec(page);
  return escapedUrl.replace(/&#(\d+);/g, (_entity, codePoint) => String.fromCodePoint(codePoint));
}

test("a pending payment's page leads straight to the provider", async () => {
  const { world, repayment, readPage } = await createPendingPayment();
  expect(findRedirectUrl(await readPage())).toBe(`${world.url}/dev/payments/${repayment.providerRef}`);
});

test("returning from the provider leads to the app and settles nothing", async () => {
  const { luz, repayment, readPage } = await createPendingPayment();
  expect(findRedirectUrl(await readPage("?returned=1&status=succeeded"))).toBe(
    `${APP_RETURN_URL}?repaymentId=${repayment.id}`,
  );
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({ status: "pending" });
});

test.each(["succeeded", "failed"])("once a payment has %s, its page leads to the app", async (outcome) => {
  const { world, repayment, readPage } = await createPendingPayment();
  await reportOutcome(world, repayment, outcome);
  expect(findRedirectUrl(await readPage())).toBe(`${APP_RETURN_URL}?repaymentId=${repayment.id}`);
});

test("the page is in the customer's language", async () => {
  const { luz, readPage } = await createPendingPayment();
  await luz.customer.api.patch("/me", { language: "fil" });
  expect(await readPage()).toMatch(/<html lang="fil">.*₱2,120\.00.*Ituloy ang pagbabayad/s);
});

test("markup in the provider's URL stays text", async () => {
  const { world, readPage } = await createPendingPayment();
  const providerCheckoutUrl = `${world.url}/?a="><script>alert(1)</script>`;
  await world.db.updateTable("repayments").set({ providerCheckoutUrl }).execute();
  expect(findRedirectUrl(await readPage())).toBe(providerCheckoutUrl);
  expect(await readPage()).not.toContain("<script");
});

test("the page creates the checkout that a crash left unrecorded", async () => {
  const { world, repayment, readPage } = await createPendingPayment();
  await world.db
    .updateTable("repayments")
    .set({ providerCheckoutId: null, providerCheckoutUrl: null })
    .execute();
  expect(findRedirectUrl(await readPage())).toContain(`/dev/payments/${repayment.providerRef}`);
});

test("an unknown payment's page is a 404", async () => {
  const world = await createTestWorld();
  expect((await world.api.send("GET", `/pay/${randomUUID()}`)).status).toBe(404);
});

test("the page forbids framing by another site", async () => {
  const { repayment } = await createPendingPayment();
  const { headers } = await fetch(repayment.checkoutUrl);
  expect(headers.get("content-security-policy")).toContain("frame-ancestors 'self'");
});

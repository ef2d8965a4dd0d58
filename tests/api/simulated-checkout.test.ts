import { beforeEach, expect, test } from "vitest";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createDeposit, toFundingRequest } from "../support/deposits.ts";
import { createTestWorld } from "../support/test-world.ts";

const IFRAME_HEADERS = { "sec-fetch-dest": "iframe" };

let world, customer, repayment;

beforeEach(async () => {
  world = await createTestWorld();
  customer = await createVerifiedCustomer(world);
  repayment = await customer.api.post("/repayments", toFundingRequest(await createDeposit(customer)));
});

/** Submits the checkout page's form as a browser would. */
async function pressButton(label) {
  const page = await world.api.get(`/dev/payments/${repayment.providerRef}`);
  const [, action] = /action="([^"]+)"/.exec(page);
  const [, outcome] = new RegExp(`value="(\\w+)">${label}<`).exec(page);
  return fetch(world.url + action, {
    method: "POST",
    body: new URLSearchParams({ outcome }),
    redirect: "manual",
  });
}

test("the checkout page shows the amount", async () => {
  expect(await world.api.get(`/dev/payments/${repayment.providerRef}`)).toContain("₱10,000.00");
});

test("an unknown reference has no checkout page", async () => {
  expect(await world.api.send("GET", "/dev/payments/UNKNOWN")).toMatchObject({ status: 404 });
});

test.each([
  ["Pay successfully", "succeeded"],
  ["Fail the payment", "failed"],
  ["Cancel", "failed"],
  ["Give no answer", "pending"],
])('"%s" leaves the repayment %s', async (label, status) => {
  await pressButton(label);
  expect(await customer.api.get(`/repayments/${repayment.id}`)).toMatchObject({ status });
});

test("a choice redirects to the server's payment page", async () => {
  const response = await pressButton("Give no answer");
  expect(response.headers.get("location")).toBe(`${repayment.checkoutUrl}?returned=1`);
});

test("inside an iframe, the payment page returns to the browser app", async () => {
  const page = await world.api.get(`/pay/${repayment.id}?returned=1`, undefined, IFRAME_HEADERS);
  expect(page).toContain('"/dev/payment-return?repaymentId');
});

test("only local pages may frame the payment page", async () => {
  const { headers } = await world.api.send("GET", `/pay/${repayment.id}`, undefined, IFRAME_HEADERS);
  expect(headers.get("content-security-policy")).toContain(
    "frame-ancestors http://localhost:* http://127.0.0.1:*;",
  );
});

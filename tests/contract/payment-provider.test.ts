// What the server assumes of a PaymentProvider. To test an adapter: SANDBOX=path/to/module.ts npm run test:contract
import { pathToFileURL } from "node:url";
import { MINUTE_MS } from "@lending/core/day.ts";
import { toCentavos } from "@lending/core/money.ts";
import { generateCode } from "@lending/server/random-code.ts";
import { afterAll, expect, test } from "vitest";
import type { Sandbox } from "./sandbox.ts";

const { SANDBOX } = process.env;
const { openSandbox } = await import(SANDBOX ? pathToFileURL(SANDBOX).href : "./simulated-sandbox.ts");
const sandbox: Sandbox = await openSandbox();
const provider = sandbox.paymentProvider;
const { signal } = new AbortController();
afterAll(() => sandbox.close());

/** 1024.10 × 100 is 102409.99999999999, so an adapter that converts through a float gets this amount wrong. */
const AMOUNT = toCentavos(102_410);

async function createCheckout() {
  const request = { reference: generateCode(12), amount: AMOUNT, returnUrl: "https://lender.example/pay" };
  const checkout = await provider.createCheckout(request, signal);
  return { ...request, ...checkout, request, key: { reference: request.reference, checkoutId: checkout.id } };
}

function buildExpectedSuccess({ reference }: { reference: string }) {
  return { reference, status: "succeeded", amount: AMOUNT, paidAt: expect.any(Date) };
}

test("a checkout has an id and a web page", async () => {
  expect(await createCheckout()).toMatchObject({
    id: expect.stringMatching(/./),
    url: expect.stringMatching(/^https?:/),
  });
});

test("a repeated reference returns the first checkout", async () => {
  const { request, id, url } = await createCheckout();
  expect(await provider.createCheckout(request, signal)).toEqual({ id, url });
});

test("an unpaid checkout is pending", async () => {
  const { key } = await createCheckout();
  expect(await provider.getPaymentResult(key, signal)).toBe("pending");
});

test("an unknown checkout is failed", async () => {
  const reference = generateCode(12);
  const result = await provider.getPaymentResult({ reference, checkoutId: null }, signal);
  expect(result).toEqual({ reference, status: "failed" });
});

test("a success webhook gives our reference and the exact amount", async () => {
  const checkout = await createCheckout();
  const { rawBody, headers } = await sandbox.completeCheckout(checkout, "succeeded");
  expect(await provider.parseWebhook(rawBody, headers, signal)).toEqual([buildExpectedSuccess(checkout)]);
});

test("a redelivered webhook gives its result again", async () => {
  const checkout = await createCheckout();
  const { rawBody, headers } = await sandbox.completeCheckout(checkout, "succeeded");
  await provider.parseWebhook(rawBody, headers, signal);
  expect(await provider.parseWebhook(rawBody, headers, signal)).toEqual([buildExpectedSuccess(checkout)]);
});

test("a failure webhook gives our reference", async () => {
  const checkout = await createCheckout();
  const { rawBody, headers } = await sandbox.completeCheckout(checkout, "failed");
  const results = await provider.parseWebhook(rawBody, headers, signal);
  expect(results).toEqual([{ reference: checkout.reference, status: "failed" }]);
});

test("a webhook without its headers is invalid", async () => {
  const { rawBody } = await sandbox.completeCheckout(await createCheckout(), "succeeded");
  expect(await provider.parseWebhook(rawBody, {}, signal)).toBe("invalid");
});

test("a webhook with a forged signature is invalid", async () => {
  const { rawBody, headers } = await sandbox.completeCheckout(await createCheckout(), "succeeded");
  const forgedHeaders = Object.fromEntries(Object.keys(headers).map((name) => [name, "forged"]));
  expect(await provider.parseWebhook(rawBody, forgedHeaders, signal)).toBe("invalid");
});

test.each(["", "{", "null"])("the unsigned body %j is invalid, and does not throw", async (body) => {
  expect(await provider.parseWebhook(Buffer.from(body), {}, signal)).toBe("invalid");
});

test("a success is found by its reference alone", async () => {
  const checkout = await createCheckout();
  await sandbox.completeCheckout(checkout, "succeeded");
  const result = await provider.getPaymentResult({ ...checkout.key, checkoutId: null }, signal);
  expect(result).toEqual(buildExpectedSuccess(checkout));
});

test("the status query and the webhook give the same paidAt", async () => {
  const checkout = await createCheckout();
  const { rawBody, headers } = await sandbox.completeCheckout(checkout, "succeeded");
  const results = await provider.parseWebhook(rawBody, headers, signal);
  expect([await provider.getPaymentResult(checkout.key, signal)]).toEqual(results);
});

test("paidAt has the right unit and time zone", async () => {
  const checkout = await createCheckout();
  await sandbox.completeCheckout(checkout, "succeeded");
  const { paidAt } = await provider.getPaymentResult(checkout.key, signal);
  expect(Math.abs(paidAt.getTime() - Date.now())).toBeLessThan(10 * MINUTE_MS);
});

test("cancelling an unpaid checkout does not make it succeed", async () => {
  const { key, reference } = await createCheckout();
  await provider.cancelCheckout(key, signal);
  expect(await provider.getPaymentResult(key, signal)).toBeOneOf([
    "pending",
    { reference, status: "failed" },
  ]);
});

test("cancelling a paid checkout does not hide its success", async () => {
  const checkout = await createCheckout();
  await sandbox.completeCheckout(checkout, "succeeded");
  await Promise.allSettled([provider.cancelCheckout(checkout.key, signal)]);
  expect(await provider.getPaymentResult(checkout.key, signal)).toEqual(buildExpectedSuccess(checkout));
});

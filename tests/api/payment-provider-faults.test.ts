import { MINUTE_MS } from "@lending/core/day.ts";
import { expect, test, vi } from "vitest";
import { readLedgerBalances } from "../support/books.ts";
import { createBorrower } from "../support/loans.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

const SHORT_TIMEOUT_MS = 50;

const FAULTS = [
  ["hangs", () => new Promise(() => {})],
  ["errs", () => Promise.reject(new Error("The gateway answered 502"))],
];

/** Luz has started a payment of ₱2,120. */
async function createPendingPayment() {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const luz = await createBorrower(world);
  return { world, luz, repayment: await luz.startPayment(2_120_00) };
}

/** Runs `operation` while one method of the simulated provider is replaced by `fault`. */
async function runWithFault(world, methodName, fault, operation) {
  const { providerTimeoutMs } = world.config;
  const method = vi.spyOn(world.server.context.paymentProvider, methodName).mockImplementation(fault);
  world.config.providerTimeoutMs = SHORT_TIMEOUT_MS;
  const result = await operation();
  expect(method).toHaveBeenCalled();
  method.mockRestore();
  world.config.providerTimeoutMs = providerTimeoutMs;
  return result;
}

test.each(["succeeded", "failed"])(
  "polling finds that a payment %s when its webhook is lost",
  async (status) => {
    const { world, luz, repayment } = await createPendingPayment();
    await reportOutcome(world, repayment, status, { deliver: false });
    await world.advanceClock(2 * MINUTE_MS);
    expect(await readRepayment(luz.customer, repayment)).toMatchObject({ status });
  },
);

test("polling finds money taken after a cancellation", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  await luz.customer.api.post(`/repayments/${repayment.id}/cancel`);
  await world.setClock("2027-01-16");
  await reportOutcome(world, repayment, "succeeded", { deliver: false });
  await world.setClock("2027-01-18");
  expect((await luz.getLoan()).outstanding).toBe(10_600_00);
});

test("polling backs off to four calls in the first quarter of an hour", async () => {
  const { world } = await createPendingPayment();
  const getPaymentResult = vi.spyOn(world.server.context.paymentProvider, "getPaymentResult");
  for (let minute = 0; minute < 15; minute += 1) await world.advanceClock(MINUTE_MS);
  expect(getPaymentResult).toHaveBeenCalledTimes(4);
});

test.each(FAULTS)(
  "a provider that %s at checkout gives a 503 and leaves nothing new pending",
  async (_name, fault) => {
    const { world, luz, repayment } = await createPendingPayment();
    const response = await runWithFault(world, "createCheckout", fault, () =>
      luz.customer.api.send("POST", "/repayments", { ...luz.target, amount: 500_00 }),
    );
    expect(response.body).toMatchObject({ status: 503, code: "payment_provider_unavailable" });
    expect((await luz.customer.api.get("/home")).pendingRepayments).toMatchObject([{ id: repayment.id }]);
  },
);

test.each(FAULTS)("a provider that %s does not prevent a cancellation", async (_name, fault) => {
  const { world, luz, repayment } = await createPendingPayment();
  const cancelled = await runWithFault(world, "cancelCheckout", fault, () =>
    luz.customer.api.post(`/repayments/${repayment.id}/cancel`),
  );
  expect(cancelled.status).toBe("failed");
});

test.each(FAULTS)("a provider that %s when polled is asked again later", async (_name, fault) => {
  const { world, luz, repayment } = await createPendingPayment();
  await reportOutcome(world, repayment, "succeeded", { deliver: false });
  await runWithFault(world, "getPaymentResult", fault, () => world.advanceClock(2 * MINUTE_MS));
  await world.advanceClock(10 * MINUTE_MS);
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({ status: "succeeded" });
});

test.each(FAULTS)("a provider that %s while verifying a webhook is told to retry", async (_name, fault) => {
  const { world } = await createPendingPayment();
  const response = await runWithFault(world, "parseWebhook", fault, () =>
    world.api.send("POST", "/webhooks/payments", {}),
  );
  expect(response.body).toMatchObject({ status: 503, code: "payment_provider_unavailable" });
});

test("a hanging poll does not delay midnight's work", async () => {
  const { world } = await createPendingPayment();
  const poll = Promise.withResolvers();
  const getPaymentResult = vi
    .spyOn(world.server.context.paymentProvider, "getPaymentResult")
    .mockReturnValue(poll.promise);
  world.config.providerTimeoutMs = MINUTE_MS;
  const clockMove = world.advanceClock(2 * MINUTE_MS);
  await expect.poll(() => getPaymentResult, { timeout: 20_000 }).toHaveBeenCalled();

  await world.server.clock.setTime(parseManilaTime("2027-02-16"));
  const dueWork = world.server.scheduler.runDueWork();
  await expect
    .poll(() => readLedgerBalances(world), { timeout: 20_000 })
    .toMatchObject({ penalty_income: -106_00 });
  poll.resolve("pending");
  await Promise.all([clockMove, dueWork]);
});

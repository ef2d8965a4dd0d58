import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { probeOwnership } from "../checks/ownership.ts";
import { getDayStartMs, parseDayNumber } from "../model/arithmetic.ts";
import type { Account, Checkout, Customer } from "../model/records.ts";
import { type Simulation, waitUntil } from "../simulation.ts";
import { runCheckout, settleConcurrently } from "./provider.ts";
import { recordCounterPayment } from "./servicing.ts";

interface PaymentRequest {
  targetType: string;
  targetId: string;
  amount: number;
}

/** The earliest and the latest time to pay, relative to the end of the due date. */
const PAYMENT_WINDOWS_MS = {
  early: [-30 * DAY_MS, -5 * DAY_MS],
  punctual: [-3 * DAY_MS, -MINUTE_MS],
  last_minute: [-5 * MINUTE_MS, 30 * SECOND_MS],
  late: [-2 * DAY_MS, 45 * DAY_MS],
  defaulting: [-2 * DAY_MS, 20 * DAY_MS],
} satisfies Record<Customer["habit"], [number, number]>;

export function waitForPaymentTime(simulation: Simulation, { habit }: Customer, dueDate: string) {
  const deadlineMs = getDayStartMs(parseDayNumber(dueDate) + 1);
  return waitUntil(simulation, deadlineMs + simulation.random.drawInteger(...PAYMENT_WINDOWS_MS[habit]));
}

/** Any amount that a customer may type, up to `maxAmount` where the ₱100 minimum allows. */
export function drawCustomAmount({ random }: Simulation, maxAmount: number, payoff: number) {
  return Math.min(payoff, Math.max(100_00, random.drawInteger(0, maxAmount)));
}

/** Returns without waiting for the outcome. */
export async function makePayment(simulation: Simulation, account: Account, request: PaymentRequest) {
  const { timeline, random, countEvent } = simulation;
  await probeOwnership(simulation, account.customer, "POST", "/repayments", request);
  const method = random.drawWeighted({ once: 86, twice: 7, cancelled: 3, counter: 4 });
  if (method === "counter") {
    return timeline.spawnTask(() => recordCounterPayment(simulation, account, request.amount));
  }

  const checkouts = [await startCheckout(simulation, account, request)];
  if (method === "cancelled") await cancelCheckout(simulation, checkouts[0]!);
  if (method === "twice") {
    countEvent("payments started twice");
    checkouts.push(await startCheckout(simulation, account, request));
    if (random.drawBoolean(0.5)) return settleConcurrently(simulation, checkouts);
  }
  for (const checkout of checkouts) timeline.spawnTask(() => runCheckout(simulation, checkout));
}

async function startCheckout(simulation: Simulation, account: Account, request: PaymentRequest) {
  const { customer } = account;
  const headers = { "idempotency-key": randomUUID() };
  const repayment = await customer.client.post("/repayments", request, headers);
  if (simulation.random.drawBoolean(0.05)) {
    const retried = await customer.client.post("/repayments", request, headers);
    assert.equal(retried.id, repayment.id, "A retried request created a second repayment");
  }
  await probeOwnership(simulation, customer, "POST", `/repayments/${repayment.id}/cancel`);
  const checkout: Checkout = {
    reference: repayment.providerRef,
    repaymentId: repayment.id,
    account,
    amount: request.amount,
    startedAtMs: simulation.timeline.getTime(),
    polledStatus: "pending",
    isPendingOnServer: true,
  };
  simulation.checkoutsByReference.set(checkout.reference, checkout);
  customer.checkouts.push(checkout);
  return checkout;
}

async function cancelCheckout(simulation: Simulation, checkout: Checkout) {
  await checkout.account.customer.client.post(`/repayments/${checkout.repaymentId}/cancel`);
  checkout.isPendingOnServer = false;
  simulation.countEvent("payments cancelled");
}

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { createSignedWebhook } from "@lending/dev-server/payments/webhook.ts";
import { createClient } from "../client.ts";
import type { Checkout } from "../model/records.ts";
import { drawFutureTime, type Simulation, spawnWithProbability, waitForServer } from "../simulation.ts";
import { reportResult } from "../stand-ins.ts";
import { reversePayment } from "./servicing.ts";

export const MAX_RESULT_DELAY_MS = 40 * DAY_MS;

/** Decides a checkout's outcome, and how the server hears of it. */
export async function runCheckout(simulation: Simulation, checkout: Checkout) {
  const { timeline, random, countEvent } = simulation;
  await timeline.sleepUntil(checkout.startedAtMs + drawCheckoutDuration(simulation));
  if (random.drawBoolean(0.06)) {
    countEvent("payments declined");
    checkout.polledStatus = "failed";
    await waitForServer(simulation);
    await sendWebhook(simulation, checkout, "failed");
    if (random.drawBoolean(0.6)) return;
    countEvent("payments taken after a decline");
  }
  takeMoney(simulation, checkout);
  await announceSuccess(simulation, checkout);
}

/** Takes the money of each checkout now, and sends their webhooks concurrently. */
export async function settleConcurrently(simulation: Simulation, checkouts: Checkout[]) {
  for (const checkout of checkouts) takeMoney(simulation, checkout);
  await Promise.all(checkouts.map((checkout) => sendWebhook(simulation, checkout, "succeeded")));
}

function drawCheckoutDuration({ random }: Simulation) {
  if (random.drawBoolean(0.88)) return random.drawLogUniform(5 * SECOND_MS, 20 * MINUTE_MS);
  return random.drawItem([HOUR_MS, HOUR_MS + 1, random.drawInteger(HOUR_MS, 30 * HOUR_MS)]);
}

function takeMoney(simulation: Simulation, checkout: Checkout) {
  const { timeline, random, countEvent } = simulation;
  const { repaymentId, account, startedAtMs } = checkout;
  const amount = random.drawBoolean(0.02) ? random.drawInteger(1, 2 * checkout.amount) : checkout.amount;
  const paidAtMs = timeline.getTime();
  const effectiveAtMs = paidAtMs - startedAtMs <= HOUR_MS ? startedAtMs : paidAtMs;
  const payment = { repaymentId, amount, paidAtMs, effectiveAtMs, isReported: false };
  checkout.payment = payment;
  account.payments.push(payment);
  countEvent("payments taken");
  if (amount !== checkout.amount) countEvent("payments taken for another amount");
  spawnWithProbability(simulation, 0.03, () => reversePayment(simulation, account, payment));
}

async function announceSuccess(simulation: Simulation, checkout: Checkout) {
  const { timeline, random, countEvent } = simulation;
  const delivery = random.drawWeighted({ prompt: 60, delayed: 15, repeated: 10, reordered: 5, dropped: 10 });
  countEvent(`webhooks ${delivery}`);
  if (delivery === "delayed")
    await timeline.sleepUntil(drawFutureTime(simulation, HOUR_MS, MAX_RESULT_DELAY_MS));
  checkout.polledStatus = "succeeded";
  if (delivery === "dropped") return;

  await waitForServer(simulation);
  const sendSuccess = () => sendWebhook(simulation, checkout, "succeeded");
  await Promise.all(delivery === "repeated" ? [sendSuccess(), sendSuccess()] : [sendSuccess()]);
  if (delivery !== "repeated" && delivery !== "reordered") return;

  await timeline.sleepUntil(drawFutureTime(simulation, SECOND_MS, MAX_RESULT_DELAY_MS));
  await waitForServer(simulation);
  await sendWebhook(simulation, checkout, delivery === "repeated" ? "succeeded" : "failed");
}

function sendWebhook(simulation: Simulation, checkout: Checkout, status: "succeeded" | "failed") {
  const result = reportResult(checkout, status);
  return createClient(simulation).post("/webhooks/payments", result, createSignedWebhook(result).headers);
}

import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { readCreditLine } from "../checks/reads.ts";
import { assertRefusal, assertSuccess, type Response } from "../client.ts";
import { applyRate } from "../model/arithmetic.ts";
import { computeCashback, modelCreditLine } from "../model/credit-line.ts";
import type { CreditLine, Purchase } from "../model/records.ts";
import { getToday, type Simulation, spawnWithProbability, waitBetween } from "../simulation.ts";
import { refundSale, type Sale, sendConfirmation } from "./store.ts";

const CODE_LIFETIME_MS = 15 * MINUTE_MS;

/** `view` is the line as the customer has just read it. */
export async function makePurchase(simulation: Simulation, line: CreditLine, view) {
  const amount = drawPrice(simulation, view.available);
  const response = await line.customer.client.send("POST", "/credit-line/codes", { amount });
  const expectedRefusal = findExpectedRefusal(view, amount);
  if (expectedRefusal) return assertPurchaseRefused(simulation, response, expectedRefusal);
  await presentCode(simulation, line, assertSuccess(response).code, amount);
}

function drawPrice({ random }: Simulation, available: number) {
  const price = random.drawBoolean(0.15)
    ? random.drawItem([available, available + 1])
    : Math.min(available, random.drawLogUniform(50_00, 60_000_00));
  return Math.max(1, price);
}

function findExpectedRefusal({ status, available }, amount: number) {
  if (status !== "active") return "line_not_active";
  return amount > available ? "over_available" : undefined;
}

async function presentCode(simulation: Simulation, line: CreditLine, code: string, amount: number) {
  const { timeline, random } = simulation;
  const expiresAtMs = timeline.getTime() + CODE_LIFETIME_MS;
  await waitBetween(simulation, 10 * SECOND_MS, 18 * MINUTE_MS);
  const store = random.drawItem(simulation.stores);
  const response = await sendConfirmation(simulation, store, code, amount);
  if (timeline.getTime() >= expiresAtMs)
    return assertPurchaseRefused(simulation, response, "purchase_code_expired");
  if (!response.isSuccess) {
    const view = await readCreditLine(simulation, line);
    return assertPurchaseRefused(simulation, response, findExpectedRefusal(view, amount) ?? "none");
  }
  const purchase = recordPurchase(simulation, line, amount);
  const sale: Sale = { store, confirmationId: response.body.id, refundable: amount };
  spawnWithProbability(simulation, 0.15, () => refundPurchase(simulation, purchase, sale));
}

function assertPurchaseRefused({ countEvent }: Simulation, response: Response, expectedCode: string) {
  assertRefusal(response, expectedCode);
  countEvent(`purchases refused: ${expectedCode}`);
}

function recordPurchase(simulation: Simulation, line: CreditLine, amount: number) {
  const { timeline, cashbackRate, countEvent } = simulation;
  const today = getToday(simulation);
  const { balance } = modelCreditLine(line, today);
  assert(balance + amount <= line.limit, `A purchase of ${amount} took line ${line.id} over its limit`);
  const cashback = computeCashback(line.customer, amount, cashbackRate, today);
  const purchase: Purchase = { timeMs: timeline.getTime(), amount, cashback, refunds: [] };
  line.purchases.push(purchase);
  countEvent("purchases made");
  if (cashback < applyRate(amount, cashbackRate)) countEvent("purchases with capped cashback");
  return purchase;
}

async function refundPurchase(simulation: Simulation, purchase: Purchase, sale: Sale) {
  const { timeline, random, countEvent } = simulation;
  do {
    await waitBetween(simulation, HOUR_MS, 300 * DAY_MS);
    const amount = random.drawItem([sale.refundable, random.drawInteger(1, sale.refundable)]);
    await refundSale(simulation, sale, amount);
    purchase.refunds.push({ timeMs: timeline.getTime(), amount });
    countEvent("purchase refunds");
  } while (sale.refundable > 0 && random.drawBoolean(0.5));
}

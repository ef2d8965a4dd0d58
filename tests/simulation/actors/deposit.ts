import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { toFundingRequest } from "../../support/deposits.ts";
import { probeOwnership } from "../checks/ownership.ts";
import { readDeposit } from "../checks/reads.ts";
import { assertSuccess } from "../client.ts";
import { getDayStartMs, parseDayNumber, scaleRate } from "../model/arithmetic.ts";
import { modelDeposit } from "../model/deposit.ts";
import type { Customer, Deposit } from "../model/records.ts";
import { getToday, type Simulation, waitBetween, waitUntil } from "../simulation.ts";
import { makePayment } from "./payments.ts";
import { decidePayout, requestPayout } from "./payouts.ts";

/** Funds a deposit and withdraws it. One that is found unfunded is discarded, although its money may be on the way. */
export async function runDeposit(simulation: Simulation, customer: Customer) {
  const deposit = await createDeposit(simulation, customer);
  if (simulation.random.drawBoolean(0.95)) await makePayment(simulation, deposit, toFundingRequest(deposit));
  await waitBetween(simulation, HOUR_MS, 20 * DAY_MS);
  const { maturesAt } = await readDeposit(simulation, deposit);
  if (maturesAt) await waitUntil(simulation, drawWithdrawalTime(simulation, maturesAt));

  while (!deposit.payout) {
    const { status } = await readDeposit(simulation, deposit);
    if (status === "awaiting_funding") return discardDeposit(simulation, deposit);
    await withdrawDeposit(simulation, deposit);
    await waitBetween(simulation, MINUTE_MS, 10 * DAY_MS);
  }
}

async function createDeposit(simulation: Simulation, customer: Customer) {
  const { random } = simulation;
  const { rates, earlyWithdrawalRate } = (await customer.client.get("/offers")).deposit;
  const termMonths = random.drawItem([6, 6, 6, 12, 12, 24, 60]);
  const { annualRate } = rates.find((rate) => rate.termMonths === termMonths);
  const terms = { principal: random.drawLogUniform(5_000_00, 20_000_000_00), termMonths, annualRate };
  const deposit: Deposit = {
    ...terms,
    kind: "deposit",
    id: (await customer.client.post("/deposits", terms)).id,
    customer,
    payments: [],
    earlyWithdrawalRate:
      scaleRate(earlyWithdrawalRate) < scaleRate(annualRate) ? earlyWithdrawalRate : annualRate,
  };
  customer.accounts.push(deposit);
  simulation.countEvent("deposits created");
  return deposit;
}

/** Often just before maturity, so that the deposit matures while the request waits for the operator. */
function drawWithdrawalTime({ timeline, random }: Simulation, maturesAt: string) {
  const maturityMs = getDayStartMs(parseDayNumber(maturesAt));
  return random.drawItem([
    random.drawInteger(timeline.getTime(), maturityMs),
    maturityMs - random.drawLogUniform(MINUTE_MS, 3 * DAY_MS),
    maturityMs + random.drawLogUniform(MINUTE_MS, 60 * DAY_MS),
  ]);
}

async function withdrawDeposit(simulation: Simulation, deposit: Deposit) {
  const payout = await requestPayout(simulation, deposit.customer, deposit.id);
  deposit.requestDay = getToday(simulation);
  const { status, withdrawal } = modelDeposit(deposit, deposit.requestDay);
  assert.equal(payout.amount, withdrawal, `Payout ${payout.id} differs from the deposit's value`);
  simulation.countEvent(`deposit withdrawals requested while ${status}`);
  const amount = await decidePayout(simulation, payout.id);
  if (amount > 0) deposit.payout = { day: getToday(simulation), amount };
  else deposit.requestDay = undefined;
}

async function discardDeposit(simulation: Simulation, deposit: Deposit) {
  const url = `/deposits/${deposit.id}`;
  await probeOwnership(simulation, deposit.customer, "DELETE", url);
  assertSuccess(await deposit.customer.client.send("DELETE", url));
  deposit.isDiscarded = true;
  simulation.countEvent("deposits discarded");
}

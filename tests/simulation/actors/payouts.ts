import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS } from "@lending/core/day.ts";
import { PAYOUT_DESTINATION } from "../../support/deposits.ts";
import { probeOwnership } from "../checks/ownership.ts";
import { readHome } from "../checks/reads.ts";
import { assertSuccess, sendOnceOnlyRequest } from "../client.ts";
import { modelMoneyOwed } from "../model/customer.ts";
import type { Customer } from "../model/records.ts";
import { getToday, type Simulation, waitBetween } from "../simulation.ts";
import { callOpsFunction, runOperatorSql, waitForOperator } from "./operator.ts";

/** Requests a deposit's withdrawal, or without `depositId` the money owed. */
export async function requestPayout(simulation: Simulation, customer: Customer, depositId?: string) {
  const request = { ...PAYOUT_DESTINATION, depositId };
  if (depositId) await probeOwnership(simulation, customer, "POST", "/payouts", request);
  return assertSuccess(
    await sendOnceOnlyRequest(simulation, () => customer.client.send("POST", "/payouts", request)),
  );
}

/** The operator sends what the queue shows, or declines. Returns the amount sent. */
export async function decidePayout(simulation: Simulation, payoutId: string) {
  await waitForOperator(simulation, HOUR_MS, 10 * DAY_MS);
  if (simulation.random.drawBoolean(0.85)) return sendQueuedPayout(simulation, payoutId);
  await callOpsFunction(simulation, "decline_payout($1, 'Wrong account number')", [payoutId]);
  return 0;
}

export async function claimMoneyOwed(simulation: Simulation, customer: Customer) {
  await waitBetween(simulation, DAY_MS, 30 * DAY_MS);
  const { owedToYou, pendingPayout } = await readHome(simulation, customer);
  if (owedToYou === 0 || pendingPayout) return;
  const payout = await requestPayout(simulation, customer);
  assert.equal(payout.amount, owedToYou, `Payout ${payout.id} differs from the money owed`);
  customer.requestedPayout = owedToYou;
  const sentAmount = await decidePayout(simulation, payout.id);
  customer.paidOut += sentAmount;
  customer.requestedPayout = 0;
}

export async function runDeletedCustomerPayouts(simulation: Simulation) {
  for (;;) {
    await waitBetween(simulation, 20 * DAY_MS, 60 * DAY_MS);
    for (const customer of simulation.customers) {
      if (!customer.isDeleted || modelMoneyOwed(customer, getToday(simulation)) === 0) continue;
      await waitForOperator(simulation, HOUR_MS, DAY_MS);
      const sentAmount = await sendQueuedPayout(simulation, customer.id);
      customer.paidOut += sentAmount;
      if (sentAmount > 0) simulation.countEvent("payouts to deleted customers");
    }
  }
}

/** Returns the amount sent, which is zero if the queue has no such row. */
async function sendQueuedPayout(simulation: Simulation, id: string): Promise<number> {
  const [row] = await runOperatorSql(
    simulation,
    "select amount, (amount * 100)::bigint as centavos from ops.payout_queue where id = $1",
    [id],
  );
  if (!row) return 0;
  await callOpsFunction(simulation, "record_payout($1, 'TRANSFER', $2)", [id, row.amount]);
  return row.centavos;
}

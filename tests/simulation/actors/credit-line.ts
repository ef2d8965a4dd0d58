import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS } from "@lending/core/day.ts";
import { readCreditLine } from "../checks/reads.ts";
import type { CreditLine, Customer } from "../model/records.ts";
import { type Simulation, spawnWithProbability, waitBetween } from "../simulation.ts";
import { callOpsFunction, toPesoText, waitForOperator } from "./operator.ts";
import { drawCustomAmount, makePayment, waitForPaymentTime } from "./payments.ts";
import { makePurchase } from "./purchase.ts";
import { changeCreditTerms, drawCreditLimit, freezeLineTemporarily } from "./servicing.ts";

/** Buys and pays for a few statement periods, then pays the line off and closes it, unless the customer defaults. */
export async function runCreditLine(simulation: Simulation, customer: Customer) {
  const { random } = simulation;
  const line = findOpenLine(customer) ?? (await openLine(simulation, customer));
  for (let remaining = random.drawLogUniform(1, 8); remaining > 0; remaining--) {
    spawnWithProbability(simulation, 0.15, () => changeCreditTerms(simulation, line));
    await runStatementPeriod(simulation, line);
  }
  if (customer.habit === "defaulting") return;
  await waitBetween(simulation, DAY_MS, 60 * DAY_MS);
  await payLine(simulation, line, "payoff");
  await waitBetween(simulation, HOUR_MS, 30 * DAY_MS);
  await closeLine(simulation, line);
}

function findOpenLine({ accounts }: Customer) {
  return accounts.filter((account) => account.kind === "credit_line").find((line) => !line.isClosed);
}

async function openLine(simulation: Simulation, customer: Customer) {
  const { monthlyRate } = (await customer.client.get("/offers")).credit;
  const application = await customer.client.post("/applications", { product: "credit", monthlyRate });
  await waitForOperator(simulation, HOUR_MS, 3 * DAY_MS);
  const limit = drawCreditLimit(simulation);
  const statementDay = simulation.random.drawInteger(1, 28);
  await callOpsFunction(simulation, "approve_application($1, credit_limit => $2, statement_day => $3)", [
    application.id,
    toPesoText(limit),
    statementDay,
  ]);
  const line: CreditLine = {
    kind: "credit_line",
    id: (await customer.client.get("/credit-line")).id,
    customer,
    payments: [],
    limit,
    statementDay,
    openingRate: monthlyRate,
    rateChanges: [],
    purchases: [],
  };
  customer.accounts.push(line);
  simulation.countEvent("credit lines opened");
  spawnWithProbability(simulation, 0.1, () => freezeLineTemporarily(simulation, line));
  return line;
}

async function runStatementPeriod(simulation: Simulation, line: CreditLine) {
  const { random } = simulation;
  let view;
  do {
    await waitBetween(simulation, HOUR_MS, 25 * DAY_MS);
    view = await readCreditLine(simulation, line);
    await makePurchase(simulation, line, view);
  } while (random.drawBoolean(0.2));
  await waitForPaymentTime(simulation, line.customer, view.statementDate);
  await payLine(
    simulation,
    line,
    random.drawWeighted({ minimumDue: 4, statementBalance: 2, payoff: 1, custom: 2 }),
  );
}

async function payLine(
  simulation: Simulation,
  line: CreditLine,
  choice: "minimumDue" | "statementBalance" | "payoff" | "custom",
) {
  const view = await readCreditLine(simulation, line);
  const amount = choice === "custom" ? drawCustomAmount(simulation, view.payoff, view.payoff) : view[choice];
  if (amount === 0) return;
  const target =
    choice === "statementBalance"
      ? { targetType: "statement", targetId: view.latestStatement.id }
      : { targetType: "credit_line", targetId: line.id };
  await makePayment(simulation, line, { ...target, amount });
}

async function closeLine(simulation: Simulation, line: CreditLine) {
  const { payoff } = await readCreditLine(simulation, line);
  const { isSuccess, description } = await line.customer.client.send("DELETE", "/credit-line");
  assert.equal(isSuccess, payoff === 0, description);
  line.isClosed = isSuccess;
  if (isSuccess) simulation.countEvent("credit lines closed");
}

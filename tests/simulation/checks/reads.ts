// Each function reads a route as the customer, checks the reply against the model, and returns it.
import assert from "node:assert/strict";
import { sumBy } from "../model/arithmetic.ts";
import { modelCreditLine, sumCashbackThisMonth } from "../model/credit-line.ts";
import { modelAccount, modelMoneyOwed } from "../model/customer.ts";
import { modelDeposit } from "../model/deposit.ts";
import { modelLoan } from "../model/loan.ts";
import type { Account, CreditLine, Customer, Deposit, Loan } from "../model/records.ts";
import { getToday, type Simulation } from "../simulation.ts";
import { probeOwnership } from "./ownership.ts";

/** Compares only the keys of `expected`. A failure prints the history of `accounts`, which the figures come from. */
export function assertMatchesModel(
  simulation: Simulation,
  accounts: Account[],
  actual: object,
  expected: object,
) {
  for (const [key, value] of Object.entries(expected)) {
    if (actual[key] === value) continue;
    const records = accounts.map((account) => ({ ...account, customer: account.customer.id }));
    assert.fail(`${key} is ${actual[key]}, and the model expects ${value} from ${JSON.stringify(records)}`);
  }
  simulation.countEvent("checks against the model");
}

export async function readLoan(simulation: Simulation, loan: Loan) {
  const view = await readAccount(simulation, loan, `/loans/${loan.id}`);
  const { balance, payoff, penalties } = modelLoan(loan, getToday(simulation));
  const actual = { ...view, penalties: sumBy(view.installments, (installment) => installment.penalty) };
  assertMatchesModel(simulation, [loan], actual, { outstanding: balance, payoff, penalties });
  return view;
}

export async function readCreditLine(simulation: Simulation, line: CreditLine) {
  const view = await readAccount(simulation, line, `/credit-line?creditLineId=${line.id}`);
  const today = getToday(simulation);
  const { balance, payoff } = modelCreditLine(line, today);
  const actual = { ...view, isFrozenByOperator: view.freezeReason === "operator" };
  assertMatchesModel(simulation, [line], actual, {
    used: balance,
    payoff,
    available: Math.max(0, line.limit - balance),
    cashbackThisMonth: sumCashbackThisMonth(line.customer, today),
    isFrozenByOperator: line.isFrozenByOperator ?? false,
  });
  return view;
}

export async function readDeposit(simulation: Simulation, deposit: Deposit) {
  const view = await readAccount(simulation, deposit, `/deposits/${deposit.id}`);
  const { status, balance, withdrawal } = modelDeposit(deposit, getToday(simulation));
  const actual = { ...view, withdrawal: view.withdrawal?.total };
  assertMatchesModel(simulation, [deposit], actual, { status, balance, withdrawal });
  return view;
}

export async function readHome(simulation: Simulation, customer: Customer) {
  const home = await customer.client.get("/home");
  const today = getToday(simulation);
  const actual = {
    owedToYou: home.owedToYou,
    totalBalance: sumBy(home.accounts, (account) => account.balance),
    pendingCount: home.pendingRepayments.length,
  };
  assertMatchesModel(simulation, customer.accounts, actual, {
    owedToYou: modelMoneyOwed(customer, today),
    totalBalance: sumBy(customer.accounts, (account) => modelAccount(account, today).balance),
    pendingCount: customer.checkouts.filter((checkout) => checkout.isPendingOnServer).length,
  });
  return home;
}

async function readAccount(simulation: Simulation, { customer }: Account, url: string) {
  await probeOwnership(simulation, customer, "GET", url);
  return customer.client.get(url);
}

import assert from "node:assert/strict";
import { DAY_MS } from "@lending/core/day.ts";
import { auditBooks } from "@lending/server/features/audit/audit-books.ts";
import { sql } from "kysely";
import { sumBy } from "../model/arithmetic.ts";
import { getRemainingCashback } from "../model/credit-line.ts";
import { modelAccount, modelMoneyOwed } from "../model/customer.ts";
import { type Account, type Customer, listCreditedPayments } from "../model/records.ts";
import { getToday, type Simulation, waitUntil } from "../simulation.ts";
import { assertInvariants } from "./invariants.ts";
import { assertMatchesModel } from "./reads.ts";

export async function runMonthlyChecks(simulation: Simulation) {
  for (;;) {
    await waitUntil(simulation, simulation.timeline.getTime() + 30 * DAY_MS);
    await checkBooks(simulation);
  }
}

/** The model counts a payment once the server has been told, so this proves that it was told of them all. */
export async function checkFinalBooks(simulation: Simulation) {
  await checkBooks(simulation);
  for (const { reference, payment } of simulation.checkoutsByReference.values()) {
    assert(!payment || payment.isReported, `Payment ${reference} was taken and never credited`);
  }
}

async function checkBooks(simulation: Simulation) {
  const { host, db, countEvent } = simulation;
  await host.runDueWork();
  assert.deepEqual(await auditBooks(host.getServer().context), [], "The audit found discrepancies");
  await assertJournalMatchesModel(simulation);
  await assertInvariants(db);
  countEvent("checks of the whole book");
}

/** Compares each customer's share of the ledger with the money that the simulation saw move. */
async function assertJournalMatchesModel(simulation: Simulation) {
  const { rows } = await sql`
    with queue as materialized (
      select user_id, (amount * 100)::bigint as amount from ops.payout_queue where kind <> 'deposit')
    select users.id,
      (select coalesce(sum(balance), 0)::bigint from accounts where user_id = users.id) as balance,
      coalesce((select amount from queue where user_id = users.id), 0) as queued_payout,
      ${sumDebits("cash")} as cash,
      -${sumDebits("owed_to_stores")} as owed_to_stores,
      -${sumDebits("owed_to_customers")} - ${sumDebits("owed_by_customers")} as owed_to_customer,
      -${sumDebits("penalty_income")} as penalties,
      ${sumDebits("cashback_expense")} as cashback
    from users
    left join accounts on accounts.user_id = users.id
    left join journal_entries on account_id = accounts.id
    group by users.id`.execute(simulation.db);
  const totalsByCustomer = new Map(rows.map((row) => [row.id, row]));
  for (const customer of simulation.customers) {
    const expected = modelLedgerTotals(customer, getToday(simulation));
    assertMatchesModel(simulation, customer.accounts, totalsByCustomer.get(customer.id), expected);
  }
}

/** Debits less credits. */
function sumDebits(ledgerAccount: string) {
  return sql`sum(case ${ledgerAccount}::ledger_account when debit then amount when credit then -amount else 0 end)::bigint`;
}

function modelLedgerTotals(customer: Customer, today: number) {
  const { accounts, paidOut } = customer;
  const positions = accounts.map((account) => modelAccount(account, today));
  const purchases = accounts.flatMap((account) => (account.kind === "credit_line" ? account.purchases : []));
  const loans = accounts.filter((account) => account.kind === "loan").filter((loan) => !loan.isRefunded);
  const refunds = purchases.flatMap((purchase) => purchase.refunds);
  return {
    balance: sumBy(positions, (position) => position.balance),
    queuedPayout: customer.isDeleted ? modelMoneyOwed(customer, today) : customer.requestedPayout,
    cash: sumBy(accounts, getNetCash) - paidOut,
    owedToStores: sumBy(loans, (loan) => loan.principal) + sumAmounts(purchases) - sumAmounts(refunds),
    owedToCustomer: sumBy(positions, (position) => position.excess) - paidOut,
    penalties: sumBy(positions, (position) => position.penalties),
    cashback: sumBy(purchases, (purchase) => getRemainingCashback(purchase)),
  };
}

function getNetCash(account: Account) {
  const withdrawn = account.kind === "deposit" ? (account.payout?.amount ?? 0) : 0;
  return sumAmounts(listCreditedPayments(account)) - withdrawn;
}

function sumAmounts(items: { amount: number }[]) {
  return sumBy(items, (item) => item.amount);
}

import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { overfundDeposit, recordPayout, requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

/** One customer with a loan, a line with a statement, a deposit, payments and a paid payout. */
async function createWorldWithBooks() {
  const world = await createTestWorld();
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(2120));
  await (await createLineHolder(world, { customer })).makePurchase(fromPesos(5000));
  await overfundDeposit(world, customer);
  await recordPayout(world, await requestPayout(customer));
  await world.setClock("2027-01-20");
  return world;
}

function buildJournalInsert(debit: string, credit: string) {
  return `insert into journal_entries (account_id, revision, kind, issuer_id, debit, credit, amount, posted_at)
    select id, 99, 'payment', issuer_id, '${debit}', '${credit}', 1, created_at from accounts where kind = 'loan'`;
}

test("untouched books agree", async () => {
  expect(await findDiscrepancies(await createWorldWithBooks())).toEqual([]);
});

test.each([
  ["a changed balance", "position", "update accounts set balance = balance + 1"],
  [
    "a changed Home card",
    "position",
    `update accounts set card = card || '{"paidCount": 5}' where kind = 'loan'`,
  ],
  ["an account that due work would miss", "position", "update accounts set attention_at = null"],
  ["a changed purchase", "position", "update credit_txns set amount = amount + 1"],
  ["a changed installment", "product_rows", "update installments set amount_paid = 1 where seq = 6"],
  ["a changed line", "product_rows", "update credit_lines set used = used + 1"],
  ["a changed statement", "product_rows", "update statements set status = 'paid'"],
  ["a changed deposit", "product_rows", "update time_deposits set status = 'matured'"],
  ["an extra journal entry", "journal", buildJournalInsert("cash", "receivables")],
  ["an entry between the wrong accounts", "journal", buildJournalInsert("cash", "interest_income")],
  [
    "offsetting entries under another issuer",
    "journal",
    `insert into journal_entries (account_id, revision, kind, issuer_id, debit, credit, amount, posted_at)
      select account_id, side.revision, kind, gen_random_uuid(), side.debit, side.credit, amount, posted_at
      from journal_entries, lateral (values (98, debit, credit), (99, credit, debit)) as side(revision, debit, credit)
      where kind = 'payment'`,
  ],
  ["a lost credit", "repayments", "delete from account_payments"],
  ["a repayment credited for another amount", "repayments", "update repayments set amount = amount + 1"],
  [
    "a credit with no succeeded repayment",
    "repayments",
    "update repayments set status = 'pending', paid_at = null",
  ],
  ["a changed payout", "payouts", "update payouts set amount = amount + 1"],
  ["a deleted payout", "payouts", "delete from payouts"],
  ["a claim with no payout", "payouts", "update accounts set excess_claimed = excess_claimed + 1"],
  ["a changed cashback month", "cashback", "update cashback_months set earned = earned + 1"],
  ["a deleted cashback month", "cashback", "delete from cashback_months"],
])("the audit catches %s", async (_corruption, check, statement) => {
  const world = await createWorldWithBooks();
  await world.runSql(statement);
  expect(await findDiscrepancies(world)).toContainEqual(expect.objectContaining({ check }));
});

test("the audit reaches a customer beyond its first page", async () => {
  const world = await createTestWorld();
  const { loan } = await createBorrower(world);
  await world.runSql(`
    insert into users (id, created_at, deleted_at)
    select lpad(number::text, 32, '0')::uuid, now(), now() from generate_series(1, 450) as number`);
  await world.runSql("update accounts set balance = 1");
  expect(await findDiscrepancies(world)).toEqual([
    { subject: `account ${loan.id}`, check: "position", detail: "balance: expected 1272000, found 1" },
  ]);
});

test("due work that has not run yet is not a discrepancy", async () => {
  const world = await createWorldWithBooks();
  await world.server.scheduler.stop();
  await world.server.clock.setTime(parseManilaTime("2027-06-01"));
  expect(await findDiscrepancies(world)).toEqual([]);
});

test.each([
  "select ops.reverse_payment(id, 'Chargeback.') from repayments where product = 'product'",
  "select ops.record_payment(id, 500, '2027-01-19', 'RECEIPT-1') from loans",
  "select ops.set_credit_terms(id, credit_limit => 30000) from credit_lines",
])("an operator's change that is still in the inbox is not a discrepancy: %s", async (statement) => {
  const world = await createWorldWithBooks();
  await world.server.scheduler.stop();
  await world.runSql(statement);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("an operator's change that due work failed to apply is a discrepancy", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const { customer } = await createBorrower(world);
  await world.runSql("insert into inbox (topic, subject_id, user_id) values ('unknown', $1, $1)", [
    customer.id,
  ]);
  expect(await findDiscrepancies(world)).toMatchObject([
    { subject: `customer ${customer.id}`, check: "inbox" },
  ]);
});

test("the audit agrees while payments are being settled", async () => {
  const world = await createTestWorld();
  const borrower = await createBorrower(world);
  let isPaying = true;
  async function makePayments() {
    for (let count = 0; count < 30; count += 1) await borrower.payLoan(fromPesos(100));
  }
  const payments = makePayments().finally(() => (isPaying = false));
  const discrepancies = [];
  while (isPaying) discrepancies.push(...(await findDiscrepancies(world)));
  await payments;
  expect(discrepancies).toEqual([]);
});

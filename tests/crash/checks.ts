import assert from "node:assert/strict";
import { sql } from "kysely";
import { createApiClient } from "../support/api-client.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import type { CrashRun, TakenPayment } from "./crash-run.ts";

export async function listUncreditedPayments({ world }: CrashRun, payments: TakenPayment[]) {
  const { rows } = await sql<{ id: string }>`
    select id from account_payments where id = any(${payments.map((payment) => payment.id)})`.execute(
    world.db,
  );
  const creditedIds = new Set(rows.map((row) => row.id));
  return payments.filter((payment) => !creditedIds.has(payment.id));
}

/** Call it before the servers' polling can repair a loss: a provider does not resend an acknowledged webhook. */
export async function assertAcknowledgedAreCredited(run: CrashRun, payments: TakenPayment[]) {
  const acknowledged = payments.filter((payment) => payment.isAcknowledged);
  assert.deepEqual(await listUncreditedPayments(run, acknowledged), [], "Acknowledged payments were lost");
}

export async function assertBooksAgree(run: CrashRun) {
  await assertCreditedOnce(run);
  await assertAnnouncedOnce(run);
  await assertBalancesOnEveryServer(run);
  const repayments = await run.world.db.selectFrom("repayments").select("id").execute();
  assert.equal(repayments.length, run.repaymentIds.size, "A retried request created a second repayment");
  const { cash } = await readLedgerBalances(run.world);
  assert.equal(cash, sumPayments(run.takenPayments), "The journal's cash differs from the money taken");
  assert.deepEqual(await findDiscrepancies(run.world), [], "The audit found discrepancies");
}

async function assertCreditedOnce({ world, takenPayments }: CrashRun) {
  const credits = await world.db.selectFrom("accountPayments").selectAll().execute();
  const formatPayment = ({ id, accountId, amount }: Omit<TakenPayment, "isAcknowledged">) =>
    `${id} of ${amount} to ${accountId}`;
  assert.deepEqual(
    credits.map(formatPayment).sort(),
    takenPayments.map(formatPayment).sort(),
    "The payments credited differ from the payments taken",
  );
}

async function assertAnnouncedOnce({ world, takenPayments }: CrashRun) {
  const { rows } = await sql<{ id: string }>`
    select event ->> 'repaymentId' as id from notifications
    where event ->> 'type' = 'payment_result' and event ->> 'status' = 'succeeded'`.execute(world.db);
  assert.deepEqual(
    rows.map((row) => row.id).sort(),
    takenPayments.map((payment) => payment.id).sort(),
    "The payments announced in the feed differ from the payments taken",
  );
}

async function assertBalancesOnEveryServer({ nodes, accounts, takenPayments }: CrashRun) {
  for (const { id, customer, openingBalance } of accounts) {
    const expected =
      openingBalance - sumPayments(takenPayments.filter((payment) => payment.accountId === id));
    for (const { url } of nodes) {
      const home = await createApiClient(url, customer.getAccessToken).get("/home");
      const { balance } = home.accounts.find((account: { id: string }) => account.id === id);
      assert.equal(balance, expected, `Account ${id} has the wrong balance at ${url}`);
    }
  }
}

function sumPayments(payments: TakenPayment[]) {
  return payments.reduce((total, payment) => total + payment.amount, 0);
}

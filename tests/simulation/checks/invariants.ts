import assert from "node:assert/strict";
import type { Database } from "@lending/server/db/database.ts";
import { sql } from "kysely";

/** Each query selects the rows that violate its invariant. Limits that a constraint enforces would show as a 500. */
const VIOLATION_QUERIES = {
  "A purchase is free for at most 62 days": `
    select * from credit_txns
    where interest_free_until - (posted_at at time zone 'Asia/Manila')::date + 1 not between 29 and 62`,

  "Receivables and deposits equal the balance, or lie within it for a loan": `
    select id, accounts.kind, balance from accounts join journal_entries on account_id = id
    cross join lateral (values (debit, amount), (credit, -amount)) as side(ledger_account, debit_amount)
    where ledger_account in ('receivables', 'deposits')
    group by id
    having not case accounts.kind
      when 'loan' then sum(debit_amount) between 0 and balance
      when 'credit_line' then sum(debit_amount) = balance
      else -sum(debit_amount) = balance end`,

  "A loan is overdue exactly when an installment is late": `
    select * from loans where status in ('active', 'overdue')
    and (status = 'overdue') <> exists (select from installments where loan_id = loans.id and status = 'late')`,

  "A line is frozen exactly when a statement is overdue or the operator froze it": `
    select * from credit_lines where closed_at is null and (status = 'frozen') <> (
      is_frozen_by_operator
      or exists (select from statements where credit_line_id = credit_lines.id and status = 'overdue'))`,

  "A minimum is the carried minimum, the interest, and 5% of purchases or ₱500": `
    select * from statements where minimum_due <>
      least(total_due, carried_minimum + closing_interest + greatest(50000, round(unpaid_purchases * 0.05)))`,

  "A statement whose minimum was paid after it closed is not overdue": `
    select * from statements where status = 'overdue' and minimum_due <= (
      select sum(amount) from account_payments where account_id = credit_line_id and effective_at >= closed_at)`,

  "No statement asks for more than the line owes": `
    select statements.* from statements join credit_lines on credit_lines.id = credit_line_id where unpaid > used`,

  "The feed tells of each due date and each payment result once": `
    select event - 'amount' as event from notifications
    where event ->> 'type' in ('installment_due', 'payment_result')
    group by 1 having count(*) > 1`,
};

export async function assertInvariants(db: Database) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await sql.raw(query).execute(db);
    assert(rows.length === 0, `Violated: ${invariant}. First row: ${JSON.stringify(rows[0])}`);
  }
}

import { createHash } from "node:crypto";
import type { Database } from "@lending/server/db/database.ts";
import { sql } from "kysely";

/**
 * Ids and codes are random, so an account is named by the instant of its creation. Concurrent requests can split
 * one instant's journal entries differently, so those are netted.
 */
const BOOK_QUERIES = [
  `select created_at, posted_at, ledger_account, sum(debit_amount)
   from accounts join journal_entries on account_id = id
   cross join lateral (values (debit, amount), (credit, -amount)) as side(ledger_account, debit_amount)
   group by 1, 2, 3 having sum(debit_amount) <> 0`,
  `select accounts.created_at, phone, kind, balance, excess, excess_paid_out, card
   from accounts join users on users.id = user_id`,
  `select created_at, seq, due_date, amount_due, amount_paid, penalty, installments.status, paid_on
   from installments join loans on loans.id = loan_id`,
  `select opened_at, period_end, total_due, minimum_due, paid, statements.status
   from statements join credit_lines on credit_lines.id = credit_line_id`,
  "select created_at, paid_at, amount, status from repayments",
  "select created_at, decided_at, amount, status from payouts",
];

export async function computeDigest(db: Database) {
  const hash = createHash("sha256");
  for (const query of BOOK_QUERIES) {
    const { rows } = await sql.raw(query).execute(db);
    const lines = rows.map((row) => JSON.stringify(row));
    hash.update(lines.sort().join("\n"));
  }
  return hash.digest("hex").slice(0, 16);
}

import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import type { Context } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { DueJob, OwnedRow } from "../../feature.ts";
import { lockCustomers } from "../customers/lock-customers.ts";

const LOCKED_ROW_RETRY_MS = 25;

/** Resolves once no row is due, or `signal` aborts. Jobs take turns, so a long one starves no other. */
export async function runDueWork(context: Context, jobs: DueJob[], signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    // Read on each pass: a customer locked by an open transaction keeps this loop alive while more rows fall due.
    const now = context.clock.now();
    let hasDueWork = false;
    let processedCount = 0;
    for (const job of jobs) {
      if (!(await hasDueRows(context, job, now))) continue;
      hasDueWork = true;
      processedCount += await processBatch(context, job, now);
    }
    if (!hasDueWork) return;
    if (processedCount === 0) await sleep(LOCKED_ROW_RETRY_MS);
  }
}

async function hasDueRows({ db }: Context, job: DueJob, now: Date): Promise<boolean> {
  const { rows } = await sql`
    select id from ${sql.table(job.table)} where attention_at <= ${now} order by attention_at limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

/** Returns the number of rows claimed. */
async function processBatch(context: Context, job: DueJob, now: Date): Promise<number> {
  let rows: OwnedRow[] = [];
  try {
    await runTransaction(context, async (tx) => {
      rows = await claimDueRows(tx, job, now);
      if (rows.length > 0) await job.processRows(tx, rows);
    });
  } catch (error) {
    if (rows.length === 0) throw error;
    for (const row of rows) await processSingleRow(context, job, row);
  }
  if (rows.length > 0) await job.callProviders?.(context, rows);
  return rows.length;
}

/** Skips locked customers, so that servers share the work and never wait for a request. */
async function claimDueRows(tx: Transaction, job: DueJob, now: Date): Promise<OwnedRow[]> {
  const { rows } = await sql<OwnedRow>`
    select due.id, due.user_id
    from ${sql.table(job.table)} as due join users on users.id = due.user_id
    where due.attention_at <= ${now}
    order by due.attention_at limit ${job.batchSize}
    for no key update of users skip locked`.execute(tx.db);
  for (const row of rows) tx.lockedUserIds.add(row.userId);
  return rows;
}

/** A row that fails alone backs off exponentially, from 5 seconds to about 85 minutes. */
async function processSingleRow(context: Context, job: DueJob, row: OwnedRow): Promise<void> {
  try {
    await runTransaction(context, async (tx) => {
      await lockCustomers(tx, [row.userId]);
      await job.processRows(tx, [row]);
    });
  } catch (error) {
    context.logger.error({ err: error, table: job.table, rowId: row.id }, "Due work failed for a row");
    await sql`
      update ${sql.table(job.table)}
      set attention_at = ${context.clock.now()}::timestamptz + interval '5 seconds' * 2 ^ least(failure_count, 10),
        failure_count = failure_count + 1
      where id = ${row.id} and attention_at is not null`.execute(context.db);
  }
}

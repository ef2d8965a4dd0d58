import type { Statement, StatementDetail } from "@lending/core/api/credit-line.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { getPeriodStart } from "@lending/core/credit-line/cycle.ts";
import {
  findPreviousStatement,
  listStatementPayments,
  summarizeStatement,
} from "@lending/core/credit-line/statement-summary.ts";
import { getStartOfDay, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { readAccount } from "../ledger/read-account.ts";
import { loadIssuer } from "../offers/load-offers.ts";
import { findStatementLineId, type LineSelector, loadLineKey } from "./find-line.ts";
import { creditLineProduct } from "./product.ts";
import { loadTransactionsInRange, type TimeRange } from "./read-transactions.ts";

export async function listStatements(
  context: Context,
  selector: LineSelector,
  cursor: string | undefined,
): Promise<Page<Statement>> {
  const line = await loadLineKey(context.db, selector);
  // Reading the account issues any statement that due work has yet to reach.
  await readAccount(context, creditLineProduct, line);
  const query = context.db.selectFrom("statements").selectAll().where("creditLineId", "=", line.id);
  const rows = await paginateQuery(query, { time: "closedAt", id: "id" }, cursor).execute();
  return toPage(
    rows,
    ({ closedAt, id }) => ({ time: closedAt, id }),
    (row) => row,
  );
}

export async function readStatement(context: Context, { id, userId }: OwnedRow): Promise<StatementDetail> {
  const { db } = context;
  const lineId = await findStatementLineId(db, id);
  if (!lineId) throw createNotFoundError();
  const { account, facts, payments, position } = await readAccount(context, creditLineProduct, {
    id: lineId,
    userId,
  });
  const index = facts.statements.findIndex((statement) => statement.id === id);
  const stored = facts.statements[index];
  const computed = position.statements[index];
  if (!stored || !computed) throw new Error(`Statement ${id} is missing from the position of line ${lineId}`);

  const periodStart = getPeriodStart(stored.periodEnd);
  const range = { start: getStartOfDay(periodStart), end: stored.closedAt };
  const previous = findPreviousStatement(facts.statements, stored);
  const entries = {
    purchases: await loadTransactionsInRange(db, lineId, range),
    refunds: await loadRefundsInRange(db, lineId, range),
    payments: listStatementPayments(stored, previous, payments),
  };
  return {
    ...stored,
    ...entries,
    periodStart,
    interestBasis: computed.interestBasis,
    summary: summarizeStatement(computed, previous, entries),
    issuer: await loadIssuer(db, account.issuerId),
  };
}

async function loadRefundsInRange(
  db: Database,
  lineId: string,
  { start, end }: TimeRange,
): Promise<StatementDetail["refunds"]> {
  const rows = await db
    .selectFrom("creditRefunds as refund")
    .innerJoin("creditTxns", "creditTxns.id", "refund.creditTxnId")
    .innerJoin("ops.stores as store", "store.id", "creditTxns.storeId")
    .select([
      "refund.id",
      "refund.creditTxnId",
      "refund.amount",
      "refund.postedAt",
      "store.name as storeName",
    ])
    .where("refund.creditLineId", "=", lineId)
    .where("refund.postedAt", ">=", start)
    .where("refund.postedAt", "<", end)
    .orderBy("refund.postedAt")
    .execute();
  return rows.map((row) => ({ ...row, day: toManilaDay(row.postedAt) }));
}

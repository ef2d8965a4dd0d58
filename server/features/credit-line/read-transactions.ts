import type { CreditTxn } from "@lending/core/api/credit-line.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { CreditTxns, DB } from "../../db/schema.generated.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { type LineSelector, loadLineKey } from "./find-line.ts";

type TransactionRow = Selectable<CreditTxns> & { storeName: string };

/** From `start`, up to and excluding `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export async function listTransactions(
  db: Database,
  selector: LineSelector,
  cursor: string | undefined,
): Promise<Page<CreditTxn>> {
  const line = await loadLineKey(db, selector);
  const query = selectTransactions(db).where("creditLineId", "=", line.id);
  const rows = await paginateQuery(query, { time: "postedAt", id: "creditTxns.id" }, cursor).execute();
  return toPage(rows, ({ postedAt, id }) => ({ time: postedAt, id }), toCreditTxn);
}

export async function readTransaction(db: Database, { id, userId }: OwnedRow): Promise<CreditTxn> {
  const row = await selectTransactions(db)
    .where("creditTxns.id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toCreditTxn(row);
}

/** Oldest first. */
export async function loadTransactionsInRange(
  db: Database,
  lineId: string,
  { start, end }: TimeRange,
): Promise<CreditTxn[]> {
  const rows = await selectTransactions(db)
    .where("creditLineId", "=", lineId)
    .where("postedAt", ">=", start)
    .where("postedAt", "<", end)
    .orderBy("postedAt")
    .execute();
  return rows.map(toCreditTxn);
}

function selectTransactions(
  db: Database,
): SelectQueryBuilder<DB, "creditTxns" | "ops.stores", TransactionRow> {
  return db
    .selectFrom("creditTxns")
    .innerJoin("ops.stores", "ops.stores.id", "creditTxns.storeId")
    .selectAll("creditTxns")
    .select("ops.stores.name as storeName");
}

function toCreditTxn(row: TransactionRow): CreditTxn {
  return { ...row, postedAt: row.postedAt.toISOString() };
}

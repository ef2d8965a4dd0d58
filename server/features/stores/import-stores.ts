import { type Selectable, sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { OpsStores } from "../../db/schema.generated.ts";

export type StoreRecord = Omit<Selectable<OpsStores>, "id">;

const ROWS_PER_STATEMENT = 1000;

const UPDATED_COLUMNS = ["name", "city", "region", "categories", "acceptsProductLoan", "acceptsCreditLine"];

/** Inserts or updates by code, in one transaction. Returns the number of stores that were new or different. */
export async function importStores(db: Database, stores: StoreRecord[]): Promise<number> {
  // A search reads the stores with one initial at a time, so this order keeps them on few pages.
  const rows = stores.toSorted((left, right) => left.name.localeCompare(right.name));
  let changedCount = 0;
  await db.transaction().execute(async (transaction) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      changedCount += await upsertStores(transaction, rows.slice(start, start + ROWS_PER_STATEMENT));
    }
    // Makes running servers plan the search again, for the new size of the directory.
    await sql`analyze ops.stores, store_search`.execute(transaction);
  });
  return changedCount;
}

/** Skips unchanged rows, which keeps them out of the audit log. */
async function upsertStores(db: Database, stores: StoreRecord[]): Promise<number> {
  const newValues = Object.fromEntries(
    UPDATED_COLUMNS.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  const oldValues = UPDATED_COLUMNS.map((column) => sql.ref(`stores.${column}`));
  const result = await db
    .insertInto("ops.stores")
    .values(stores)
    .onConflict((conflict) =>
      conflict
        .expression(sql`lower(code)`)
        .doUpdateSet(newValues)
        .where(
          sql`(${sql.join(oldValues)})`,
          "is distinct from",
          sql`(${sql.join(Object.values(newValues))})`,
        ),
    )
    .executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}

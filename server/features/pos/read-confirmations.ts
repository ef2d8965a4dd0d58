import type { Confirmation } from "@lending/core/api/pos.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { PosConfirmations } from "../../db/schema.generated.ts";
import { createNotFoundError } from "../../refusal-error.ts";

type ConfirmationRow = Selectable<PosConfirmations>;

/** A row and the store that owns it. */
export interface StoreRowKey {
  id: string;
  storeId: string;
}

export function loadConfirmationRow(db: Database, { id, storeId }: StoreRowKey): Promise<ConfirmationRow> {
  return db
    .selectFrom("posConfirmations")
    .selectAll()
    .where("id", "=", id)
    .where("storeId", "=", storeId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function readConfirmation(db: Database, key: StoreRowKey): Promise<Confirmation> {
  return toConfirmation(await loadConfirmationRow(db, key));
}

export async function listConfirmations(
  db: Database,
  storeId: string,
  cursor: string | undefined,
): Promise<Page<Confirmation>> {
  const query = db.selectFrom("posConfirmations").selectAll().where("storeId", "=", storeId);
  const rows = await paginateQuery(query, { time: "createdAt", id: "id" }, cursor).execute();
  return toPage(rows, ({ createdAt, id }) => ({ time: createdAt, id }), toConfirmation);
}

function toConfirmation(row: ConfirmationRow): Confirmation {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

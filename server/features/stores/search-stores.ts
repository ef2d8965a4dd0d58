import type { Page } from "@lending/core/api/schemas.ts";
import type { PartnerStore, StoreQuery } from "@lending/core/api/stores.ts";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { PAGE_SIZE } from "../../db/pagination.ts";

/** In order of name and then city, ignoring case and accents. The cursor is the id of a page's last store. */
export async function searchStores(
  db: Database,
  { q = "", accepts, cursor }: StoreQuery,
): Promise<Page<PartnerStore>> {
  const { rows } = await sql<PartnerStore>`
    select * from search_stores(${q}, ${accepts ?? null}, ${cursor || null}, ${PAGE_SIZE + 1})`.execute(db);
  const items = rows.slice(0, PAGE_SIZE);
  const lastStore = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastStore?.id ?? null };
}

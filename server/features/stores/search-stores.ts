import type { Page } from "@lending/core/api/schemas.ts";
import type { PartnerStore, StoreQuery } from "@lending/core/api/stores.ts";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../db/database.ts";
import { PAGE_SIZE } from "../../db/pagination.ts";

const nameCollator = new Intl.Collator("en", { numeric: true });

/**
 * Pages follow the stores' random ids, so a common word fills one after a short scan. In name order, the scan for
 * a large chain would first pass every store before it in the alphabet. Each page is then sorted by name.
 */
export async function searchStores(db: Database, query: StoreQuery): Promise<Page<PartnerStore>> {
  const textQuery = sql`build_store_query(${query.q ?? ""})`;
  let matches = db
    .selectFrom("storeSearch")
    .select("storeId")
    .where(sql<SqlBool>`(${textQuery} is null or terms @@ ${textQuery})`)
    .orderBy("storeId")
    .limit(PAGE_SIZE + 1);
  if (query.accepts) matches = matches.where("acceptedProducts", "@>", sql.val([query.accepts]));
  if (query.cursor) matches = matches.where("storeId", ">", query.cursor);

  const rows = await db
    .selectFrom(matches.as("matches"))
    .innerJoin("ops.stores as stores", "stores.id", "matches.storeId")
    .select(["id", "name", "city", "region", "categories", "acceptsProductLoan", "acceptsCreditLine"])
    .orderBy("storeId")
    .execute();
  const stores = rows.slice(0, PAGE_SIZE);
  const lastStore = rows.length > PAGE_SIZE ? stores.at(-1) : undefined;
  return {
    items: stores.toSorted((left, right) => nameCollator.compare(left.name, right.name)),
    nextCursor: lastStore?.id ?? null,
  };
}

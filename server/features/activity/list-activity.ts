import { ACTIVITY_TYPES } from "@lending/core/activity.ts";
import type { ActivityItem, ActivityQuery } from "@lending/core/api/activity.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { type PageKey, paginateQuery, toPage } from "../../db/pagination.ts";
import { SOURCE_BY_TYPE, type SourceRow } from "./sources.ts";

type Details = SourceRow["details"];

/** Merges one page of each source in one statement, so the cost does not depend on the length of the history. */
export async function listActivity(
  db: Database,
  userId: string,
  { kind, cursor }: ActivityQuery,
): Promise<Page<ActivityItem>> {
  const types = kind ? [kind] : ACTIVITY_TYPES;
  const sourcePages = types.map((type) => SOURCE_BY_TYPE[type](db, userId, cursor));
  // A purchase and its cashback have the same key. Grouping keeps a page from ending between them.
  const query = db
    .selectFrom(sql<SourceRow>`(${sql.join(sourcePages, sql` union all `)})`.as("sources"))
    .select(["time", "id", sql<Details[]>`json_agg(details order by details ->> 'type')`.as("detailsList")])
    .groupBy(["time", "id"]);
  const { items, nextCursor } = toPage(
    await paginateQuery(query, { time: "time", id: "id" }, cursor).execute(),
    (key) => key,
    ({ detailsList, ...key }) => detailsList.map((details) => toActivityItem(key, details)),
  );
  return { items: items.flat(), nextCursor };
}

function toActivityItem({ id, time }: PageKey, details: Details): ActivityItem {
  return {
    ...details,
    id: details.type === "cashback" ? `${id}_cashback` : id,
    createdAt: time.toISOString(),
  };
}

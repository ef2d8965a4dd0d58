import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { DB } from "../../db/schema.generated.ts";

/** Counting stops here, so that it stays cheap for a customer who never opens the feed. */
const MAX_UNREAD_COUNT = 100;

/** The instant through which the customer has read their feed. */
export function selectReadThrough(userId: string): Expression<Date> {
  return sql`coalesce((select read_through from notification_reads where user_id = ${userId}), '-infinity')`;
}

export function buildUnreadCountQuery(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, never, { count: number }> {
  const unreadRows = db
    .selectFrom("notifications")
    .select("id")
    .where("userId", "=", userId)
    .where("createdAt", ">", selectReadThrough(userId))
    .limit(MAX_UNREAD_COUNT);
  return db.selectFrom(unreadRows.as("unread")).select(db.fn.countAll<number>().as("count"));
}

/** The mark never moves back, and never passes the present, which would hide notifications yet to come. */
export async function markNotificationsRead(
  { db, clock }: Context,
  userId: string,
  through: Date,
): Promise<void> {
  const now = clock.now();
  const readThrough = through < now ? through : now;
  await db
    .insertInto("notificationReads")
    .values({ userId, readThrough })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet({ readThrough })
        .where("notificationReads.readThrough", "<", readThrough),
    )
    .execute();
}

import type { FeedItem } from "@lending/core/api/notifications.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";

export async function listNotifications(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  const query = db
    .selectFrom("notifications")
    .select(["id", "createdAt", "event"])
    .select(
      db.selectFrom("notificationReads").select("readThrough").where("userId", "=", userId).as("readThrough"),
    )
    .where("userId", "=", userId);
  return toPage(
    await paginateQuery(query, { time: "createdAt", id: "id" }, cursor).execute(),
    ({ createdAt, id }) => ({ time: createdAt, id }),
    ({ event, id, createdAt, readThrough }) => ({
      ...event,
      id,
      createdAt: createdAt.toISOString(),
      isRead: readThrough !== null && createdAt <= readThrough,
    }),
  );
}

import type { NotificationEvent } from "@lending/core/api/notifications.ts";
import { v7 as uuidv7 } from "uuid";
import { insertRows } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";

export interface NewNotification {
  userId: string;
  event: NotificationEvent;
}

export async function addNotifications(tx: Transaction, notifications: NewNotification[]): Promise<void> {
  const rows = notifications.map(({ userId, event }) => ({
    id: uuidv7(),
    userId,
    event,
    createdAt: tx.now,
  }));
  await insertRows(tx.db, "notifications", rows);
  for (const { userId, id } of rows)
    tx.liveEvents.push({ userId, type: "notification", id, status: "unread" });
}

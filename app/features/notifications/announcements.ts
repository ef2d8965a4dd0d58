import type { FeedItem } from "@lending/core/api/notifications.ts";
import { NOTIFICATION_KINDS, type NotificationKind } from "@lending/core/profile.ts";
import type { TFunction } from "i18next";
import type { LocalNotification } from "../../device.ts";
import { describeFeedItem, isKnownFeedItem } from "./describe-feed-item.ts";

/** Only this many of the newest items can be announced, so a long absence does not flood the phone. */
const RECENT_ITEM_COUNT = 10;

export function listRecentIds(items: FeedItem[]): string[] {
  return items.slice(0, RECENT_ITEM_COUNT).map((item) => item.id);
}

/** The items to announce, oldest first. `knownIds` is `listRecentIds` of the previous read of the feed. */
export function selectAnnouncements(
  items: FeedItem[],
  knownIds: string[],
  enabledKinds: Record<NotificationKind, boolean>,
): FeedItem[] {
  return items
    .slice(0, RECENT_ITEM_COUNT)
    .filter(isKnownFeedItem)
    .filter((item) => !knownIds.includes(item.id) && !item.isRead && enabledKinds[getKind(item)])
    .reverse();
}

/** Omits the item's detail, which holds its amounts, because a lock screen may show the notification. */
export function toLocalNotification(t: TFunction, item: FeedItem): LocalNotification {
  const { title, destination } = describeFeedItem(t, item);
  return { id: item.id, title, body: t("notifications.tapForDetails"), link: JSON.stringify(destination) };
}

function getKind({ type }: FeedItem): NotificationKind {
  return NOTIFICATION_KINDS.find((kind) => kind === type) ?? "account_update";
}

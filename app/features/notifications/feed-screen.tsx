import type { FeedItem } from "@lending/core/api/notifications.ts";
import { useIsFocused } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../api/use-is-online.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { IconButton } from "../../ui/button.tsx";
import { DayHeading } from "../../ui/day-heading.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { isKnownFeedItem } from "./describe-feed-item.ts";
import { FeedRow } from "./feed-row.tsx";
import { useFeed, useFeedResetOnExit, useMarkRead } from "./queries.ts";

export function FeedScreen({ navigation }: ScreenProps<"Notifications">): ReactNode {
  const { t } = useTranslation();
  const query = useFeed();
  const unreadIds = useUnreadIds(query.data ?? []);
  useReadReceipt(query.data?.[0]);
  useFeedResetOnExit();
  return (
    <Screen
      title={t("notifications.title")}
      headerAction={
        <IconButton
          icon={Settings}
          label={t("notifications.settings.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
    >
      <Loaded query={query} skeleton="list">
        {() => (
          <PagedList
            query={query}
            canRenderItem={isKnownFeedItem}
            getKey={(item) => item.id}
            renderItem={(item, previousItem) => (
              <>
                <DayHeading instant={item.createdAt} previousInstant={previousItem?.createdAt} />
                <FeedRow item={item} isUnread={unreadIds.has(item.id)} />
              </>
            )}
            empty={<EmptyState illustration={EmptyIllustration} message={t("notifications.empty")} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Every item that was unread at some point of this visit, so that its mark outlasts the read receipt. */
function useUnreadIds(items: FeedItem[]): Set<string> {
  const [unreadIds, setUnreadIds] = useState(new Set<string>());
  const newIds = items.filter(({ id, isRead }) => !isRead && !unreadIds.has(id)).map(({ id }) => id);
  if (newIds.length > 0) setUnreadIds(new Set([...unreadIds, ...newIds]));
  return unreadIds;
}

function useReadReceipt(newestItem: FeedItem | undefined): void {
  const { mutate: markRead } = useMarkRead();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const through = newestItem?.isRead === false ? newestItem.createdAt : undefined;
  useEffect(() => {
    if (through && isOnline && isFocused) markRead({ body: { through } });
  }, [through, isOnline, isFocused, markRead]);
}

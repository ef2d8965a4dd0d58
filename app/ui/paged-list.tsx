import { type UseInfiniteQueryResult, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { resetLongLists } from "../api/query-client.ts";
import { ErrorNotice } from "./error-notice.tsx";
import { LoadedSection } from "./loaded.tsx";
import { useTheme } from "./theme.tsx";
import { VirtualList, type VirtualListProps } from "./virtual-list.tsx";

interface PagedListProps<Item> extends Pick<VirtualListProps<Item>, "getKey" | "renderItem" | "header"> {
  /** The result of `useApiPages`. */
  query: UseInfiniteQueryResult<Item[]>;
  /** Omits the items for which it is false, such as those of a type that only a newer server knows. */
  canRenderItem?: (item: Item) => boolean;
  /** An `EmptyState`. */
  empty: ReactNode;
}

/** A `VirtualList` that fetches the next page as its end nears. */
export function PagedList<Item>({
  query,
  canRenderItem,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const hasReturnedToStart = useRef(false);
  const items = useMemo(
    () => query.data?.filter((item) => canRenderItem?.(item) ?? true) ?? [],
    [query.data, canRenderItem],
  );

  async function fetchNextPage(): Promise<void> {
    hasReturnedToStart.current = false;
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page would cancel a running or paused refetch, and leave the earlier pages out of date.
    if (query.fetchStatus !== "idle") await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
    // A list that becomes long while it is at its start gets no further `onStartReached`.
    if (hasReturnedToStart.current) await resetLongLists(queryClient);
  }

  function handleStartReached(): void {
    hasReturnedToStart.current = true;
    void resetLongLists(queryClient);
  }

  return (
    <VirtualList
      {...listProps}
      items={items}
      onStartReached={handleStartReached}
      onEndReached={() => void fetchNextPage()}
      empty={
        <LoadedSection query={query} skeleton="list">
          {() => empty}
        </LoadedSection>
      }
      footer={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.action} />
        ) : (
          query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={fetchNextPage} />
        )
      }
    />
  );
}

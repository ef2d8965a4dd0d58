import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Stack } from "./layout.tsx";
import { LoadedSection } from "./loaded.tsx";
import { useRefreshControl } from "./pull-to-refresh.tsx";
import { ScrollingTitle } from "./screen.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";

interface PagedListProps<Item> {
  /** The result of `useApiPages`. */
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a group, such as a new day. Rows are recycled, so they hold no state. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Sections that scroll above the rows. */
  header?: ReactNode;
  /** An `EmptyState`. */
  empty: ReactNode;
}

/** A virtualised screen body that fetches the next page as its end nears. Use it in place of `ScreenBody`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl();

  async function fetchNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page would cancel a running refetch, and leave the earlier pages out of date.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, query.data?.[index - 1])}
      onEndReached={() => void fetchNextPage()}
      onEndReachedThreshold={1}
      // New rows arrive at the top, where the default would keep them scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      // A hardware keyboard or a switch can then scroll rows that are not controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          <ScrollingTitle />
          {header !== undefined && (
            <Stack gap="xl" style={styles.section}>
              {header}
            </Stack>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.section}>
          <LoadedSection query={query} skeleton="list">
            {() => empty}
          </LoadedSection>
        </View>
      }
      ListFooterComponent={
        <View style={styles.section}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t("common.loading")} color={colors.action} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});

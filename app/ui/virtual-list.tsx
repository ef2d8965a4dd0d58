import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "./layout.tsx";
import { useRefreshControl } from "./pull-to-refresh.tsx";
import { ScrollingTitle } from "./screen.tsx";
import { SPACE } from "./tokens.ts";

export interface VirtualListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a group, such as a new day. Rows are recycled, so they hold no state. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Sections that scroll above the rows. */
  header?: ReactNode;
  empty?: ReactNode;
  footer: ReactNode;
  onStartReached?: () => void;
  onEndReached?: () => void;
}

/** A screen body that renders only the rows near the viewport. Use it in place of `ScreenBody`. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
  footer,
  onStartReached,
  onEndReached,
}: VirtualListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      onStartReached={onStartReached}
      onEndReached={onEndReached}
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
      ListEmptyComponent={<View style={styles.section}>{empty}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});

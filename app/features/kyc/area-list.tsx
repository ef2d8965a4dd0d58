import type { Area } from "@lending/core/api/addresses.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { SearchInput } from "../../ui/form/search-input.tsx";
import { SearchIllustration } from "../../ui/illustrations/states.tsx";
import { Divider, Inline, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { LoadedSection } from "../../ui/loaded.tsx";
import { ScreenFrame } from "../../ui/screen.tsx";
import { Caption, Heading } from "../../ui/text.tsx";
import { MIN_HEIGHT, SPACE } from "../../ui/tokens.ts";
import { formatArea, searchAreas } from "./areas.ts";

interface AreaListProps<Item> {
  title: string;
  /** The area that contains the listed ones. */
  parentArea?: Area | null;
  query: UseQueryResult<Page<Item>>;
  onSelect: (area: Item) => void;
  onClose: () => void;
}

/** A full-screen list of regions, cities or barangays, which is searched on the phone. */
export function AreaList<Item extends Area>({
  title,
  parentArea,
  query,
  onSelect,
  onClose,
}: AreaListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  return (
    <ScreenFrame>
      <Inline gap="xs" style={styles.header}>
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        <Heading>{title}</Heading>
      </Inline>
      <FlashList
        data={searchAreas(query.data?.items ?? [], searchText)}
        keyExtractor={(area) => area.code}
        renderItem={({ item }) => <ListRow title={formatArea(item)} onPress={() => onSelect(item)} />}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.section}>
            {parentArea && <Caption>{formatArea(parentArea)}</Caption>}
            <SearchInput label={t("kyc.area.search")} onSearch={setSearchText} />
          </Stack>
        }
        ListEmptyComponent={
          <View style={styles.section}>
            <LoadedSection query={query} skeleton="list">
              {() => <EmptyState illustration={SearchIllustration} message={t("kyc.area.noMatch")} />}
            </LoadedSection>
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_HEIGHT.bar, paddingHorizontal: SPACE.xs },
  section: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});

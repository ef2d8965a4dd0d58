import type { PartnerStore, StoreQuery } from "@lending/core/api/stores.ts";
import Store from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages } from "../../api/use-api-query.ts";
import { useIsOnline } from "../../api/use-is-online.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { SearchInput } from "../../ui/form/search-input.tsx";
import { SearchIllustration } from "../../ui/illustrations/states.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { PagedList } from "../../ui/paged-list.tsx";

interface StoreListProps {
  accepts: StoreQuery["accepts"];
  /** Without it the list is a directory. */
  onSelect?: (store: PartnerStore) => void;
}

/** A screen body that searches the partner stores on the server. */
export function StoreList({ accepts, onSelect }: StoreListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const isOnline = useIsOnline();
  // Offline, the previous items would stay on screen as if they matched the new text.
  const query = useApiPages(
    "GET /stores",
    { query: { q: searchText, accepts } },
    { keepsPreviousItems: isOnline },
  );
  return (
    <PagedList
      query={query}
      header={<SearchInput label={t("products.stores.search")} onSearch={setSearchText} />}
      getKey={(store) => store.id}
      renderItem={(store) => (
        <ListRow
          icon={Store}
          title={store.name}
          subtitle={`${store.city} · ${store.region}`}
          onPress={onSelect && (() => onSelect(store))}
        />
      )}
      empty={<EmptyState illustration={SearchIllustration} message={t("products.stores.empty")} />}
    />
  );
}

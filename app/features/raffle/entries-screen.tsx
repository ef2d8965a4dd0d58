import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages } from "../../api/use-api-query.ts";
import { useFormat } from "../../i18n/use-format.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { DayHeading } from "../../ui/day-heading.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { RaffleIllustration } from "../../ui/illustrations/products.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";

export function EntriesScreen({ route }: ScreenProps<"RaffleEntries">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiPages("GET /raffle/entries", { query: { raffleId: route.params.id } });
  return (
    <Screen title={t("raffle.entries")}>
      <Loaded query={query} skeleton="list">
        {() => (
          <PagedList
            query={query}
            getKey={(entry) => entry.id}
            renderItem={({ reason, createdAt }, previousEntry) => (
              <>
                <DayHeading instant={createdAt} previousInstant={previousEntry?.createdAt} />
                <ListRow
                  icon={Ticket}
                  iconTone="reward"
                  title={t(`raffle.earnedBy.${reason}`)}
                  subtitle={format.time(createdAt)}
                />
              </>
            )}
            empty={<EmptyState illustration={RaffleIllustration} message={t("raffle.noEntries")} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

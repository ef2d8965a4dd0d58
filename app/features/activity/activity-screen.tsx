import { ACTIVITY_TYPES, type ActivityType } from "@lending/core/activity.ts";
import type { ActivityItem } from "@lending/core/api/activity.ts";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages } from "../../api/use-api-query.ts";
import { IconButton, LinkButton } from "../../ui/button.tsx";
import { Chip } from "../../ui/chip.tsx";
import { Choice } from "../../ui/choice.tsx";
import { DayHeading } from "../../ui/day-heading.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Split } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Sheet } from "../../ui/sheet.tsx";
import { ActivityRow } from "./activity-row.tsx";

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ActivityType>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = useApiPages("GET /activity", { query: { kind } });

  function selectKind(selectedKind: ActivityType | undefined): void {
    setKind(selectedKind);
    setIsFilterOpen(false);
  }

  return (
    <Screen
      title={t("activity.title")}
      headerAction={
        <IconButton icon={ListFilter} label={t("activity.filter")} onPress={() => setIsFilterOpen(true)} />
      }
    >
      <Loaded query={query} skeleton="list">
        {() => (
          <PagedList
            key={kind}
            query={query}
            header={kind && <ActiveFilter kind={kind} onClear={() => setKind(undefined)} />}
            canRenderItem={isKnownActivityItem}
            getKey={(item) => item.id}
            renderItem={(item, previousItem) => (
              <>
                <DayHeading instant={item.createdAt} previousInstant={previousItem?.createdAt} />
                <ActivityRow item={item} />
              </>
            )}
            empty={
              <EmptyState
                illustration={EmptyIllustration}
                message={t(kind ? "activity.emptyKind" : "activity.empty")}
              />
            }
          />
        )}
      </Loaded>
      <Sheet isOpen={isFilterOpen} title={t("activity.filter")} onClose={() => setIsFilterOpen(false)}>
        <Choice
          label={t("activity.filter")}
          options={[undefined, ...ACTIVITY_TYPES].map((value) => ({
            value,
            label: t(`activity.kinds.${value ?? "all"}`),
          }))}
          value={kind}
          onChange={selectKind}
        />
      </Sheet>
    </Screen>
  );
}

function isKnownActivityItem({ type }: ActivityItem): boolean {
  return ACTIVITY_TYPES.includes(type);
}

function ActiveFilter({ kind, onClear }: { kind: ActivityType; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Split>
      <Chip tone="action" icon={ListFilter} label={t(`activity.kinds.${kind}`)} />
      <LinkButton label={t("activity.showAll")} onPress={onClear} />
    </Split>
  );
}

import type { ApplicationSummary } from "@lending/core/api/applications.ts";
import { toManilaDay } from "@lending/core/day.ts";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages } from "../../api/use-api-query.ts";
import { useFormat } from "../../i18n/use-format.ts";
import { ACCOUNT_ROUTES } from "../../navigation/account-routes.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { Screen } from "../../ui/screen.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";

export function LoanHistoryScreen({ navigation }: ScreenProps<"LoanHistory">): ReactNode {
  const { t } = useTranslation();
  return (
    <HistoryScreen kind="loans" query={useApiPages("GET /loans", {})}>
      {({ id, type, store, principal, startDate, status }) => (
        <ListRow
          icon={PRODUCT_ICONS[type]}
          title={store.name}
          subtitle={t("products.records.borrowed", { principal, startDate })}
          trailing={<StatusChip status={status} />}
          onPress={() => navigation.navigate("Loan", { id })}
        />
      )}
    </HistoryScreen>
  );
}

export function DepositHistoryScreen({ navigation }: ScreenProps<"DepositHistory">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HistoryScreen kind="deposits" query={useApiPages("GET /deposits", {})}>
      {({ id, principal, termMonths, annualRate, status }) => (
        <ListRow
          icon={PRODUCT_ICONS.deposit}
          title={format.money(principal)}
          subtitle={t("products.records.depositTerms", { termMonths, rate: annualRate })}
          trailing={<StatusChip status={status} />}
          onPress={() => navigation.navigate("Deposit", { id })}
        />
      )}
    </HistoryScreen>
  );
}

export function ApplicationHistoryScreen({ navigation }: ScreenProps<"ApplicationHistory">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function openApplication({ id, product, accountId }: ApplicationSummary): void {
    if (accountId) navigation.navigate(ACCOUNT_ROUTES[product], { id: accountId });
    else navigation.navigate("Application", { id });
  }

  return (
    <HistoryScreen kind="applications" query={useApiPages("GET /applications", {})}>
      {(application) => (
        <ListRow
          icon={PRODUCT_ICONS[application.product]}
          title={t(`common.product.${application.product}`)}
          subtitle={format.day(toManilaDay(new Date(application.createdAt)))}
          trailing={<StatusChip status={application.status} />}
          onPress={() => openApplication(application)}
        />
      )}
    </HistoryScreen>
  );
}

interface HistoryScreenProps<Item> {
  kind: "loans" | "deposits" | "applications";
  query: UseInfiniteQueryResult<Item[]>;
  children: (item: Item) => ReactElement;
}

function HistoryScreen<Item extends { id: string }>({
  kind,
  query,
  children,
}: HistoryScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t(`products.records.${kind}`)}>
      <Loaded query={query} skeleton="list">
        {() => (
          <PagedList
            query={query}
            getKey={(item) => item.id}
            renderItem={children}
            empty={
              <EmptyState illustration={EmptyIllustration} message={t(`products.records.${kind}Empty`)} />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

import type { AccountDue } from "@lending/core/api/home.ts";
import { summarizeUpcomingDues, UPCOMING_WINDOW_DAYS } from "@lending/core/upcoming-dues.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { ACCOUNT_ROUTES } from "../../navigation/account-routes.ts";
import { HeroCard, ListCard } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Money } from "../../ui/money.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import { useDues } from "./queries.ts";

export function ComingUpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("home.comingUp.title")}>
      <Loaded query={useDues()}>
        {({ dues }) => (
          <ScreenBody>
            <UpcomingDues allDues={dues} />
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

function UpcomingDues({ allDues }: { allDues: AccountDue[] }): ReactNode {
  const { t } = useTranslation();
  const { dues, total, paydayTotals } = summarizeUpcomingDues(allDues, useToday());
  if (dues.length === 0) {
    return (
      <EmptyState
        illustration={EmptyIllustration}
        message={t("home.comingUp.empty", { dayCount: UPCOMING_WINDOW_DAYS })}
      />
    );
  }
  const dueDates = [...new Set(dues.map((due) => due.dueDate))];
  return (
    <>
      <HeroCard>
        <HeroAmount label={t("home.comingUp.total", { dayCount: UPCOMING_WINDOW_DAYS })} amount={total} />
        <Divider />
        {paydayTotals.map(({ payday, total: paydayTotal }) => (
          <Row key={payday} label={t("home.comingUp.paydayTotal", { payday })} value={paydayTotal} />
        ))}
      </HeroCard>
      {dueDates.map((dueDate) => (
        <Stack key={dueDate} gap="sm">
          <DueDate day={dueDate} />
          <ListCard>
            {dues
              .filter((due) => due.dueDate === dueDate)
              .map((due) => (
                <DueRow key={due.targetId} due={due} />
              ))}
          </ListCard>
        </Stack>
      ))}
      <Caption>{t("home.comingUp.footnote")}</Caption>
    </>
  );
}

function DueRow({ due: { accountId, product, storeName, amount } }: { due: AccountDue }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={PRODUCT_ICONS[product]}
      title={t(`common.product.${product}`)}
      subtitle={storeName ?? t("creditLine.minimumDue")}
      trailing={<Money amount={amount} />}
      onPress={() => navigation.navigate(ACCOUNT_ROUTES[product], { id: accountId })}
    />
  );
}

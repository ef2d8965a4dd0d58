import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Heading } from "../../ui/text.tsx";
import { BillCard } from "./bill-card.tsx";
import { CashbackCard } from "./cashback-card.tsx";
import { LineHero } from "./line-hero.tsx";
import { LineLinks } from "./line-links.tsx";
import { LiveCodeNotice } from "./live-code-notice.tsx";
import { useCreditLine, useTransactions } from "./queries.ts";
import { RateChangeNotice } from "./rate-change-notice.tsx";
import { TransactionRow } from "./transaction-row.tsx";

export function CreditLineScreen({ navigation, route: { params } }: ScreenProps<"CreditLine">): ReactNode {
  const { t } = useTranslation();
  const lineQuery = useCreditLine(params?.id);
  const transactionsQuery = useTransactions(params?.id);
  return (
    <Screen title={t("common.product.credit")}>
      <Loaded query={lineQuery}>
        {(line) => (
          <PagedList
            // A new status resets the scroll position, so that the card that explains it is in view.
            key={line.status}
            query={transactionsQuery}
            getKey={(transaction) => transaction.id}
            renderItem={(transaction, previous) => (
              <>
                {previous && <Divider />}
                <TransactionRow transaction={transaction} />
              </>
            )}
            empty={<EmptyState illustration={EmptyIllustration} message={t("creditLine.line.noPurchases")} />}
            header={
              <>
                <Stack>
                  {line.status === "active" && <LiveCodeNotice />}
                  <LineHero line={line} onUseCredit={() => navigation.navigate("UseCredit", params)} />
                  {(line.status !== "closed" || line.payoff > 0) && (
                    <>
                      <RateChangeNotice line={line} />
                      <BillCard line={line} />
                    </>
                  )}
                  {line.status !== "closed" && <CashbackCard line={line} />}
                  <LineLinks params={params} canBuy={line.status === "active"} />
                </Stack>
                <Heading>{t("creditLine.purchases")}</Heading>
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { ListCard } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Heading } from "../../ui/text.tsx";
import { BillCard } from "./bill-card.tsx";
import { CashbackCard } from "./cashback-card.tsx";
import { LineHero } from "./line-hero.tsx";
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
            query={transactionsQuery}
            getKey={(transaction) => transaction.id}
            renderItem={(transaction) => <TransactionRow transaction={transaction} />}
            empty={<EmptyState illustration={EmptyIllustration} message={t("creditLine.line.noPurchases")} />}
            header={
              <>
                <Stack>
                  {line.status === "active" && <LiveCodeNotice />}
                  <LineHero line={line} onUseCredit={() => navigation.navigate("UseCredit", params)} />
                  <RateChangeNotice line={line} />
                  {(line.status !== "closed" || line.payoff > 0) && <BillCard line={line} />}
                  {line.status !== "closed" && <CashbackCard line={line} />}
                  <ListCard>
                    <ListRow
                      icon={ReceiptText}
                      title={t("creditLine.statements.title")}
                      onPress={() => navigation.navigate("Statements", params)}
                    />
                    <ListRow
                      icon={ScrollText}
                      title={t("creditLine.terms.title")}
                      subtitle={line.issuer.name}
                      onPress={() => navigation.navigate("CreditTerms", params)}
                    />
                  </ListCard>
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

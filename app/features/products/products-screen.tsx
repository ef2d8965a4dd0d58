import type { ApplicationSummary } from "@lending/core/api/applications.ts";
import { PRODUCT_TYPES } from "@lending/core/offer.ts";
import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages } from "../../api/use-api-query.ts";
import { ListCard } from "../../ui/card.tsx";
import { Section, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { describeBestRates } from "./describe-offer.ts";
import { OfferCard } from "./offer-card.tsx";
import { useOffers } from "./queries.ts";

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const offersQuery = useOffers();
  const { data: applications = [] } = useApiPages("GET /applications", {});
  return (
    <Screen title={t("products.title")}>
      <Loaded query={offersQuery} skeleton="list">
        {(offers) => {
          const bestRates = describeBestRates(t, offers);
          return (
            <ScreenBody>
              <Stack>
                {PRODUCT_TYPES.map((product) => (
                  <OfferCard key={product} product={product} bestRate={bestRates[product]} />
                ))}
              </Stack>
              <RecordLinks applications={applications} />
            </ScreenBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function RecordLinks({ applications }: { applications: ApplicationSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The newest line, open or closed. An older one opens from its application.
  const lineId = applications.find(({ product, accountId }) => product === "credit" && accountId)?.accountId;
  return (
    <Section title={t("products.records.title")}>
      <ListCard>
        <ListRow
          icon={PRODUCT_ICONS.product}
          title={t("products.records.loans")}
          subtitle={t("products.records.loansHint")}
          onPress={() => navigation.navigate("LoanHistory")}
        />
        {lineId && (
          <ListRow
            icon={PRODUCT_ICONS.credit}
            title={t("products.records.creditLine")}
            subtitle={t("products.records.creditLineHint")}
            onPress={() => navigation.navigate("CreditLine", { id: lineId })}
          />
        )}
        <ListRow
          icon={PRODUCT_ICONS.deposit}
          title={t("products.records.deposits")}
          subtitle={t("products.records.depositsHint")}
          onPress={() => navigation.navigate("DepositHistory")}
        />
        <ListRow
          icon={FileText}
          title={t("products.records.applications")}
          subtitle={t("products.records.applicationsHint")}
          onPress={() => navigation.navigate("ApplicationHistory")}
        />
      </ListCard>
    </Section>
  );
}

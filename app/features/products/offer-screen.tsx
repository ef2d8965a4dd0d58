import type { Offers } from "@lending/core/api/offers.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { useNavigation } from "@react-navigation/native";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Card, ListCard } from "../../ui/card.tsx";
import { Chip } from "../../ui/chip.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Fill, Inline, Section, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PRODUCT_ILLUSTRATIONS } from "../../ui/product-visuals.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Heading, Text } from "../../ui/text.tsx";
import { describeProduct } from "./describe-offer.ts";
import { NotOffered } from "./not-offered.tsx";
import { OfferRates } from "./offer-rates.tsx";
import { useOffers } from "./queries.ts";
import { useHasDraft } from "./use-has-draft.ts";
import { useStartApplication } from "./use-start-application.ts";

const STEP_KEYS = ["first", "second", "third"] as const;

export function OfferScreen({ route }: ScreenProps<"Offer">): ReactNode {
  const { t } = useTranslation();
  const { product } = route.params;
  return (
    <Screen title={t(`common.product.${product}`)}>
      <Loaded query={useOffers()}>{(offers) => <OfferDetail offers={offers} product={product} />}</Loaded>
    </Screen>
  );
}

function OfferDetail({ offers, product }: { offers: Offers; product: ProductType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offer = offers[product];
  if (!offer) return <NotOffered />;
  const Picture = PRODUCT_ILLUSTRATIONS[product];
  return (
    <ScreenBody footer={<ApplyButton product={product} />}>
      <Stack gap="sm">
        <Picture />
        <Heading variant="title" align="center">
          {t(`products.${product}.headline`)}
        </Heading>
        <Text color="textMuted" align="center">
          {describeProduct(t, product)}
        </Text>
      </Stack>
      <Section title={t("products.offer.rates")}>
        <OfferRates offers={offers} product={product} />
      </Section>
      <Section title={t("products.offer.steps")}>
        <Card>
          {STEP_KEYS.map((stepKey, index) => (
            <Inline key={stepKey} accessible gap="md" style={styles.step}>
              <Chip tone="action" label={String(index + 1)} />
              <Fill>
                <Text>{t(`products.${product}.steps.${stepKey}`)}</Text>
              </Fill>
            </Inline>
          ))}
        </Card>
        {product !== "deposit" && (
          <ListCard>
            <ListRow
              icon={Store}
              title={t(`products.stores.find.${product}`)}
              onPress={() => navigation.navigate("PartnerStores", { accepts: product })}
            />
          </ListCard>
        )}
        <IssuerDetails issuer={offer.issuer} />
      </Section>
    </ScreenBody>
  );
}

function ApplyButton({ product }: { product: ProductType }): ReactNode {
  const { t } = useTranslation();
  const startApplication = useStartApplication();
  const hasDraft = useHasDraft(product);
  const startLabel = product === "deposit" ? t("products.offer.openDeposit") : t("products.offer.apply");
  return (
    <Button
      requiresConnection
      label={hasDraft ? t("products.offer.resume") : startLabel}
      onPress={() => startApplication(product)}
    />
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
});

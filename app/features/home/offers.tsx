import type { Home } from "@lending/core/api/home.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { MAX_INTEREST_FREE_DAYS } from "@lending/core/credit-line/cycle.ts";
import { MIN_DEPOSIT } from "@lending/core/deposit/terms.ts";
import { MAX_PRODUCT_FINANCED, MIN_MOTO_DOWN_PAYMENT_RATE } from "@lending/core/loan/request.ts";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Icon } from "../../ui/icon.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Fill, Inline, Section } from "../../ui/layout.tsx";
import { PRODUCT_ILLUSTRATIONS } from "../../ui/product-visuals.ts";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { useStartApplication } from "../products/use-start-application.ts";

const OFFER_FIGURES = {
  maxFinanced: MAX_PRODUCT_FINANCED,
  interestFreeDays: MAX_INTEREST_FREE_DAYS,
  minDownPaymentRate: MIN_MOTO_DOWN_PAYMENT_RATE,
  minDeposit: MIN_DEPOSIT,
};

/** A card for each offered product that the customer neither holds nor has applied for. */
export function Offers({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const startedProducts = new Set([
    ...home.accounts.map(({ card }) => card.product),
    ...home.applications.map(({ product }) => product),
  ]);
  const products = home.offeredProducts.filter((product) => !startedProducts.has(product));
  if (products.length === 0 && startedProducts.size === 0)
    return <EmptyState illustration={EmptyIllustration} message={t("home.offers.empty")} />;
  if (products.length === 0) return null;
  return (
    <Section title={t("home.offers.title")}>
      {products.map((product) => (
        <OfferCard key={product} product={product} />
      ))}
    </Section>
  );
}

function OfferCard({ product }: { product: ProductType }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const startApplication = useStartApplication();
  const Illustration = PRODUCT_ILLUSTRATIONS[product];
  return (
    <Card onPress={() => startApplication(product)}>
      <Inline gap="md">
        {!isStacked && <Illustration height={66} />}
        <Fill>
          <Text variant="strong">{t(`common.product.${product}`)}</Text>
          <Caption>{t(`home.offers.${product}`, OFFER_FIGURES)}</Caption>
        </Fill>
        <Icon icon={ChevronRight} color="outline" size={20} />
      </Inline>
    </Card>
  );
}

import type { ProductType } from "@lending/core/api/schemas.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { Fill, Inline, Stack } from "../../ui/layout.tsx";
import { PRODUCT_ILLUSTRATIONS } from "../../ui/product-visuals.ts";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { describeProduct } from "./describe-offer.ts";
import { useHasDraft } from "./use-has-draft.ts";

const ILLUSTRATION_HEIGHT = 78;

interface OfferCardProps {
  product: ProductType;
  /** Undefined if the product is not offered. */
  bestRate: string | undefined;
}

export function OfferCard({ product, bestRate }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const navigation = useNavigation();
  const Picture = PRODUCT_ILLUSTRATIONS[product];
  return (
    <Card onPress={() => navigation.navigate("Offer", { product })}>
      <Inline>
        <Fill>
          <Stack gap="xs">
            <Text variant="heading">{t(`common.product.${product}`)}</Text>
            <Caption>{describeProduct(t, product)}</Caption>
            <Text variant="label" color={bestRate ? "action" : "textMuted"}>
              {bestRate ?? t("products.notOffered.title")}
            </Text>
            <DraftChip product={product} />
          </Stack>
        </Fill>
        {!isStacked && <Picture height={ILLUSTRATION_HEIGHT} />}
      </Inline>
    </Card>
  );
}

/** A separate component, so that the first key press in a form does not render every offer's illustration again. */
function DraftChip({ product }: { product: ProductType }): ReactNode {
  return useHasDraft(product) && <StatusChip status="draft" />;
}

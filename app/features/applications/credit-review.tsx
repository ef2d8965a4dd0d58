import type { Offer } from "@lending/core/api/offers.ts";
import { MAX_CREDIT_LIMIT } from "@lending/core/credit-line/purchase.ts";
import { formatLimit } from "@lending/core/money-text.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeroCard } from "../../ui/card.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Section } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { CreditRates } from "../products/offer-rates.tsx";
import { ReviewBody, type Submission } from "./review-body.tsx";

export function CreditReview({
  offer,
  submission,
}: {
  offer: Offer<"credit">;
  submission: Submission;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ReviewBody request={{ product: "credit", monthlyRate: offer.monthlyRate }} submission={submission}>
      <HeroCard>
        <View accessible>
          <Caption>{t("applications.review.creditLimit")}</Caption>
          <Text variant="figure">{formatLimit(MAX_CREDIT_LIMIT)}</Text>
        </View>
        <Text>{t("applications.review.creditNote")}</Text>
      </HeroCard>
      <Section title={t("products.offer.rates")}>
        <CreditRates offer={offer} />
        <IssuerDetails issuer={offer.issuer} />
      </Section>
    </ReviewBody>
  );
}

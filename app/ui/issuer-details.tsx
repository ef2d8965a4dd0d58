import type { Issuer } from "@lending/core/api/offers.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "./card.tsx";
import { Caption, Text } from "./text.tsx";

/** The licensed entity that issues a product, and where to complain. */
export function IssuerDetails({ issuer }: { issuer: Issuer }): ReactNode {
  const { t } = useTranslation();
  const { name, registrationNumber, authorityNumber, complaintsContact } = issuer;
  return (
    <Card background="sunken">
      <View accessible>
        <Caption>{t("common.issuer.issuedBy")}</Caption>
        <Text variant="strong">{name}</Text>
        <Caption>{t("common.issuer.registration", { registrationNumber })}</Caption>
        <Caption>{t("common.issuer.authority", { authorityNumber })}</Caption>
      </View>
      <View accessible>
        <Caption>{t("common.issuer.complaints")}</Caption>
        <Text variant="caption" selectable>
          {complaintsContact}
        </Text>
      </View>
    </Card>
  );
}

import type { Home } from "@lending/core/api/home.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { Money } from "../../ui/money.tsx";
import { Row } from "../../ui/row.tsx";
import { Caption, Heading } from "../../ui/text.tsx";

export function MoneyOwed({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isItemized = home.owedCauses.length > 1;
  return (
    <Card>
      <View>
        <Heading variant="strong">{t("home.owed.title")}</Heading>
        <Money variant="title" color="positive" amount={home.owedToYou} />
      </View>
      {home.owedCauses.map(({ accountId, product, cause, amount }) => {
        const productName = t(`common.product.${product}`);
        const causeText = t(`home.owed.cause.${cause}`);
        return isItemized ? (
          <Row key={accountId} label={productName} hint={causeText} value={amount} />
        ) : (
          <Caption key={accountId}>{`${productName} · ${causeText}`}</Caption>
        );
      })}
      <Button
        variant="secondary"
        label={t("home.owed.request")}
        requiresConnection
        disabledReason={home.pendingPayout ? t("home.owed.payoutPending") : undefined}
        onPress={() => navigation.navigate("PayoutForm", {})}
      />
    </Card>
  );
}

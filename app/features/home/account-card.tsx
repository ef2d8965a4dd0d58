import type { HomeAccount } from "@lending/core/api/home.ts";
import type { AccountCard as CardFacts } from "@lending/core/api/ledger.ts";
import { countDaysBetween } from "@lending/core/day.ts";
import type { Centavos } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../api/use-server-time.ts";
import { ACCOUNT_ROUTES } from "../../navigation/account-routes.ts";
import { Card } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { Icon, IconBadge } from "../../ui/icon.tsx";
import { Fill, Inline } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { Progress } from "../../ui/progress.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { SPACE } from "../../ui/tokens.ts";

export function AccountCard({ account }: { account: HomeAccount }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const navigation = useNavigation();
  const { id, card, nextDue } = account;
  const headline = getHeadline(account);
  return (
    <Card onPress={() => navigation.navigate(ACCOUNT_ROUTES[card.product], { id })}>
      <Inline gap="md">
        {!isStacked && <IconBadge icon={PRODUCT_ICONS[card.product]} />}
        <Fill>
          <Text variant="strong">{t(`common.product.${card.product}`)}</Text>
          {"storeName" in card && <Caption>{card.storeName}</Caption>}
        </Fill>
        <Icon icon={ChevronRight} color="outline" size={20} />
      </Inline>
      <View style={styles.headline}>
        <Money variant={isStacked ? "heading" : "title"} amount={headline.amount} />
        <Caption>{t(`home.accounts.${headline.kind}`)}</Caption>
      </View>
      <AccountProgress card={card} />
      {card.status !== "active" && card.status !== "overdue" && <StatusChip status={card.status} />}
      {nextDue && <DueDate day={nextDue.dueDate} />}
    </Card>
  );
}

interface Headline {
  kind: "leftToPay" | "used" | "saved" | "toFund";
  amount: Centavos;
}

function getHeadline({ card, balance }: HomeAccount): Headline {
  if (card.product === "credit") return { kind: "used", amount: balance };
  if (card.product !== "deposit") return { kind: "leftToPay", amount: balance };
  if (card.status === "awaiting_funding") return { kind: "toFund", amount: card.principal };
  return { kind: "saved", amount: balance };
}

function AccountProgress({ card }: { card: CardFacts }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (card.product === "credit") {
    const { available, limit } = card;
    return <Progress value={available} max={limit} label={t("creditLine.available", { available, limit })} />;
  }
  if (card.product !== "deposit") {
    const { paidCount, termMonths } = card;
    return (
      <Progress value={paidCount} max={termMonths} label={t("loans.progress", { paidCount, termMonths })} />
    );
  }
  const { openedAt, maturesAt, netInterest, status } = card;
  if (!openedAt || !maturesAt) return null;
  return (
    <Progress
      value={countDaysBetween(openedAt, today)}
      max={countDaysBetween(openedAt, maturesAt)}
      label={
        status === "matured"
          ? t("home.accounts.earned", { netInterest })
          : t("home.accounts.earns", { netInterest, maturesAt })
      }
    />
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
});

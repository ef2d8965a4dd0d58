import type { Due } from "@lending/core/account.ts";
import type { Home } from "@lending/core/api/home.ts";
import type { AccountCard } from "@lending/core/api/ledger.ts";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../ui/button.tsx";
import { HeroCard, ListCard } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Caption } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { PendingPaymentButton } from "../repayments/pending-payment-button.tsx";
import type { PendingRepayment } from "../repayments/queries.ts";

/** The most urgent payment, if any is due, and the link to those that follow. */
export function NextPayment({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [account] = home.accounts;
  if (!account?.nextDue || account.card.product === "deposit") return null;
  return (
    <Stack>
      <PaymentHero
        accountId={account.id}
        card={account.card}
        due={account.nextDue}
        pendingRepayment={findHeroRepayment(home)}
      />
      <ListCard>
        <ListRow
          icon={CalendarDays}
          title={t("home.comingUp.title")}
          subtitle={t("home.comingUp.hint")}
          onPress={() => navigation.navigate("ComingUp")}
        />
      </ListCard>
    </Stack>
  );
}

/** The pending repayment that the hero shows in place of Pay. */
export function findHeroRepayment({ accounts, pendingRepayments }: Home): PendingRepayment | undefined {
  const [account] = accounts;
  return account?.nextDue ? pendingRepayments.find(({ accountId }) => accountId === account.id) : undefined;
}

interface PaymentHeroProps {
  accountId: string;
  card: Exclude<AccountCard, { product: "deposit" }>;
  due: Due;
  pendingRepayment: PendingRepayment | undefined;
}

function PaymentHero({ accountId, card, due, pendingRepayment }: PaymentHeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const { product } = card;
  const labelParts: string[] = [t(`common.product.${product}`)];
  if (card.product === "credit") labelParts.push(t("creditLine.minimumDue"));
  // At large text, a store's name would push Pay off the screen.
  else if (!isStacked) labelParts.push(card.storeName);
  return (
    <HeroCard>
      <View>
        <HeroAmount label={labelParts.join(" · ")} amount={due.amount} />
        {card.product !== "credit" && card.unpaidPenalty > 0 && (
          <Caption>{t("home.includesPenalty", { penalty: card.unpaidPenalty })}</Caption>
        )}
      </View>
      <DueDate day={due.dueDate} />
      {pendingRepayment ? (
        <PendingPaymentButton repayment={pendingRepayment} />
      ) : (
        // The label has no amount: before its due date, a last installment costs less than `due.amount`.
        <Button
          label={t("repayments.pay")}
          requiresConnection
          onPress={() => navigation.navigate("Repay", { product, accountId })}
        />
      )}
    </HeroCard>
  );
}

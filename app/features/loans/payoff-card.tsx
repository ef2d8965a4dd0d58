import type { Loan } from "@lending/core/api/loans.ts";
import type { Day } from "@lending/core/day.ts";
import { explainPayoff } from "@lending/core/loan/explanations.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { describePayoff } from "./explanations.ts";

/** Renders nothing for a closed loan. */
export function PayoffCard({ loan, today }: { loan: Loan; today: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parts = explainPayoff(loan, loan.payments, today);
  if (!parts) return null;
  return (
    <Card>
      <Stack gap="sm">
        <ExplainedRow
          isTotal
          label={t("loans.payoff.amount")}
          value={parts.payoff}
          explanation={describePayoff(t, parts)}
        />
        {parts.interestSaved > 0 ? (
          <Text variant="label" color="positive">
            {t("loans.payoff.saving", { amount: parts.interestSaved })}
          </Text>
        ) : (
          <Caption>{t("loans.payoff.noFee")}</Caption>
        )}
      </Stack>
      <Button
        variant="secondary"
        requiresConnection
        label={t("loans.payoff.action")}
        onPress={() =>
          navigation.navigate("Repay", { product: loan.type, accountId: loan.id, isPayoff: true })
        }
      />
    </Card>
  );
}

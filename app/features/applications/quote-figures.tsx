import { computeTotalCost, type LoanQuote } from "@lending/core/loan/quote.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Inline, Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { Caption } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";

export function MonthlyAmount({ amount }: { amount: Centavos }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={styles.monthlyAmount}>
      <Money variant="heading" amount={amount} />
      <Caption>{t("applications.aMonth")}</Caption>
    </Inline>
  );
}

export function QuoteTotals({ quote, downPayment }: { quote: LoanQuote; downPayment: Centavos }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  return (
    <>
      <Divider />
      <Stack gap="sm" style={!isStacked && styles.totals}>
        <Total label={t("applications.totals.downPayment")} amount={downPayment} />
        <Total label={t("applications.totals.interest")} amount={quote.totalInterest} />
        <Total label={t("applications.totals.cost")} amount={computeTotalCost(quote, downPayment)} />
      </Stack>
    </>
  );
}

function Total({ label, amount }: { label: string; amount: Centavos }): ReactNode {
  return (
    <View>
      <Caption>{label}</Caption>
      <Money variant="label" amount={amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  monthlyAmount: { flexWrap: "wrap", alignItems: "baseline" },
  totals: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});

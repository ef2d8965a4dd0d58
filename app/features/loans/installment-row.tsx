import type { Loan } from "@lending/core/api/loans.ts";
import { explainPenalty } from "@lending/core/loan/explanations.ts";
import type { InstallmentPosition } from "@lending/core/loan/installment.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LinkButton } from "../../ui/button.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { Inline, Split, Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption } from "../../ui/text.tsx";
import { SPACE } from "../../ui/tokens.ts";
import { describePenalty } from "./explanations.ts";

export function InstallmentRow({
  loan,
  installment,
}: {
  loan: Loan;
  installment: InstallmentPosition;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, seq, dueDate, status, amountDue, amountPaid, payableToday } = installment;
  const penalty = explainPenalty(loan, installment);
  return (
    <Stack role="group" aria-label={t("loans.schedule.installment", { seq })} gap="sm" style={styles.row}>
      <Split>
        <View accessible style={styles.amount}>
          <Money amount={amountDue} />
          <Caption>{t("loans.schedule.numberAndDate", { seq, dueDate })}</Caption>
        </View>
        <Inline gap="md" style={styles.state}>
          <StatusChip status={status} />
          {payableToday > 0 && (
            <LinkButton
              requiresConnection
              label={t("loans.schedule.pay")}
              accessibleName={t("loans.schedule.payInstallment", { seq })}
              onPress={() =>
                navigation.navigate("Repay", { product: loan.type, accountId: loan.id, installmentId: id })
              }
            />
          )}
        </Inline>
      </Split>
      {penalty && (
        <ExplainedRow
          label={t("loans.penalty")}
          value={penalty.waived > 0 ? t("loans.schedule.waived") : penalty.charged}
          explanation={describePenalty(t, penalty)}
        />
      )}
      {amountPaid > 0 && status !== "paid" && (
        <Caption>{t("loans.schedule.partlyPaid", { amountPaid, unpaid: payableToday })}</Caption>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  amount: { flexShrink: 0 },
  state: { flexShrink: 1, flexWrap: "wrap", rowGap: 0 },
});

import type { Loan } from "@lending/core/api/loans.ts";
import type { Day } from "@lending/core/day.ts";
import type { LoanPosition } from "@lending/core/loan/position.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/button.tsx";
import { HeroCard } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { Inline } from "../../ui/layout.tsx";
import { Progress } from "../../ui/progress.tsx";
import { Row } from "../../ui/row.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { listLoanOptions } from "../repayments/loan-options.ts";

interface LoanHeroProps {
  loan: Loan;
  position: LoanPosition;
}

export function OpenLoanHero({ loan, position }: LoanHeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextDue] = position.dues;
  const isLate = position.installments.some(({ status }) => status === "late");
  const loanOptions = listLoanOptions(position);
  return (
    <HeroCard>
      <Outstanding position={position} />
      {nextDue && (
        <Inline accessible gap="xs" style={styles.nextDue}>
          {!isLate && <Caption>{t("loans.nextInstallment")}</Caption>}
          <DueDate day={nextDue.dueDate} />
        </Inline>
      )}
      {position.unpaidPenalty > 0 && (
        <Row label={t("loans.includedPenalty")} value={position.unpaidPenalty} />
      )}
      <PaidProgress loan={loan} position={position} />
      {loanOptions && (
        <Button
          requiresConnection
          label={t("repayments.payAmount", { amount: loanOptions.proposedAmount })}
          onPress={() => navigation.navigate("Repay", { product: loan.type, accountId: loan.id })}
        />
      )}
    </HeroCard>
  );
}

export function ClosedLoanHero({ loan, position, closedOn }: LoanHeroProps & { closedOn: Day }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Outstanding position={position} />
      {position.status === "paid" ? (
        <>
          <Text>{t("loans.paidOff", { closedOn, totalPaid: position.totalPaid })}</Text>
          <PaidProgress loan={loan} position={position} />
        </>
      ) : (
        <Text>{t("loans.refund.summary", { closedOn })}</Text>
      )}
    </HeroCard>
  );
}

function Outstanding({ position }: { position: LoanPosition }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroAmount
      label={t("loans.outstanding")}
      amount={position.balance}
      chip={<StatusChip status={position.status} />}
    />
  );
}

function PaidProgress({ loan: { termMonths }, position: { paidCount } }: LoanHeroProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Progress value={paidCount} max={termMonths} label={t("loans.progress", { paidCount, termMonths })} />
  );
}

const styles = StyleSheet.create({
  nextDue: { flexWrap: "wrap", justifyContent: "space-between" },
});

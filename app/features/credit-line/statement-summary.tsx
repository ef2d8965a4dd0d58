import type { StatementDetail } from "@lending/core/api/credit-line.ts";
import { negateAmount } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { Divider, Section } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { describeStatementInterest } from "./explanations.ts";
import { omitZeroRows } from "./omit-zero-rows.ts";

/** The sum that leads from the previous balance to the statement's total. */
export function StatementSummary({ statement }: { statement: StatementDetail }): ReactNode {
  const { t } = useTranslation();
  const { summary, periodStart, periodEnd, totalDue } = statement;
  const rows = omitZeroRows([
    { label: t("creditLine.statement.previousBalance"), value: summary.previousBalance },
    { label: t("creditLine.purchases"), value: summary.purchases },
    { label: t("creditLine.cashback"), value: negateAmount(summary.cashback) },
    { label: t("creditLine.statement.refunds"), value: negateAmount(summary.refunds) },
    { label: t("creditLine.cashbackReversed"), value: summary.cashbackReversed },
    { label: t("creditLine.statement.payments"), value: negateAmount(summary.payments) },
    {
      label: t("creditLine.statement.adjustments"),
      hint: t("creditLine.statement.adjustmentsHint"),
      value: summary.adjustments,
    },
  ]);
  const interestRow = { label: t("creditLine.interestCharged"), value: summary.interest };
  return (
    <Section title={t("creditLine.period", { firstDay: periodStart, lastDay: periodEnd })}>
      <Card>
        {rows.map((row) => (
          <Row key={row.label} {...row} />
        ))}
        {summary.interest > 0 ? (
          <ExplainedRow {...interestRow} explanation={describeStatementInterest(t, statement)} />
        ) : (
          <Row {...interestRow} />
        )}
        <Divider />
        <Row isTotal label={t("creditLine.statement.total")} value={totalDue} />
      </Card>
    </Section>
  );
}

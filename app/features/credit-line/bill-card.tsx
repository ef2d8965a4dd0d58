import type { CreditLine, Statement } from "@lending/core/api/credit-line.ts";
import { getNextPeriodEnd } from "@lending/core/credit-line/cycle.ts";
import { getOverdueAmount } from "@lending/core/credit-line/repay.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { Card } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { describeMinimumDue, describePayoff } from "./explanations.ts";
import { PayButton } from "./pay-button.tsx";

/** What to pay, and by when. */
export function BillCard({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const { latestStatement, statementBalance, payoff } = line;
  return (
    <Card>
      {latestStatement && statementBalance > 0 ? (
        <UnpaidBill line={line} statement={latestStatement} />
      ) : (
        <UpcomingBill line={line} />
      )}
      {payoff > 0 && (
        <>
          <Divider />
          <ExplainedRow label={t("creditLine.payoff")} value={payoff} explanation={describePayoff(t, line)} />
          {/* In any other status, Pay is the hero's button. */}
          {line.status === "active" && <PayButton variant="secondary" creditLineId={line.id} />}
        </>
      )}
    </Card>
  );
}

function UnpaidBill({ line, statement }: { line: CreditLine; statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const overdueAmount = getOverdueAmount(line);
  return (
    <>
      <ExplainedRow
        label={t("creditLine.minimumDue")}
        hint={overdueAmount > 0 ? t("creditLine.bill.includesOverdue", { amount: overdueAmount }) : undefined}
        value={line.minimumDue}
        explanation={describeMinimumDue(t, statement, line.minimumDue)}
      />
      {line.minimumDue > 0 ? (
        <DueDate day={statement.dueDate} />
      ) : (
        <Row label={t("creditLine.dueDate")} value={format.day(statement.dueDate)} />
      )}
      <Divider />
      <Row
        label={t("creditLine.bill.statementBalance")}
        hint={t("creditLine.bill.leftOfStatement", { day: statement.periodEnd })}
        value={line.statementBalance}
      />
      <Row label={t("creditLine.bill.statementDate")} value={format.day(line.statementDate)} />
    </>
  );
}

function UpcomingBill({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row
        label={t("creditLine.minimumDue")}
        hint={t("creditLine.bill.nothingDue")}
        value={line.minimumDue}
      />
      <Row label={t("creditLine.bill.statementDate")} value={format.day(line.statementDate)} />
      <Row
        label={t("creditLine.bill.nextDueDate")}
        value={format.day(getNextPeriodEnd(line.statementDate))}
      />
    </>
  );
}

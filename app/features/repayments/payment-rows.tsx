// The rows that a preview and a receipt share, so that the two read alike.
import type { Receipt } from "@lending/core/api/repayments.ts";
import { ZERO } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { describeDueDate } from "../../i18n/describe-due-date.ts";
import { Row } from "../../ui/row.tsx";

interface CoveredRowsProps {
  covered: Partial<Receipt["covered"]>;
  isCreditLine?: boolean;
}

/** In the order that a payment is applied. */
export function CoveredRows({ covered, isCreditLine = false }: CoveredRowsProps): ReactNode {
  const { t } = useTranslation();
  const { penalty = ZERO, interest = ZERO, principal = ZERO, excess = ZERO } = covered;
  const rows = [
    { label: t("repayments.covered.penalty"), value: penalty },
    { label: t("repayments.covered.interest"), value: interest },
    {
      label: t(isCreditLine ? "repayments.covered.purchases" : "repayments.covered.principal"),
      value: principal,
    },
    { label: t("repayments.covered.excess"), value: excess },
  ];
  return rows.filter(({ value }) => value > 0).map((row) => <Row key={row.label} {...row} />);
}

interface NextDueRowProps extends Pick<Receipt, "nextDue"> {
  isCreditLine?: boolean;
}

export function NextDueRow({ nextDue, isCreditLine = false }: NextDueRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const label = t("repayments.nextPayment");
  if (!nextDue)
    return (
      <Row label={label} value={t(isCreditLine ? "repayments.nothingBilled" : "repayments.nothingDue")} />
    );
  return <Row label={label} hint={describeDueDate(t, nextDue.dueDate, today)} value={nextDue.amount} />;
}

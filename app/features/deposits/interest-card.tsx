import { type DepositInterest, WITHHOLDING_TAX_RATE } from "@lending/core/deposit/quote.ts";
import { negateAmount } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { NetInterestRow } from "./net-interest-row.tsx";

interface InterestCardProps {
  interest: DepositInterest;
  totalLabel: string;
}

/** The sum that leads from the gross interest to what the customer receives. */
export function InterestCard({ interest, totalLabel }: InterestCardProps): ReactNode {
  const { t } = useTranslation();
  const { principal, annualRate, dayCount, grossInterest, tax, total } = interest;
  return (
    <Card>
      <Row
        label={t("deposits.grossInterest")}
        hint={t("deposits.rateForDays", { annualRate, count: dayCount })}
        value={grossInterest}
      />
      <Row label={t("deposits.tax", { taxRate: WITHHOLDING_TAX_RATE })} value={negateAmount(tax)} />
      <Divider />
      <NetInterestRow interest={interest} />
      <Row label={t("deposits.principal")} value={principal} />
      <Divider />
      <Row isTotal label={totalLabel} value={total} />
    </Card>
  );
}

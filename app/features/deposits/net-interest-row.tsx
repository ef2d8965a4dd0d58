import { DAYS_PER_YEAR, type DepositInterest, WITHHOLDING_TAX_RATE } from "@lending/core/deposit/quote.ts";
import { negateAmount } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExplainedRow, type Explanation } from "../../ui/explained.tsx";
import { Money } from "../../ui/money.tsx";

export function NetInterestRow({ interest }: { interest: DepositInterest }): ReactNode {
  const { t } = useTranslation();
  return (
    <ExplainedRow
      label={t("deposits.netInterest")}
      value={<Money isGain amount={interest.netInterest} />}
      explanation={describeNetInterest(t, interest)}
    />
  );
}

function describeNetInterest(t: TFunction, interest: DepositInterest): Explanation {
  const { principal, annualRate, dayCount, grossInterest, tax, netInterest } = interest;
  const taxRate = WITHHOLDING_TAX_RATE;
  return {
    title: t("deposits.explain.title"),
    summary: t("deposits.explain.summary", { annualRate, taxRate }),
    steps: [
      {
        label: t("deposits.grossInterest"),
        hint: t("deposits.explain.formula", {
          principal,
          annualRate,
          count: dayCount,
          daysPerYear: DAYS_PER_YEAR,
        }),
        value: grossInterest,
      },
      { label: t("deposits.tax", { taxRate }), value: negateAmount(tax) },
    ],
    result: { label: t("deposits.netInterest"), value: netInterest },
  };
}

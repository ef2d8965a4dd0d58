import type { CreditLine } from "@lending/core/api/credit-line.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../ui/notice.tsx";

export function RateChangeNotice({ line: { monthlyRate, nextRate } }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  if (!nextRate) return null;
  const change = { oldRate: monthlyRate, newRate: nextRate.monthlyRate, day: nextRate.effectiveFrom };
  return <Notice message={t("creditLine.line.rateChange", change)} />;
}

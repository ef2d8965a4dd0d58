import type { PenaltyTerms } from "@lending/core/loan/facts.ts";
import { INTEREST_FREE_DAY_COUNT } from "@lending/core/loan/interest.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { TermRow } from "../../ui/term-row.tsx";

/** What paying late and paying early cost, as rows of a card. */
export function RepaymentTerms({ penaltyTerms }: { penaltyTerms: PenaltyTerms }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { penaltyRate, penaltyGraceDays } = penaltyTerms;
  return (
    <>
      <TermRow
        label={t("loans.terms.penalty")}
        value={format.percent(penaltyRate)}
        meaning={
          penaltyGraceDays === 0
            ? t("loans.terms.penaltyMeaning")
            : t("loans.terms.penaltyMeaningWithGrace", { count: penaltyGraceDays })
        }
      />
      <TermRow
        label={t("loans.terms.fees")}
        value={t("products.none")}
        meaning={t("loans.terms.feesMeaning", { dayCount: INTEREST_FREE_DAY_COUNT })}
      />
    </>
  );
}

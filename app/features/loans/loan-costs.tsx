import type { PenaltyTerms } from "@lending/core/loan/facts.ts";
import { computeTotalCost, type LoanQuote } from "@lending/core/loan/quote.ts";
import { type LoanRequest, toLoanTerms } from "@lending/core/loan/request.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { TermRow } from "../../ui/term-row.tsx";
import { RepaymentTerms } from "./repayment-terms.tsx";

interface LoanCostsProps {
  request: LoanRequest;
  quote: Omit<LoanQuote, "schedule">;
  penaltyTerms: PenaltyTerms;
}

/** The disclosed amounts and rates, the same before applying, beside the code and on the loan. */
export function LoanCosts({ request, quote, penaltyTerms }: LoanCostsProps): ReactNode {
  const { t } = useTranslation();
  const hasDownPayment = request.downPayment > 0;
  return (
    <>
      <Card>
        <Row label={t("loans.terms.price")} value={request.amount} />
        <Row label={t("loans.terms.downPayment")} value={request.downPayment} />
        <Row
          label={t("loans.terms.financed")}
          hint={t("loans.terms.financedHint")}
          value={toLoanTerms(request).principal}
        />
        <Row
          label={t("loans.terms.financeCharge")}
          hint={t("loans.terms.totalInterest")}
          value={quote.totalInterest}
        />
        <Divider />
        {hasDownPayment && <Row label={t("loans.terms.totalPayable")} value={quote.totalPayable} />}
        <Row
          isTotal
          label={t("loans.terms.totalCost")}
          hint={hasDownPayment ? t("loans.terms.totalCostHint") : undefined}
          value={computeTotalCost(quote, request.downPayment)}
        />
      </Card>
      <Card>
        <TermRow
          label={t("loans.terms.rate")}
          value={t("products.perMonth", { rate: request.monthlyRate })}
          meaning={t(`loans.terms.rateMeaning.${request.product}`)}
        />
        <TermRow
          label={t("loans.terms.eir")}
          value={t("loans.terms.eirValue", { rate: quote.monthlyEir })}
          meaning={t("loans.terms.eirMeaning", { annualRate: quote.annualEir })}
        />
        <RepaymentTerms penaltyTerms={penaltyTerms} />
      </Card>
    </>
  );
}

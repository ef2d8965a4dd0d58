import type { Loan } from "@lending/core/api/loans.ts";
import { explainMonthlyPayment } from "@lending/core/loan/explanations.ts";
import { addAmounts } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { Card, ListCard } from "../../ui/card.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Section } from "../../ui/layout.tsx";
import { PdfRow } from "../../ui/pdf-row.tsx";
import { Row } from "../../ui/row.tsx";
import { describeMonthlyPayment } from "./explanations.ts";
import { LoanCosts } from "./loan-costs.tsx";

export function LoanTermsSection({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, principal, downPayment, termMonths, monthlyRate } = loan;
  const request = {
    product: type,
    amount: addAmounts(principal, downPayment),
    downPayment,
    termMonths,
    monthlyRate,
  };
  return (
    <Section title={t("loans.terms.title")}>
      <Card>
        <ExplainedRow
          label={t("loans.terms.monthlyPayment")}
          value={loan.quote.monthlyPayment}
          explanation={describeMonthlyPayment(t, explainMonthlyPayment(loan))}
        />
        <Row label={t("loans.terms.term")} value={t("common.months", { count: termMonths })} />
        <Row label={t("loans.terms.startDate")} value={format.longDay(loan.startDate)} />
        <Row label={t("loans.terms.store")} value={loan.store.name} />
      </Card>
      <LoanCosts request={request} quote={loan.quote} penaltyTerms={loan} />
      <ListCard>
        <PdfRow
          title={t("loans.disclosure")}
          route="GET /loans/:id/disclosure.pdf"
          id={loan.id}
          fileName={`disclosure-statement-${loan.startDate}.pdf`}
        />
      </ListCard>
      <IssuerDetails issuer={loan.issuer} />
    </Section>
  );
}

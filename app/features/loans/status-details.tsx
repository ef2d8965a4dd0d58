import type { Loan } from "@lending/core/api/loans.ts";
import type { LoanPosition } from "@lending/core/loan/position.ts";
import { subtractAmounts } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../ui/card.tsx";
import { Notice } from "../../ui/notice.tsx";
import { PdfRow } from "../../ui/pdf-row.tsx";

interface StatusDetailsProps {
  loan: Loan;
  position: LoanPosition;
}

/** What a write-off, a refund or full payment means for the customer. */
export function StatusDetails({ loan, position }: StatusDetailsProps): ReactNode {
  const { t } = useTranslation();
  switch (position.status) {
    case "active":
    case "overdue":
      return null;
    case "written_off":
      return <Notice tone="neutral" message={t("loans.writtenOff")} />;
    case "cancelled":
      return (
        <Notice
          message={t(loan.payments.length > 0 ? "loans.refund.afterPayments" : "loans.refund.beforePayments")}
        />
      );
    case "paid":
      return <PaidDetails loan={loan} position={position} />;
  }
}

function PaidDetails({ loan, position }: StatusDetailsProps): ReactNode {
  const { t } = useTranslation();
  const interestSaved = subtractAmounts(loan.quote.totalInterest, position.charges.interest);
  return (
    <>
      <ListCard>
        <PdfRow
          title={t("loans.certificate")}
          route="GET /loans/:id/certificate.pdf"
          id={loan.id}
          fileName={`certificate-of-full-payment-${loan.startDate}.pdf`}
        />
      </ListCard>
      {interestSaved > 0 && (
        <Notice tone="positive" message={t("loans.interestSaved", { amount: interestSaved })} />
      )}
    </>
  );
}

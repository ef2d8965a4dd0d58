import type { Loan } from "@lending/core/api/loans.ts";
import { formatLongDay } from "@lending/core/day-text.ts";
import type { Language } from "@lending/core/language.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { subtractAmounts, sumAmounts } from "@lending/core/money.ts";
import { RefusalError } from "../../refusal-error.ts";
import type { DocumentContent, Recipient, Section } from "./content.ts";
import { formatDeduction } from "./format-figures.ts";
import { buildLoanSection } from "./loan-section.ts";
import { TEXT_BY_LANGUAGE } from "./text/document-text.ts";

export function buildFullPaymentCertificate(loan: Loan, { fullName, language }: Recipient): DocumentContent {
  if (loan.status !== "paid" || !loan.closedOn) throw new RefusalError({ code: "loan_not_paid" }, 409);
  const { common, fullPayment: text } = TEXT_BY_LANGUAGE[language];
  const paidOn = formatLongDay(loan.closedOn, language);
  return {
    title: text.title,
    fileName: "certificate-of-full-payment",
    reference: loan.id,
    issuer: loan.issuer,
    highlights: [
      [text.totalPaid, formatMoney(loan.totalPaid)],
      [text.paidOn, paidOn],
      [text.balance, formatMoney(loan.outstanding)],
    ],
    sections: [
      {
        type: "paragraphs",
        heading: common.certification,
        paragraphs: [text.statement(loan.issuer.name, fullName, paidOn)],
      },
      buildLoanSection(loan, language),
      buildPaymentsSection(loan, language),
    ],
  };
}

function buildPaymentsSection({ payments, totalPaid }: Loan, language: Language): Section {
  const { common, fullPayment: text } = TEXT_BY_LANGUAGE[language];
  const rows = payments.map(({ day, amount }) => [formatLongDay(day, language), formatMoney(amount)]);
  const overpayment = subtractAmounts(sumAmounts(payments.map(({ amount }) => amount)), totalPaid);
  if (overpayment > 0) rows.push([text.overpayment, formatDeduction(overpayment)]);
  return {
    type: "table",
    heading: text.paymentsHeading,
    columns: [{ heading: common.date }, { heading: common.amount, width: 120, isNumeric: true }],
    rows,
    totalRow: [text.totalPaid, formatMoney(totalPaid)],
  };
}

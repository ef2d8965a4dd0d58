import type { Loan } from "@lending/core/api/loans.ts";
import { formatDay, formatLongDay } from "@lending/core/day-text.ts";
import type { Language } from "@lending/core/language.ts";
import { INTEREST_FREE_DAY_COUNT } from "@lending/core/loan/interest.ts";
import { getRowAmount } from "@lending/core/loan/schedule.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { sumAmounts } from "@lending/core/money.ts";
import { formatPercent } from "@lending/core/rate.ts";
import type { DocumentContent, Recipient, Section } from "./content.ts";
import { formatContractRate } from "./format-figures.ts";
import { buildLoanSection } from "./loan-section.ts";
import { TEXT_BY_LANGUAGE } from "./text/document-text.ts";

/** States the loan as it was agreed: no later payment or penalty changes a figure. */
export function buildLoanDisclosure(loan: Loan, { language }: Recipient): DocumentContent {
  const { common, disclosure: text } = TEXT_BY_LANGUAGE[language];
  const { quote } = loan;
  return {
    title: text.title,
    fileName: "loan-disclosure",
    reference: loan.id,
    issuer: loan.issuer,
    highlights: [
      [text.monthlyPayment, formatMoney(quote.monthlyPayment)],
      [text.totalToPay, formatMoney(quote.totalPayable)],
      [text.eir, common.perYear(formatPercent(quote.annualEir))],
    ],
    sections: [
      ...buildCancellationSections(loan, language),
      buildLoanSection(loan, language),
      buildCostSection(loan, language),
      buildTermsSection(loan, language),
      buildScheduleSection(loan, language),
    ],
  };
}

function buildCancellationSections({ refundedOn }: Loan, language: Language): Section[] {
  if (!refundedOn) return [];
  const text = TEXT_BY_LANGUAGE[language].disclosure;
  const paragraphs = [text.cancelled(formatLongDay(refundedOn, language))];
  return [{ type: "paragraphs", heading: text.cancelledHeading, paragraphs }];
}

function buildCostSection({ type, monthlyRate, quote }: Loan, language: Language): Section {
  const { common, disclosure: text } = TEXT_BY_LANGUAGE[language];
  const monthlyEir = common.perMonth(formatPercent(quote.monthlyEir));
  const annualEir = common.perYear(formatPercent(quote.annualEir));
  return {
    type: "figures",
    heading: text.costHeading,
    rows: [
      [text.rateByType[type], common.perMonth(formatContractRate(monthlyRate))],
      [text.eir, `${monthlyEir}, ${annualEir}`],
      [text.financeCharge, formatMoney(quote.totalInterest)],
    ],
    totalRow: [text.totalToPay, formatMoney(quote.totalPayable)],
  };
}

function buildTermsSection({ penaltyRate, penaltyGraceDays }: Loan, language: Language): Section {
  const text = TEXT_BY_LANGUAGE[language].disclosure;
  return {
    type: "paragraphs",
    heading: text.termsHeading,
    paragraphs: [
      text.penalty(formatContractRate(penaltyRate), penaltyGraceDays),
      text.earlyPayoff(INTEREST_FREE_DAY_COUNT),
      text.noFees,
    ],
  };
}

function buildScheduleSection({ installments, principal, quote }: Loan, language: Language): Section {
  const { common, disclosure: text } = TEXT_BY_LANGUAGE[language];
  return {
    type: "table",
    heading: text.scheduleHeading,
    columns: [
      { heading: text.seq, width: 38 },
      { heading: text.dueDate },
      { heading: text.payment, width: 92, isNumeric: true },
      { heading: common.interest, width: 92, isNumeric: true },
      { heading: common.principal, width: 92, isNumeric: true },
      { heading: text.principalLeft, width: 92, isNumeric: true },
    ],
    rows: installments.map((row, index) => {
      const principalLeft = sumAmounts(installments.slice(index + 1).map((laterRow) => laterRow.principal));
      const amounts = [getRowAmount(row), row.interest, row.principal, principalLeft];
      return [String(row.seq), formatDay(row.dueDate, language), ...amounts.map(formatMoney)];
    }),
    totalRow: [
      "",
      common.total,
      ...[quote.totalPayable, quote.totalInterest, principal].map(formatMoney),
      "",
    ],
  };
}

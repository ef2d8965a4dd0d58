import type { StatementDetail } from "@lending/core/api/credit-line.ts";
import {
  computeInterest,
  countAccrualDays,
  INTEREST_DAYS_PER_MONTH,
} from "@lending/core/credit-line/interest.ts";
import { formatDay, formatLongDay } from "@lending/core/day-text.ts";
import { compareDays, toManilaDay } from "@lending/core/day.ts";
import type { Language } from "@lending/core/language.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import type { Column, DocumentContent, LabelledValue, Recipient, Section } from "./content.ts";
import { formatContractRate, formatDeduction } from "./format-figures.ts";
import { TEXT_BY_LANGUAGE } from "./text/document-text.ts";

export function buildCreditStatement(statement: StatementDetail, { language }: Recipient): DocumentContent {
  const text = TEXT_BY_LANGUAGE[language].statement;
  const dueDate = formatLongDay(statement.dueDate, language);
  const paragraphs = [text.advice(dueDate)];
  if (statement.summary.adjustments !== 0) paragraphs.push(text.adjustmentsNote);
  return {
    title: text.title,
    fileName: `credit-statement-${statement.periodEnd}`,
    reference: statement.id,
    issuer: statement.issuer,
    highlights: [
      [text.totalDue, formatMoney(statement.totalDue)],
      [text.minimumDue, formatMoney(statement.minimumDue)],
      [text.dueDate, dueDate],
    ],
    sections: [
      buildSummarySection(statement, language),
      { type: "paragraphs", heading: text.termsHeading, paragraphs },
      ...buildTransactionSections(statement, language),
      ...buildInterestSections(statement, language),
    ],
  };
}

function buildSummarySection(statement: StatementDetail, language: Language): Section {
  const { common, statement: text } = TEXT_BY_LANGUAGE[language];
  const { summary, periodStart, periodEnd } = statement;
  const rows: LabelledValue[] = [
    [text.previousBalance, formatMoney(summary.previousBalance)],
    [text.payments, formatDeduction(summary.payments)],
    [text.purchases, formatMoney(summary.purchases)],
    [text.cashback, formatDeduction(summary.cashback)],
    [common.interest, formatMoney(summary.interest)],
  ];
  if (summary.refunds !== 0) rows.push([text.refunds, formatDeduction(summary.refunds)]);
  if (summary.cashbackReversed !== 0)
    rows.push([text.cashbackReversed, formatMoney(summary.cashbackReversed)]);
  if (summary.adjustments !== 0) rows.push([text.adjustments, formatMoney(summary.adjustments)]);
  return {
    type: "figures",
    heading: text.summaryHeading(formatLongDay(periodStart, language), formatLongDay(periodEnd, language)),
    rows,
    totalRow: [text.totalDue, formatMoney(statement.totalDue)],
  };
}

function buildTransactionSections(
  { purchases, refunds, payments }: StatementDetail,
  language: Language,
): Section[] {
  const { common, statement: text } = TEXT_BY_LANGUAGE[language];
  const lines = [
    ...purchases.map(({ postedAt, storeName, amount, originalCashback }) => ({
      day: toManilaDay(new Date(postedAt)),
      cells: [storeName, formatMoney(amount), formatDeduction(originalCashback)],
    })),
    ...refunds.map(({ day, storeName, amount }) => ({
      day,
      cells: [text.refundFrom(storeName), formatDeduction(amount), ""],
    })),
    ...payments.map(({ day, amount }) => ({ day, cells: [text.payment, formatDeduction(amount), ""] })),
  ].sort((left, right) => compareDays(left.day, right.day));
  if (lines.length === 0) return [];

  const columns: Column[] = [
    { heading: common.date, width: 88 },
    { heading: text.description },
    { heading: common.amount, width: 92, isNumeric: true },
    { heading: text.cashback, width: 78, isNumeric: true },
  ];
  const rows = lines.map(({ day, cells }) => [formatDay(day, language), ...cells]);
  return [{ type: "table", heading: text.transactionsHeading, columns, rows }];
}

function buildInterestSections({ interest, interestBasis }: StatementDetail, language: Language): Section[] {
  // The basis follows today's facts. After a late confirmation or a reversal, it differs from the issued interest.
  if (interest === 0 || computeInterest(interestBasis) !== interest) return [];
  const { common, statement: text } = TEXT_BY_LANGUAGE[language];
  const heading = text.interestHeading(
    formatContractRate(interestBasis.monthlyRate),
    INTEREST_DAYS_PER_MONTH,
  );
  const columns: Column[] = [
    { heading: common.date },
    { heading: text.dayCount, width: 60, isNumeric: true },
    { heading: text.unpaidPurchases, width: 130, isNumeric: true },
  ];
  const rows = interestBasis.accruals.map((accrual) => [
    `${formatDay(accrual.firstDay, language)} – ${formatDay(accrual.lastDay, language)}`,
    String(countAccrualDays(accrual)),
    formatMoney(accrual.principal),
  ]);
  return [{ type: "table", heading, columns, rows, totalRow: [common.interest, "", formatMoney(interest)] }];
}

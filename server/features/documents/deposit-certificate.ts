import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import { formatLongDay } from "@lending/core/day-text.ts";
import { WITHHOLDING_TAX_RATE } from "@lending/core/deposit/quote.ts";
import type { Language } from "@lending/core/language.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { formatPercent } from "@lending/core/rate.ts";
import { RefusalError } from "../../refusal-error.ts";
import type { DocumentContent, LabelledValue, Recipient, Section } from "./content.ts";
import { formatContractRate, formatDeduction } from "./format-figures.ts";
import { TEXT_BY_LANGUAGE } from "./text/document-text.ts";

export function buildDepositCertificate(deposit: TimeDeposit, recipient: Recipient): DocumentContent {
  const { status, openedAt, maturesAt } = deposit;
  if (!openedAt || !maturesAt || status === "withdrawn")
    throw new RefusalError({ code: "deposit_not_held" }, 409);
  const { language } = recipient;
  const { common, deposit: text } = TEXT_BY_LANGUAGE[language];
  const maturityDate: LabelledValue = [text.maturityDate, formatLongDay(maturesAt, language)];
  return {
    title: text.title,
    fileName: "time-deposit-certificate",
    reference: deposit.id,
    issuer: deposit.issuer,
    highlights: [
      [common.principal, formatMoney(deposit.principal)],
      [common.interestRate, common.perYear(formatContractRate(deposit.annualRate))],
      maturityDate,
    ],
    sections: [
      buildCertificationSection(deposit, recipient),
      {
        type: "figures",
        heading: text.termsHeading,
        rows: [
          [text.openedOn, formatLongDay(openedAt, language)],
          [common.term, `${common.months(deposit.termMonths)} (${text.days(deposit.dayCount)})`],
          maturityDate,
        ],
      },
      buildMaturitySection(deposit, language),
    ],
  };
}

function buildCertificationSection(deposit: TimeDeposit, { fullName, language }: Recipient): Section {
  const { common, deposit: text } = TEXT_BY_LANGUAGE[language];
  const paragraphs = [
    text.statement(deposit.issuer.name, fullName, formatMoney(deposit.principal)),
    text.earlyWithdrawal(formatContractRate(deposit.earlyWithdrawalRate)),
  ];
  if (deposit.withdrawalRequestedOn) {
    paragraphs.push(text.withdrawalRequested(formatLongDay(deposit.withdrawalRequestedOn, language)));
  }
  return { type: "paragraphs", heading: common.certification, paragraphs };
}

function buildMaturitySection(deposit: TimeDeposit, language: Language): Section {
  const text = TEXT_BY_LANGUAGE[language].deposit;
  return {
    type: "figures",
    heading: text.maturityHeading,
    rows: [
      [text.grossInterest, formatMoney(deposit.grossInterest)],
      [text.tax(formatPercent(WITHHOLDING_TAX_RATE)), formatDeduction(deposit.tax)],
      [text.netInterest, formatMoney(deposit.netInterest)],
    ],
    totalRow: [text.maturityAmount, formatMoney(deposit.total)],
  };
}

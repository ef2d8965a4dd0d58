import type { Loan } from "@lending/core/api/loans.ts";
import { formatLongDay } from "@lending/core/day-text.ts";
import type { Language } from "@lending/core/language.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { addAmounts } from "@lending/core/money.ts";
import type { Section } from "./content.ts";
import { formatDeduction } from "./format-figures.ts";
import { TEXT_BY_LANGUAGE } from "./text/document-text.ts";

/** Identifies a loan in the same way in both of its documents. */
export function buildLoanSection(loan: Loan, language: Language): Section {
  const { common, loan: text } = TEXT_BY_LANGUAGE[language];
  return {
    type: "figures",
    heading: text.headingByType[loan.type],
    rows: [
      [text.store, `${loan.store.name}, ${loan.store.city}`],
      [text.startDate, formatLongDay(loan.startDate, language)],
      [common.term, common.months(loan.termMonths)],
      [text.cashPrice, formatMoney(addAmounts(loan.principal, loan.downPayment))],
      [text.downPayment, formatDeduction(loan.downPayment)],
    ],
    totalRow: [text.amountFinanced, formatMoney(loan.principal)],
  };
}

import type { Payment } from "../account.ts";
import { toDay } from "../day.ts";
import { fromPesos, toCentavos } from "../money.ts";
import { toRate } from "../rate.ts";
import type { LoanFacts, LoanTerms } from "./facts.ts";
import { quoteLoan } from "./quote.ts";
import { addDueDates } from "./schedule.ts";

/** Six payments of ₱2,120.00. */
export const PRODUCT_TERMS: LoanTerms = {
  type: "product",
  principal: fromPesos(12_000),
  monthlyRate: toRate("0.01"),
  termMonths: 6,
};

export const MOTO_TERMS: LoanTerms = {
  type: "moto",
  principal: fromPesos(90_000),
  monthlyRate: toRate("0.015"),
  termMonths: 36,
};

/** By default, a loan on `PRODUCT_TERMS` from 2027-01-15, with a 5% penalty and no grace days. */
export function createLoanFacts(
  overrides: Partial<LoanFacts> = {},
  terms: LoanTerms = PRODUCT_TERMS,
): LoanFacts {
  const startDate = overrides.startDate ?? toDay("2027-01-15");
  const schedule = addDueDates(quoteLoan(terms).schedule, startDate);
  return {
    principal: terms.principal,
    startDate,
    installments: schedule.map((row) => ({ ...row, id: `installment-${row.seq}` })),
    penaltyRate: toRate("0.05"),
    penaltyGraceDays: 0,
    waivedSeqs: [],
    writtenOffOn: null,
    refundedOn: null,
    ...overrides,
  };
}

export function createPayment(day: string, amount: number): Payment {
  return { id: `payment-${day}`, day: toDay(day), amount: toCentavos(amount) };
}

/** Pays the default loan's first `installmentCount` installments on their due dates. */
export function createOnTimePayments(installmentCount: number): Payment[] {
  const installments = createLoanFacts().installments.slice(0, installmentCount);
  return installments.map(({ dueDate, principal, interest }) => createPayment(dueDate, principal + interest));
}

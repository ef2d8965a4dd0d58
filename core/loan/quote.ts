import { addAmounts, type Centavos, sumAmounts } from "../money.ts";
import { type Rate, toRatio } from "../rate.ts";
import { computeAnnualEir, solveMonthlyEir } from "./effective-rate.ts";
import type { LoanTerms, ScheduleRow } from "./facts.ts";
import { buildAddOnSchedule, buildAmortizedSchedule, getRowAmount } from "./schedule.ts";

export interface LoanQuote {
  monthlyPayment: Centavos;
  lastPayment: Centavos;
  /** The finance charge. */
  totalInterest: Centavos;
  /** The sum of the installments. It excludes the down payment. */
  totalPayable: Centavos;
  monthlyEir: Rate;
  annualEir: Rate;
  schedule: readonly ScheduleRow[];
}

/** `terms` must have passed `checkProductRequest` or `checkMotoRequest`. */
export function quoteLoan({ type, principal, monthlyRate, termMonths }: LoanTerms): LoanQuote {
  const buildSchedule = type === "product" ? buildAddOnSchedule : buildAmortizedSchedule;
  const schedule = buildSchedule(principal, toRatio(monthlyRate), termMonths);
  return summarizeSchedule(schedule, solveMonthlyEir(principal, schedule.map(getRowAmount)));
}

/** The quote of an existing loan, from its stored schedule and EIR. */
export function summarizeSchedule(schedule: readonly ScheduleRow[], monthlyEir: Rate): LoanQuote {
  const payments = schedule.map(getRowAmount);
  const monthlyPayment = payments[0];
  const lastPayment = payments.at(-1);
  if (monthlyPayment === undefined || lastPayment === undefined)
    throw new RangeError("Expected a non-empty schedule");
  return {
    monthlyPayment,
    lastPayment,
    totalInterest: sumAmounts(schedule.map((row) => row.interest)),
    totalPayable: sumAmounts(payments),
    monthlyEir,
    annualEir: computeAnnualEir(monthlyEir),
    schedule,
  };
}

/** Includes the down payment, so that plans with different down payments compare fairly. */
export function computeTotalCost(quote: Pick<LoanQuote, "totalPayable">, downPayment: Centavos): Centavos {
  return addAmounts(downPayment, quote.totalPayable);
}

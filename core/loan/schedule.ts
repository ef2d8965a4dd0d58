import { addMonths, type Day } from "../day.ts";
import {
  addAmounts,
  type Centavos,
  multiplyAmount,
  type Ratio,
  roundHalfUp,
  roundUp,
  subtractAmounts,
  sumAmounts,
} from "../money.ts";
import { toRatio } from "../rate.ts";
import { solveMonthlyEir } from "./effective-rate.ts";
import type { DatedScheduleRow, ScheduleRow } from "./facts.ts";

export function getRowAmount(row: ScheduleRow): Centavos {
  return addAmounts(row.principal, row.interest);
}

export function addDueDates(schedule: readonly ScheduleRow[], startDate: Day): DatedScheduleRow[] {
  return schedule.map((row, index) => ({ ...row, seq: index + 1, dueDate: addMonths(startDate, index + 1) }));
}

/** A product loan: every month bears `monthlyRate` on the whole principal. The last payment absorbs the rounding up. */
export function buildAddOnSchedule(
  principal: Centavos,
  monthlyRate: Ratio,
  termMonths: number,
): ScheduleRow[] {
  const { numerator, denominator } = monthlyRate;
  const totalNumerator = BigInt(principal) * (denominator + numerator * BigInt(termMonths));
  const monthlyPayment = roundUp(totalNumerator, denominator * BigInt(termMonths));
  const equalPayments = Array.from({ length: termMonths - 1 }, () => monthlyPayment);
  const lastPayment = subtractAmounts(roundHalfUp(totalNumerator, denominator), sumAmounts(equalPayments));
  return splitByEir(principal, [...equalPayments, lastPayment]);
}

/** A motorcycle loan: every month bears `monthlyRate` on the balance. The last payment takes what remains. */
export function buildAmortizedSchedule(
  principal: Centavos,
  monthlyRate: Ratio,
  termMonths: number,
): ScheduleRow[] {
  const monthlyPayment = computeAnnuityPayment(principal, monthlyRate, termMonths);
  const schedule: ScheduleRow[] = [];
  let balance = principal;
  for (let seq = 1; seq <= termMonths; seq++) {
    const interest = multiplyAmount(balance, monthlyRate);
    const repaid = seq === termMonths ? balance : subtractAmounts(monthlyPayment, interest);
    schedule.push({ principal: repaid, interest });
    balance = subtractAmounts(balance, repaid);
  }
  return schedule;
}

/** P·r / (1 − (1 + r)^−n), rounded half up. */
export function computeAnnuityPayment(principal: Centavos, monthlyRate: Ratio, termMonths: number): Centavos {
  const { numerator, denominator } = monthlyRate;
  if (numerator === 0n) return roundHalfUp(BigInt(principal), BigInt(termMonths));
  const growthNumerator = (denominator + numerator) ** BigInt(termMonths);
  const growthDenominator = denominator ** BigInt(termMonths);
  return multiplyAmount(principal, {
    numerator: numerator * growthNumerator,
    denominator: denominator * (growthNumerator - growthDenominator),
  });
}

/**
 * The balance is kept as an exact fraction and rounded only to read it, so rounding errors never accumulate.
 * Payments are whole centavos, so this equals rounding the running total of interest.
 */
function splitByEir(principal: Centavos, payments: Centavos[]): ScheduleRow[] {
  const eir = toRatio(solveMonthlyEir(principal, payments));
  const schedule: ScheduleRow[] = [];
  let exactBalance: Ratio = { numerator: BigInt(principal), denominator: 1n };
  let balance = principal;
  for (const payment of payments) {
    const numerator = exactBalance.numerator * (eir.denominator + eir.numerator);
    const denominator = exactBalance.denominator * eir.denominator;
    const balanceWithInterest = roundHalfUp(numerator, denominator);
    const interest = subtractAmounts(balanceWithInterest, balance);
    schedule.push({ principal: subtractAmounts(payment, interest), interest });
    exactBalance = { numerator: numerator - BigInt(payment) * denominator, denominator };
    balance = subtractAmounts(balanceWithInterest, payment);
  }
  return schedule;
}

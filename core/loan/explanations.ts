// The parts of each figure that a customer can ask about. Screens word them, and do no arithmetic.
import type { Payment } from "../account.ts";
import { countDaysBetween, type Day } from "../day.ts";
import { type Centavos, subtractAmounts, toCentavos, ZERO } from "../money.ts";
import type { LoanFacts, LoanTerms, PenaltyTerms, ScheduleRow } from "./facts.ts";
import type { InstallmentPosition } from "./installment.ts";
import { computeAccruedInterest, getLastFreeDay, type InterestMonth } from "./interest.ts";
import { computePenalty, getPenaltyDay } from "./penalty.ts";
import { computeLoanPosition } from "./position.ts";
import { quoteLoan } from "./quote.ts";

/**
 * principal + totalInterest = totalPayable = monthlyPayment × equalPaymentCount + lastPayment.
 * A product loan's rate applies to the whole principal each month, and a motorcycle loan's to the balance.
 */
export interface MonthlyPaymentExplanation extends LoanTerms {
  totalInterest: Centavos;
  totalPayable: Centavos;
  monthlyPayment: Centavos;
  equalPaymentCount: number;
  lastPayment: Centavos;
  /** Its two parts sum to `monthlyPayment`. */
  firstMonth: ScheduleRow;
}

/** penaltyBase × penaltyRate = charged = waived + paid + unpaid. */
export interface PenaltyExplanation extends PenaltyTerms {
  dueDate: Day;
  chargedOn: Day;
  penaltyBase: Centavos;
  charged: Centavos;
  waived: Centavos;
  paid: Centavos;
  unpaid: Centavos;
}

/** accruedInterest is zero through lastFreeDay, and then interest × elapsedDayCount ÷ totalDayCount. */
export interface RunningMonthExplanation extends InterestMonth {
  lastFreeDay: Day;
  elapsedDayCount: number;
  totalDayCount: number;
  accruedInterest: Centavos;
}

/**
 * principal + pastInterest + runningMonth.accruedInterest + penalties − totalPaid = payoff.
 * payoff + interestSaved + interestAlreadySaved = outstanding.
 */
export interface PayoffExplanation {
  principal: Centavos;
  pastInterest: Centavos;
  runningMonth: RunningMonthExplanation | null;
  penalties: Centavos;
  totalPaid: Centavos;
  payoff: Centavos;
  /** By paying off today. */
  interestSaved: Centavos;
  /** By having paid ahead, whether or not the loan is paid off today. */
  interestAlreadySaved: Centavos;
  outstanding: Centavos;
}

export function explainMonthlyPayment({
  type,
  principal,
  monthlyRate,
  termMonths,
}: LoanTerms): MonthlyPaymentExplanation {
  const terms = { type, principal, monthlyRate, termMonths };
  const { totalInterest, totalPayable, monthlyPayment, lastPayment, schedule } = quoteLoan(terms);
  const [firstMonth] = schedule;
  if (!firstMonth) throw new RangeError(`Expected a positive termMonths, received ${termMonths}`);
  return {
    ...terms,
    totalInterest,
    totalPayable,
    monthlyPayment,
    equalPaymentCount: termMonths - 1,
    lastPayment,
    firstMonth,
  };
}

/** Null if the installment was never penalised. */
export function explainPenalty(
  terms: PenaltyTerms,
  installment: InstallmentPosition,
): PenaltyExplanation | null {
  const { dueDate, penaltyBase, penalty, unpaidPenalty } = installment;
  const charged = computePenalty(terms, penaltyBase);
  if (charged === 0) return null;
  return {
    penaltyRate: terms.penaltyRate,
    penaltyGraceDays: terms.penaltyGraceDays,
    dueDate,
    chargedOn: getPenaltyDay(terms, dueDate),
    penaltyBase,
    charged,
    waived: subtractAmounts(charged, penalty),
    paid: subtractAmounts(penalty, unpaidPenalty),
    unpaid: unpaidPenalty,
  };
}

/** Null once the loan has closed. */
export function explainPayoff(
  facts: LoanFacts,
  payments: readonly Payment[],
  today: Day,
): PayoffExplanation | null {
  const position = computeLoanPosition(facts, payments, today);
  if (!position.isOpen) return null;
  const { balance, charges, payoff, payoffSaving, totalPaid } = position;
  const runningMonth = position.runningMonth && explainRunningMonth(position.runningMonth, today);
  return {
    principal: facts.principal,
    pastInterest: subtractAmounts(charges.interest, runningMonth?.accruedInterest ?? ZERO),
    runningMonth,
    penalties: charges.penalty,
    totalPaid,
    payoff,
    interestSaved: payoffSaving,
    interestAlreadySaved: toCentavos(balance - payoff - payoffSaving),
    outstanding: balance,
  };
}

function explainRunningMonth(month: InterestMonth, today: Day): RunningMonthExplanation {
  return {
    ...month,
    lastFreeDay: getLastFreeDay(month),
    elapsedDayCount: countDaysBetween(month.openingDay, today),
    totalDayCount: countDaysBetween(month.openingDay, month.dueDate),
    accruedInterest: computeAccruedInterest(month, today),
  };
}

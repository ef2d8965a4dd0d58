// The parts of each figure that a customer can ask about. Screens word them, and do no arithmetic.
import { countDaysBetween, type Day } from "../day.ts";
import { type Centavos, getMaxAmount, subtractAmounts, sumAmounts, ZERO } from "../money.ts";
import type { Rate } from "../rate.ts";
import { getPayoff, getUnpaidPurchases, type LineBalance } from "./balance.ts";
import { computeUncappedCashback } from "./cashback.ts";
import { getInterestFreeUntil, getPeriodEnd } from "./cycle.ts";
import { type Accrual, computeInterest, countAccrualDays, type InterestBasis } from "./interest.ts";
import {
  computeMinimumDue,
  computePurchaseMinimum,
  MINIMUM_DUE_FLOOR,
  type MinimumDueInputs,
} from "./statement.ts";

/** carriedMinimum + closingInterest + purchaseMinimum − overTotalDue = minimumDue. */
export interface MinimumDueExplanation extends MinimumDueInputs {
  /** `MINIMUM_DUE_FLOOR` if `isFloor`, and otherwise `MINIMUM_DUE_RATE` of `unpaidPurchases`. */
  purchaseMinimum: Centavos;
  isFloor: boolean;
  overTotalDue: Centavos;
  minimumDue: Centavos;
}

/** minimumDue − settledSince + addedSince = remaining. */
export interface RemainingMinimumExplanation extends MinimumDueExplanation {
  /** Paid or refunded after the statement was issued. */
  settledSince: Centavos;
  /** An earlier minimum that the reversal of a payment made due again. */
  addedSince: Centavos;
  remaining: Centavos;
}

/** Each part is principal × monthlyRate ÷ 30 × dayCount, to within a centavo. The parts sum to `interest`. */
export interface InterestExplanation {
  monthlyRate: Rate;
  parts: (Accrual & { dayCount: number; interest: Centavos })[];
  interest: Centavos;
}

/** interest + liftedSince − addedSince = issuedInterest. */
export interface StatementInterestExplanation extends InterestExplanation {
  /** Removed after the statement was issued, by the late confirmation of a payment. */
  liftedSince: Centavos;
  /** Added after the statement was issued, by the reversal of a payment. */
  addedSince: Centavos;
  issuedInterest: Centavos;
}

/** unpaidPurchases + chargedInterest + accrued.interest = payoff. */
export interface LinePayoffExplanation {
  unpaidPurchases: Centavos;
  chargedInterest: Centavos;
  accrued: InterestExplanation;
  payoff: Centavos;
}

/** daysToStatement + daysToPay = freeDayCount, which counts both the day of the purchase and the last free day. */
export interface InterestFreeExplanation {
  purchaseDay: Day;
  statementDate: Day;
  interestFreeUntil: Day;
  daysToStatement: number;
  daysToPay: number;
  freeDayCount: number;
}

interface CashbackInputs {
  amount: Centavos;
  cashbackRate: Rate;
  originalCashback: Centavos;
  cashback: Centavos;
}

/** amount × cashbackRate = uncapped, and uncapped − overCap − reversed = cashback. */
export interface CashbackExplanation extends Omit<CashbackInputs, "originalCashback"> {
  uncapped: Centavos;
  overCap: Centavos;
  /** Taken back by refunds. */
  reversed: Centavos;
}

export function explainMinimumDue(statement: MinimumDueInputs): MinimumDueExplanation {
  const { totalDue, carriedMinimum, closingInterest, unpaidPurchases } = statement;
  const purchaseMinimum = computePurchaseMinimum(unpaidPurchases);
  const minimumDue = computeMinimumDue(statement);
  return {
    totalDue,
    carriedMinimum,
    closingInterest,
    unpaidPurchases,
    purchaseMinimum,
    isFloor: purchaseMinimum === MINIMUM_DUE_FLOOR,
    overTotalDue: subtractAmounts(sumAmounts([carriedMinimum, closingInterest, purchaseMinimum]), minimumDue),
    minimumDue,
  };
}

export function explainRemainingMinimum(
  statement: MinimumDueInputs,
  remaining: Centavos,
): RemainingMinimumExplanation {
  const explanation = explainMinimumDue(statement);
  return {
    ...explanation,
    settledSince: getMaxAmount(ZERO, subtractAmounts(explanation.minimumDue, remaining)),
    addedSince: getMaxAmount(ZERO, subtractAmounts(remaining, explanation.minimumDue)),
    remaining,
  };
}

export function explainStatementInterest(statement: {
  interest: Centavos;
  interestBasis: InterestBasis;
}): StatementInterestExplanation {
  const explanation = explainInterest(statement.interestBasis);
  return {
    ...explanation,
    liftedSince: getMaxAmount(ZERO, subtractAmounts(statement.interest, explanation.interest)),
    addedSince: getMaxAmount(ZERO, subtractAmounts(explanation.interest, statement.interest)),
    issuedInterest: statement.interest,
  };
}

export function explainLinePayoff(balance: LineBalance): LinePayoffExplanation {
  return {
    unpaidPurchases: getUnpaidPurchases(balance),
    chargedInterest: balance.chargedInterest,
    accrued: explainInterest(balance),
    payoff: getPayoff(balance),
  };
}

export function explainInterestFreeDate(purchaseDay: Day, statementDay: number): InterestFreeExplanation {
  const statementDate = getPeriodEnd(purchaseDay, statementDay);
  const interestFreeUntil = getInterestFreeUntil(purchaseDay, statementDay);
  return {
    purchaseDay,
    statementDate,
    interestFreeUntil,
    daysToStatement: countDaysBetween(purchaseDay, statementDate) + 1,
    daysToPay: countDaysBetween(statementDate, interestFreeUntil),
    freeDayCount: countDaysBetween(purchaseDay, interestFreeUntil) + 1,
  };
}

export function explainCashback(purchase: CashbackInputs): CashbackExplanation {
  const { amount, cashbackRate, originalCashback, cashback } = purchase;
  const uncapped = computeUncappedCashback(amount, cashbackRate);
  return {
    amount,
    cashbackRate,
    uncapped,
    overCap: subtractAmounts(uncapped, originalCashback),
    reversed: subtractAmounts(originalCashback, cashback),
    cashback,
  };
}

/** Rounds the running total, so that the parts sum to the interest, which is rounded only once. */
function explainInterest({ monthlyRate, accruals }: InterestBasis): InterestExplanation {
  const parts: InterestExplanation["parts"] = [];
  let interest = ZERO;
  for (const [index, accrual] of accruals.entries()) {
    const runningTotal = computeInterest({ monthlyRate, accruals: accruals.slice(0, index + 1) });
    parts.push({
      ...accrual,
      dayCount: countAccrualDays(accrual),
      interest: subtractAmounts(runningTotal, interest),
    });
    interest = runningTotal;
  }
  return { monthlyRate, parts, interest };
}

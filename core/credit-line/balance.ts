// The steps that change what a line owes. The server's replay and the app's preview both take them.
import type { PaymentAllocation } from "../account.ts";
import { addDays, type Day } from "../day.ts";
import { addAmounts, type Centavos, getMinAmount, subtractAmounts, sumAmounts, ZERO } from "../money.ts";
import type { Rate } from "../rate.ts";
import { getNextPeriodEnd } from "./cycle.ts";
import { appendAccrual, computeInterest, type InterestBasis } from "./interest.ts";

/**
 * What a line owes on `day`. Its size does not grow with the line's history, because all of a period's purchases
 * share one interest-free date. `accruals` cover the interest not yet charged, through `day`.
 */
export interface LineBalance extends InterestBasis {
  day: Day;
  periodEnd: Day;
  /** Charged and unpaid. */
  chargedInterest: Centavos;
  /** Unpaid purchases past their interest-free date. */
  interestBearing: Centavos;
  /** Unpaid purchases of the previous period: free until `periodEnd`. */
  billed: Centavos;
  /** Unpaid purchases of this period. */
  unbilled: Centavos;
}

export interface PaymentResult {
  balance: LineBalance;
  covered: Omit<PaymentAllocation, "paymentId">;
}

const PAYMENT_ORDER = ["chargedInterest", "interestBearing", "billed", "unbilled"] as const;

export function getUnpaidPurchases(balance: LineBalance): Centavos {
  return sumAmounts([balance.interestBearing, balance.billed, balance.unbilled]);
}

export function getUsed(balance: LineBalance): Centavos {
  return addAmounts(getUnpaidPurchases(balance), balance.chargedInterest);
}

export function getPayoff(balance: LineBalance): Centavos {
  return addAmounts(getUsed(balance), computeInterest(balance));
}

/** Advances within the period. Call it before applying the facts of `day`, which bears on its opening balance. */
export function accrueInterest(balance: LineBalance, day: Day): LineBalance {
  if (day <= balance.day) return balance;
  if (balance.interestBearing === 0) return { ...balance, day };
  const accrual = { firstDay: addDays(balance.day, 1), lastDay: day, principal: balance.interestBearing };
  return { ...balance, day, accruals: appendAccrual(balance.accruals, accrual) };
}

export function chargeInterest(balance: LineBalance): LineBalance {
  const chargedInterest = addAmounts(balance.chargedInterest, computeInterest(balance));
  return { ...balance, chargedInterest, accruals: [] };
}

/** `balance` is a period's closing balance, with its interest charged. */
export function startNextPeriod(balance: LineBalance, monthlyRate: Rate): LineBalance {
  return {
    ...balance,
    monthlyRate,
    periodEnd: getNextPeriodEnd(balance.periodEnd),
    interestBearing: addAmounts(balance.interestBearing, balance.billed),
    billed: balance.unbilled,
    unbilled: ZERO,
  };
}

/**
 * Covers charged interest, then the oldest purchases. Only the part above `used` charges and covers accrued
 * interest: taking that first would leave purchases bearing interest, so that paying more could cost more.
 */
export function applyPayment(before: LineBalance, amount: Centavos): PaymentResult {
  let balance = { ...before };
  let excess = amount;
  function coverDebt(debt: (typeof PAYMENT_ORDER)[number]): void {
    const part = getMinAmount(excess, balance[debt]);
    balance[debt] = subtractAmounts(balance[debt], part);
    excess = subtractAmounts(excess, part);
  }

  for (const debt of PAYMENT_ORDER) coverDebt(debt);
  if (excess > 0) {
    balance = chargeInterest(balance);
    coverDebt("chargedInterest");
  }
  const principal = subtractAmounts(getUnpaidPurchases(before), getUnpaidPurchases(balance));
  const interest = subtractAmounts(amount, addAmounts(principal, excess));
  return { balance, covered: { penalty: ZERO, interest, principal, excess } };
}

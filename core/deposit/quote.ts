import { addMonths, countDaysBetween, type Day } from "../day.ts";
import { addAmounts, type Centavos, roundHalfUp, subtractAmounts } from "../money.ts";
import { type Rate, toRate, toRatio } from "../rate.ts";
import type { DepositTerms } from "./terms.ts";

export const WITHHOLDING_TAX_RATE: Rate = toRate("0.2");

/** The divisor of the day count, in leap years too. */
export const DAYS_PER_YEAR: number = 365;

/** A deposit's interest, with every part that its explanation needs. */
export interface DepositInterest {
  principal: Centavos;
  annualRate: Rate;
  dayCount: number;
  grossInterest: Centavos;
  tax: Centavos;
  netInterest: Centavos;
  /** `principal` + `netInterest`. */
  total: Centavos;
}

export interface DepositQuote extends DepositInterest {
  maturesAt: Day;
}

export interface WithdrawalQuote extends DepositInterest {
  isEarly: boolean;
  /** The net interest given up by not waiting for maturity. */
  forgoneInterest: Centavos;
}

/** Gross and net are each rounded once from the exact figure, and the tax is their difference. */
export function computeDepositInterest(
  principal: Centavos,
  annualRate: Rate,
  dayCount: number,
): DepositInterest {
  const rate = toRatio(annualRate);
  const taxRate = toRatio(WITHHOLDING_TAX_RATE);
  const numerator = BigInt(principal) * rate.numerator * BigInt(dayCount);
  const denominator = rate.denominator * BigInt(DAYS_PER_YEAR);
  const grossInterest = roundHalfUp(numerator, denominator);
  const netInterest = roundHalfUp(
    numerator * (taxRate.denominator - taxRate.numerator),
    denominator * taxRate.denominator,
  );
  return {
    principal,
    annualRate,
    dayCount,
    grossInterest,
    tax: subtractAmounts(grossInterest, netInterest),
    netInterest,
    total: addAmounts(principal, netInterest),
  };
}

/** What a deposit opened on `openedAt` pays at maturity. */
export function quoteDeposit(terms: DepositTerms, openedAt: Day): DepositQuote {
  const maturesAt = addMonths(openedAt, terms.termMonths);
  const dayCount = countDaysBetween(openedAt, maturesAt);
  return { ...computeDepositInterest(terms.principal, terms.annualRate, dayCount), maturesAt };
}

/** What the deposit of `quote` pays if it is withdrawn before maturity, after `heldDayCount` days. */
export function quoteEarlyWithdrawal(
  quote: DepositQuote,
  earlyWithdrawalRate: Rate,
  heldDayCount: number,
): WithdrawalQuote {
  const interest = computeDepositInterest(quote.principal, earlyWithdrawalRate, heldDayCount);
  return {
    ...interest,
    isEarly: true,
    forgoneInterest: subtractAmounts(quote.netInterest, interest.netInterest),
  };
}

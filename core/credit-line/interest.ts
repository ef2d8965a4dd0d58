import { countDaysBetween, type Day } from "../day.ts";
import { type Centavos, roundHalfUp, ZERO } from "../money.ts";
import { type Rate, toRatio } from "../rate.ts";

/** A day bears the monthly rate divided by this, whatever the length of the month. */
export const INTEREST_DAYS_PER_MONTH: number = 30;

/** Consecutive days, both ends included, that each started with the same interest-bearing `principal`. */
export interface Accrual {
  firstDay: Day;
  lastDay: Day;
  principal: Centavos;
}

/** What one statement period's interest is computed from. */
export interface InterestBasis {
  monthlyRate: Rate;
  accruals: Accrual[];
}

export function countAccrualDays({ firstDay, lastDay }: Accrual): number {
  return countDaysBetween(firstDay, lastDay) + 1;
}

/** Sums exactly and rounds once. */
export function computeInterest({ monthlyRate, accruals }: InterestBasis): Centavos {
  if (accruals.length === 0) return ZERO;
  let centavoDays = 0n;
  for (const accrual of accruals)
    centavoDays += BigInt(accrual.principal) * BigInt(countAccrualDays(accrual));
  const { numerator, denominator } = toRatio(monthlyRate);
  return roundHalfUp(centavoDays * numerator, denominator * BigInt(INTEREST_DAYS_PER_MONTH));
}

/** `next` starts the day after the last accrual ends, and extends it if the principal is the same. */
export function appendAccrual(accruals: Accrual[], next: Accrual): Accrual[] {
  const last = accruals.at(-1);
  if (last?.principal !== next.principal) return [...accruals, next];
  return [...accruals.slice(0, -1), { ...last, lastDay: next.lastDay }];
}

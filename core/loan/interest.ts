import { addDays, countDaysBetween, type Day } from "../day.ts";
import { type Centavos, roundHalfUp, ZERO } from "../money.ts";

export const INTEREST_FREE_DAY_COUNT: number = 15;

/** The month that leads to an installment. It opens on the previous due date, or on the loan's start date. */
export interface InterestMonth {
  openingDay: Day;
  dueDate: Day;
  /** For the whole month, after any reduction for paying ahead. */
  interest: Centavos;
}

/** A month's interest shrinks in proportion when the payoff at the end of its opening day is below the schedule's balance. */
export function computeMonthInterest(
  scheduledInterest: Centavos,
  scheduledBalance: Centavos,
  openingPayoff: Centavos,
): Centavos {
  if (openingPayoff >= scheduledBalance) return scheduledInterest;
  return roundHalfUp(BigInt(scheduledInterest) * BigInt(openingPayoff), BigInt(scheduledBalance));
}

/** The part of a running month's interest that is earned by `day`. */
export function computeAccruedInterest({ openingDay, dueDate, interest }: InterestMonth, day: Day): Centavos {
  const elapsedDayCount = countDaysBetween(openingDay, day);
  if (elapsedDayCount <= INTEREST_FREE_DAY_COUNT) return ZERO;
  return roundHalfUp(
    BigInt(interest) * BigInt(elapsedDayCount),
    BigInt(countDaysBetween(openingDay, dueDate)),
  );
}

export function getLastFreeDay(month: InterestMonth): Day {
  return addDays(month.openingDay, INTEREST_FREE_DAY_COUNT);
}

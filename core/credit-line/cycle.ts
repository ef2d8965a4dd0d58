import { addDays, addMonths, type Day, splitDay } from "../day.ts";

/** Two 31-day periods, counting both the day of the purchase and the due date. */
export const MAX_INTEREST_FREE_DAYS: number = 62;

const NOTICE_DAYS = 7;

/** The last day of the statement period that contains `day`. `statementDay` is 1 to 28, so every month has it. */
export function getPeriodEnd(day: Day, statementDay: number): Day {
  const dayInSameMonth = addDays(day, statementDay - splitDay(day).dayOfMonth);
  return dayInSameMonth >= day ? dayInSameMonth : getNextPeriodEnd(dayInSameMonth);
}

export function getPeriodStart(periodEnd: Day): Day {
  return addDays(addMonths(periodEnd, -1), 1);
}

/** Also the due date of the statement that closes on `periodEnd`. */
export function getNextPeriodEnd(periodEnd: Day): Day {
  return addMonths(periodEnd, 1);
}

/** The due date of the statement that bills a purchase made on `purchaseDay`. */
export function getInterestFreeUntil(purchaseDay: Day, statementDay: number): Day {
  return getNextPeriodEnd(getPeriodEnd(purchaseDay, statementDay));
}

/** The day on which the feed says that a statement is about to be due. */
export function getNoticeDay(dueDate: Day): Day {
  return addDays(dueDate, -NOTICE_DAYS);
}

/** A rate set on `today` applies from the day after the next statement. */
export function getRateChangeDay(today: Day, statementDay: number): Day {
  return addDays(getPeriodEnd(today, statementDay), 1);
}

import type { Due } from "./account.ts";
import { addDays, addMonths, type Day, getMonth, splitDay, toDay } from "./day.ts";
import { type Centavos, sumAmounts } from "./money.ts";

export const UPCOMING_WINDOW_DAYS: number = 60;

const MID_MONTH_PAYDAY = 15;

type DatedAmount = Pick<Due, "dueDate" | "amount">;

interface PaydayTotal {
  payday: Day;
  /** Everything due on or before `payday`, late dues included. */
  total: Centavos;
}

export interface UpcomingDues<Item> {
  /** Late dues, and those of the next `UPCOMING_WINDOW_DAYS` days. */
  dues: Item[];
  total: Centavos;
  /** The next 15th and the next month's end, the nearer first. Today counts if it is one. */
  paydayTotals: PaydayTotal[];
}

export function summarizeUpcomingDues<Item extends DatedAmount>(
  allDues: readonly Item[],
  today: Day,
): UpcomingDues<Item> {
  const lastDay = addDays(today, UPCOMING_WINDOW_DAYS);
  const firstPayday = getNextPayday(today);
  const paydays = [firstPayday, getNextPayday(addDays(firstPayday, 1))];
  return {
    dues: allDues.filter((due) => due.dueDate <= lastDay),
    total: sumDuesThrough(allDues, lastDay),
    paydayTotals: paydays.map((payday) => ({ payday, total: sumDuesThrough(allDues, payday) })),
  };
}

/** The first 15th or month's end on or after `day`. */
function getNextPayday(day: Day): Day {
  const month = getMonth(day);
  if (splitDay(day).dayOfMonth <= MID_MONTH_PAYDAY) return toDay(`${month}-${MID_MONTH_PAYDAY}`);
  return addDays(addMonths(toDay(`${month}-01`), 1), -1);
}

function sumDuesThrough(dues: readonly DatedAmount[], lastDay: Day): Centavos {
  return sumAmounts(dues.filter((due) => due.dueDate <= lastDay).map((due) => due.amount));
}

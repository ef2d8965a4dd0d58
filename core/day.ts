/** A calendar day in Manila as YYYY-MM-DD, so that `<` and `===` compare days. */
export type Day = string & { readonly brand: "Day" };

export interface DayParts {
  year: number;
  /** 1 to 12. */
  month: number;
  dayOfMonth: number;
}

export const SECOND_MS: number = 1000;
export const MINUTE_MS: number = 60 * SECOND_MS;
export const HOUR_MS: number = 60 * MINUTE_MS;
export const DAY_MS: number = 24 * HOUR_MS;

/** Manila has no daylight saving time, so a fixed offset replaces Intl, whose data varies by phone. */
export const MANILA_OFFSET_MS: number = 8 * HOUR_MS;

export function isDay(text: string): text is Day {
  if (!/^[12]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const { year, month, dayOfMonth } = splitDay(text as Day);
  return month >= 1 && month <= 12 && dayOfMonth >= 1 && dayOfMonth <= countDaysInMonth(year, month);
}

export function toDay(text: string): Day {
  if (!isDay(text)) throw new RangeError(`Expected a calendar day as YYYY-MM-DD, received "${text}"`);
  return text;
}

export function splitDay(day: Day): DayParts {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)), dayOfMonth: Number(day.slice(8)) };
}

export function toManilaDay(instant: Date): Day {
  return fromUtcMs(instant.getTime() + MANILA_OFFSET_MS);
}

/** The instant of 00:00 in Manila on `day`. */
export function getStartOfDay(day: Day): Date {
  return new Date(toUtcMs(day) - MANILA_OFFSET_MS);
}

/** YYYY-MM. */
export function getMonth(day: Day): string {
  return day.slice(0, 7);
}

export function addDays(day: Day, dayCount: number): Day {
  return fromUtcMs(toUtcMs(day) + dayCount * DAY_MS);
}

/** Clamps to the end of a shorter month. Count from a fixed anchor: chained calls lose the 31st. */
export function addMonths(anchor: Day, monthCount: number): Day {
  const parts = splitDay(anchor);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return joinDay(year, month, Math.min(parts.dayOfMonth, countDaysInMonth(year, month)));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: Day, end: Day): number {
  return (toUtcMs(end) - toUtcMs(start)) / DAY_MS;
}

export function getEarlierDay(left: Day, right: Day): Day {
  return left < right ? left : right;
}

export function getLaterDay(left: Day, right: Day): Day {
  return left > right ? left : right;
}

/** Comparator for ascending order. */
export function compareDays(left: Day, right: Day): number {
  return Number(left > right) - Number(left < right);
}

function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;
}

function toUtcMs(day: Day): number {
  const { year, month, dayOfMonth } = splitDay(day);
  return Date.UTC(year, month - 1, dayOfMonth);
}

function fromUtcMs(epochMs: number): Day {
  const date = new Date(epochMs);
  return joinDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

function joinDay(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${String(month).padStart(2, "0")}-${String(dayOfMonth).padStart(2, "0")}` as Day;
}

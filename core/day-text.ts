// Days and times as people read them, always in Manila. Intl is avoided because its output varies by phone.
import { type Day, MANILA_OFFSET_MS, splitDay, toManilaDay } from "./day.ts";
import type { Language } from "./language.ts";

const MONTH_NAMES: Record<Language, string[]> = {
  en: "January February March April May June July August September October November December".split(" "),
  fil: "Enero Pebrero Marso Abril Mayo Hunyo Hulyo Agosto Setyembre Oktubre Nobyembre Disyembre".split(" "),
};

const ABBREVIATION_LENGTH = 3;

/** "February". */
export function formatMonthName(day: Day, language: Language): string {
  const monthName = MONTH_NAMES[language][splitDay(day).month - 1];
  if (!monthName) throw new RangeError(`Expected a month from 1 to 12 in day "${day}"`);
  return monthName;
}

/** "Feb 15, 2027", or "Feb 15" if `today` is given and is in the same year. */
export function formatDay(day: Day, language: Language, today?: Day): string {
  const { year, dayOfMonth } = splitDay(day);
  const monthAndDay = `${formatMonthName(day, language).slice(0, ABBREVIATION_LENGTH)} ${dayOfMonth}`;
  return today && splitDay(today).year === year ? monthAndDay : `${monthAndDay}, ${year}`;
}

/** "February 15, 2027". */
export function formatLongDay(day: Day, language: Language): string {
  const { year, dayOfMonth } = splitDay(day);
  return `${formatMonthName(day, language)} ${dayOfMonth}, ${year}`;
}

/** "2:14 PM", which is the same in both languages. */
export function formatTime(instant: Date): string {
  const manilaTime = new Date(instant.getTime() + MANILA_OFFSET_MS);
  const hour = manilaTime.getUTCHours();
  const minute = String(manilaTime.getUTCMinutes()).padStart(2, "0");
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? "AM" : "PM"}`;
}

/** "Feb 15, 2027, 2:14 PM". With `today`, the year is omitted if it is today's, and so is the day. */
export function formatInstant(instant: Date, language: Language, today?: Day): string {
  const day = toManilaDay(instant);
  return day === today ? formatTime(instant) : `${formatDay(day, language, today)}, ${formatTime(instant)}`;
}

import { formatDay, formatInstant, formatLongDay, formatTime } from "@lending/core/day-text.ts";
import type { Day } from "@lending/core/day.ts";
import type { Language } from "@lending/core/language.ts";
import { formatLimit, formatMoney } from "@lending/core/money-text.ts";
import type { Centavos } from "@lending/core/money.ts";
import { formatPercent, type Rate } from "@lending/core/rate.ts";
import type { TFunction } from "i18next";

/** A `Rate` has at most 12 decimal places. */
const EXACT_PERCENT_DECIMALS = 10;

/** The value that each format takes in a placeholder, such as `{{amount, money}}`. None of them uses Intl. */
export interface FormatValues {
  /** "₱5,000.00" */
  money: Centavos;
  /** "₱60,000" */
  limit: Centavos;
  /** "1.125%": exact, as a contract states it. */
  percent: Rate;
  /** "22.29%": for a derived rate, such as the EIR. */
  roundedPercent: Rate;
  /** "Feb 15", with the year if it is not this year. */
  day: Day;
  /** "February 15, 2027" */
  longDay: Day;
  /** "2:14 PM" */
  time: string | Date;
  /** "2:14 PM", with the day if it is not today. */
  instant: string | Date;
  /** A wait given in seconds, rounded up: "15 minutes". */
  duration: number;
  /** A Filipino number before its noun: "3" (araw), "4 na" (araw). */
  linked: number;
}

export type Formatters = { [Name in keyof FormatValues]: (value: FormatValues[Name]) => string };

interface FormatContext {
  t: TFunction;
  getLanguage: () => Language;
  getToday: () => Day;
}

export function createFormatters({ t, getLanguage, getToday }: FormatContext): Formatters {
  return {
    money: formatMoney,
    limit: formatLimit,
    percent: (rate) => formatPercent(rate, EXACT_PERCENT_DECIMALS),
    roundedPercent: (rate) => formatPercent(rate),
    day: (day) => preventLineBreaks(formatDay(day, getLanguage(), getToday())),
    longDay: (day) => preventLineBreaks(formatLongDay(day, getLanguage())),
    time: (instant) => preventLineBreaks(formatTime(new Date(instant))),
    instant: (instant) => preventLineBreaks(formatInstant(new Date(instant), getLanguage(), getToday())),
    duration: (seconds) => describeDuration(t, seconds),
    // Apat, anim and siyam end in a consonant, so their linker is a separate word.
    linked: (count) => ([4, 6, 9].includes(count % 10) ? `${count} na` : String(count)),
  };
}

/** Makes each space a no-break space, except after a comma: a line never ends between "Apr" and "10". */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(/([^,]) /g, "$1\u00a0");
}

function describeDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) return t("common.seconds", { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return t("common.minutes", { count: minutes });
  return t("common.hours", { count: Math.ceil(minutes / 60) });
}

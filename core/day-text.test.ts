import { expect, test } from "vitest";
import { formatDay, formatInstant, formatLongDay, formatTime } from "./day-text.ts";
import { addMonths, toDay } from "./day.ts";

test.each([
  ["en", "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec"],
  ["fil", "Ene Peb Mar Abr May Hun Hul Ago Set Okt Nob Dis"],
])("abbreviates every month in %s", (language, expected) => {
  const days = Array.from({ length: 12 }, (_, index) => addMonths(toDay("2027-01-05"), index));
  expect(days.map((day) => formatDay(day, language))).toEqual(
    expected.split(" ").map((month) => `${month} 5, 2027`),
  );
});

test("shows the year only when it differs from today's", () => {
  const today = toDay("2027-12-20");
  expect(formatDay(toDay("2027-12-31"), "en", today)).toBe("Dec 31");
  expect(formatDay(toDay("2028-01-01"), "en", today)).toBe("Jan 1, 2028");
});

test("spells out the month in a long day", () => {
  expect(formatLongDay(toDay("2028-02-29"), "en")).toBe("February 29, 2028");
  expect(formatLongDay(toDay("2028-02-29"), "fil")).toBe("Pebrero 29, 2028");
});

test.each([
  ["2027-01-14T16:00:00Z", "12:00 AM"],
  ["2027-01-15T01:05:00Z", "9:05 AM"],
  ["2027-01-15T04:00:00Z", "12:00 PM"],
  ["2027-01-15T15:59:59Z", "11:59 PM"],
])("%s is %s in Manila", (instant, expected) => {
  expect(formatTime(new Date(instant))).toBe(expected);
});

test("names an instant's day unless it is today in Manila", () => {
  const today = toDay("2027-01-16");
  expect(formatInstant(new Date("2027-01-15T15:59:00Z"), "en", today)).toBe("Jan 15, 11:59 PM");
  expect(formatInstant(new Date("2027-01-15T16:01:00Z"), "en", today)).toBe("12:01 AM");
});

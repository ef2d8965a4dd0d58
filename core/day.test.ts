import { expect, test } from "vitest";
import { addDays, addMonths, countDaysBetween, getStartOfDay, isDay, toDay, toManilaDay } from "./day.ts";

test.each([
  ["2027-02-15T15:59:59.999Z", "2027-02-15"],
  ["2027-02-15T16:00:00.000Z", "2027-02-16"],
])("%s falls on %s in Manila", (instant, expected) => {
  expect(toManilaDay(new Date(instant))).toBe(expected);
});

test("a day starts at midnight in Manila", () => {
  expect(getStartOfDay(toDay("2027-02-16"))).toEqual(new Date("2027-02-16T00:00:00+08:00"));
});

test.each([
  ["2027-01-31", ["2027-02-28", "2027-03-31", "2027-04-30"]],
  ["2027-02-28", ["2027-03-28"]],
  // Published by Apache Fineract: LoanMonthEndDueDateStrategy.feature.
  ["2025-01-31", ["2025-02-28", "2025-03-31", "2025-04-30"]],
  // Published by Formula.js: EDATE.
  ["2023-03-31", ["2023-04-30"]],
])("months counted from %s clamp to the end of the month", (anchor, expected) => {
  expect(expected.map((_, index) => addMonths(toDay(anchor), index + 1))).toEqual(expected);
});

// Published by Apache Fineract: LoanApplicationScheduleMonthlyTest, February 2023 to February 2024.
test.each([
  ["2023-01-31", "02-28 03-31 04-30 05-31 06-30 07-31 08-31 09-30 10-31 11-30 12-31 01-31 02-29"],
  ["2023-01-28", "02-28 03-28 04-28 05-28 06-28 07-28 08-28 09-28 10-28 11-28 12-28 01-28 02-28"],
])("13 months from %s keep the anchor's day of the month", (anchor, expected) => {
  const days = Array.from({ length: 13 }, (_, index) => addMonths(toDay(anchor), index + 1).slice(5));
  expect(days.join(" ")).toBe(expected);
});

test("subtracting months crosses the year", () => {
  expect(addMonths(toDay("2027-01-31"), -2)).toBe("2026-11-30");
});

test("adding days counts a leap day", () => {
  expect(addDays(toDay("2028-02-28"), 2)).toBe("2028-03-01");
});

test("a year with a leap day has 366 days", () => {
  expect(countDaysBetween(toDay("2027-08-31"), toDay("2028-08-31"))).toBe(366);
});

test.each(["2027-02-29", "2027-13-01", "2027-00-10", "2027-1-1", "0001-01-01"])("%s is not a day", (text) => {
  expect(isDay(text)).toBe(false);
});

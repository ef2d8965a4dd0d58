import { expect, test } from "vitest";
import { addDays } from "../day.ts";
import { getInterestFreeUntil, getPeriodEnd, getRateChangeDay, MAX_INTEREST_FREE_DAYS } from "./cycle.ts";
import { explainInterestFreeDate } from "./explanations.ts";

test.each([
  ["2027-07-15", 15, "2027-07-15"],
  ["2027-07-16", 15, "2027-08-15"],
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-02-29", 28, "2028-03-28"],
])("%s with statement day %i is in the period ending %s", (day, statementDay, expected) => {
  expect(getPeriodEnd(day, statementDay)).toBe(expected);
});

test.each([
  ["2027-07-16", "2027-09-15"],
  ["2027-07-15", "2027-08-15"],
])("with statement day 15, a purchase on %s is free until %s", (day, expected) => {
  expect(getInterestFreeUntil(day, 15)).toBe(expected);
});

// Published by Salmon: https://salmon.ph/help/how-does-the-grace-period-for-salmon-credit-work
test("with statement day 1, a purchase on February 1 is free until March 1", () => {
  expect(getInterestFreeUntil("2027-02-01", 1)).toBe("2027-03-01");
});

test("over four years and every statement day, the longest free period is 62 days", () => {
  let longestDayCount = 0;
  for (let offset = 0; offset < 1461; offset++) {
    for (let statementDay = 1; statementDay <= 28; statementDay++) {
      const { freeDayCount } = explainInterestFreeDate(addDays("2027-01-01", offset), statementDay);
      longestDayCount = Math.max(longestDayCount, freeDayCount);
    }
  }
  expect([longestDayCount, MAX_INTEREST_FREE_DAYS]).toEqual([62, 62]);
});

test.each([
  ["2027-09-15", "2027-09-16"],
  ["2027-09-16", "2027-10-16"],
])("with statement day 15, a rate set on %s applies from %s", (day, expected) => {
  expect(getRateChangeDay(day, 15)).toBe(expected);
});

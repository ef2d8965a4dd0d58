import { expect, test } from "vitest";
import { formatPercent, fromScaledRate, toRate, toRatio } from "./rate.ts";

test.each([
  ["0.0100", "0.01"],
  ["0.0", "0"],
  ["10", "10"],
  ["10.0", "10"],
])("%s normalizes to %s", (decimal, expected) => {
  expect(toRate(decimal)).toBe(expected);
});

test.each(["", "-0.1", "1e-2", ".5", "0.0000000000001"])("%j is not a rate", (decimal) => {
  expect(() => toRate(decimal)).toThrow(RangeError);
});

test("a rate keeps all 12 places through its ratio", () => {
  expect(fromScaledRate(toRatio(toRate("0.016906692123")).numerator)).toBe("0.016906692123");
});

test.each([
  ["0", "0%"],
  ["0.1", "10%"],
  ["0.0575", "5.75%"],
  ["0.01695", "1.7%"],
])("%s is formatted as %s", (decimal, expected) => {
  expect(formatPercent(toRate(decimal))).toBe(expected);
});

import { expect, test } from "vitest";
import { fromPesos, multiplyAmount, roundHalfUp, roundUp, toCentavos } from "./money.ts";

test.each([0.5, Number.NaN, 2 ** 53])("%s is not an amount of centavos", (value) => {
  expect(() => toCentavos(value)).toThrow(RangeError);
});

test.each([
  [149n, 1],
  [150n, 2],
  [250n, 3],
])("%s/100 rounds half up to %s", (numerator, expected) => {
  expect(roundHalfUp(numerator, 100n)).toBe(expected);
});

test.each([
  [100n, 1],
  [101n, 2],
])("%s/100 rounds up to %s", (numerator, expected) => {
  expect(roundUp(numerator, 100n)).toBe(expected);
});

test("rounding a negative value throws", () => {
  expect(() => roundHalfUp(-1n, 2n)).toThrow(RangeError);
});

test("multiplication stays exact when the intermediate product exceeds 2^53", () => {
  const ratio = { numerator: 199_999_999_900n, denominator: 10n ** 12n };
  expect(multiplyAmount(fromPesos(50_000_000), ratio)).toBe(1_000_000_000);
});

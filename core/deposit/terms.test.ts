import { expect, test } from "vitest";
import { fromPesos } from "../money.ts";
import { checkDepositAmount, getEarlyWithdrawalRate } from "./terms.ts";

test.each([499_900, 499_999, 0])("%i centavos is below the minimum", (principal) => {
  expect(checkDepositAmount(principal)).toEqual({ code: "deposit_below_minimum", minimum: fromPesos(5000) });
});

test.each([5000, 50_000_000])("%i pesos is accepted", (pesos) => {
  expect(checkDepositAmount(fromPesos(pesos))).toBeUndefined();
});

test("one centavo over ₱50,000,000 is refused", () => {
  const maximum = fromPesos(50_000_000);
  expect(checkDepositAmount(maximum + 1)).toEqual({ code: "deposit_over_maximum", maximum });
});

test.each([
  ["0.01", "0.05", "0.01"],
  ["0.1", "0.045", "0.045"],
])("an early rate of %s on a deposit at %s is %s", (offeredRate, annualRate, expected) => {
  expect(getEarlyWithdrawalRate(offeredRate, annualRate)).toBe(expected);
});

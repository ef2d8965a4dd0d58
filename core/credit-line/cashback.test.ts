import { expect, test } from "vitest";
import { fromPesos } from "../money.ts";
import { computeCashback, computeRemainingCashback } from "./cashback.ts";

test.each([
  [100_000, 0, 1_000],
  [40_000, 1_000, 250],
  [5_000, 1_250, 0],
])("at 1%%, ₱%i with ₱%i already earned this month earns ₱%i", (amount, earned, expected) => {
  expect(computeCashback(fromPesos(amount), "0.01", fromPesos(earned))).toBe(fromPesos(expected));
});

test("cashback rounds half up", () => {
  expect([computeCashback(149, "0.01", 0), computeCashback(150, "0.01", 0)]).toEqual([1, 2]);
});

test("a refund takes back a capped purchase's cashback in proportion", () => {
  const purchase = { amount: fromPesos(40_000), originalCashback: fromPesos(250) };
  expect(computeRemainingCashback(purchase, fromPesos(10_000))).toBe(18_750);
});

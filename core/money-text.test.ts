import * as fc from "fast-check";
import { expect, test } from "vitest";
import { formatLimit, formatMoney, parseAmount } from "./money-text.ts";

test.each(["1500", "1,500", "P1,500", "Php 1,500.00", "₱1500", " 1500. ", "01500", "1,500 pesos"])(
  "%j is ₱1,500",
  (text) => {
    expect(parseAmount(text)).toBe(150_000);
  },
);

test.each([
  ["", "amount_empty"],
  [".", "amount_not_a_number"],
  ["-100", "amount_negative"],
  ["-₱100", "amount_negative"],
  ["1e3", "amount_not_a_number"],
  ["100.001", "amount_too_many_decimals"],
  ["1.500", "amount_too_many_decimals"],
  ["1,50", "amount_misplaced_comma"],
  ["99999999999999999999", "amount_too_large"],
])("%j is refused as %s", (text, code) => {
  expect(parseAmount(text)).toEqual({ code });
});

test.each([
  [0, "₱0.00"],
  [5, "₱0.05"],
  [25_000_000, "₱250,000.00"],
  [-123_456, "−₱1,234.56"],
])("%s centavos are formatted as %s", (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  [6_000_000, "₱60,000"],
  [6_000_050, "₱60,000.50"],
])("a limit of %s centavos is formatted as %s", (amount, expected) => {
  expect(formatLimit(amount)).toBe(expected);
});

test("a formatted amount parses to itself", async () => {
  const property = fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (amount) => {
    expect(parseAmount(formatMoney(amount))).toBe(amount);
  });
  await fc.assert(property, { seed: 1 });
});

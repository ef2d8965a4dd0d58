import { expect, test } from "vitest";
import { parseAccountNumber } from "./payout.ts";

test.each([
  ["0012-3456-78", "0012345678"],
  [" 0917 123 4567 ", "09171234567"],
  ["+63 917 123 4567", "09171234567"],
  ["+63 (0917) 123-4567", "09171234567"],
])("%j is the account number %s", (text, expected) => {
  expect(parseAccountNumber(text)).toBe(expected);
});

test.each(["", "12345", "1".repeat(21), "12345O789", "+1 555 123 4567"])(
  "%j is not an account number",
  (text) => {
    expect(parseAccountNumber(text)).toBeUndefined();
  },
);

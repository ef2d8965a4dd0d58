import { expect, test } from "vitest";
import { formatPhone, parsePhone } from "./phone.ts";

test.each([
  "09171234567",
  "917 123 4567",
  "639171234567",
  "+63 917 123 4567",
  "(0917) 123-4567",
  "+63 0917 123 4567",
  "0063 917.123.4567",
  "\u202a+63 917\u2011123\u20114567\u202c",
])("%s parses to E.164", (text) => {
  expect(parsePhone(text)).toBe("+639171234567");
});

test.each([
  [" ", "phone_empty"],
  ["+1 917 123 4567", "phone_not_philippine"],
  ["+91 7123 4567", "phone_not_philippine"],
  ["001 917 123 4567", "phone_not_philippine"],
  ["0917123456", "phone_invalid"],
  ["091712345678", "phone_invalid"],
  ["+63 2 8123 4567", "phone_invalid"],
  ["0917123456x", "phone_invalid"],
])("%j is refused as %s", (text, code) => {
  expect(parsePhone(text)).toEqual({ code });
});

test("a number is displayed in groups", () => {
  expect(formatPhone("+639171234567")).toBe("+63 917 123 4567");
});

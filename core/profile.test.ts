import { expect, test } from "vitest";
import { toDay } from "./day.ts";
import { checkBirthDate, checkFullName } from "./profile.ts";

test.each([
  ["2009-01-15", "2027-01-15", undefined],
  ["2009-01-16", "2027-01-15", "under_age"],
  ["2008-02-29", "2026-02-28", "under_age"],
  ["2008-02-29", "2026-03-01", undefined],
  ["2027-01-16", "2027-01-15", "birth_date_invalid"],
  ["1890-01-15", "2027-01-15", "birth_date_invalid"],
])("a birth date of %s on %s gives the refusal %s", (birthDate, today, expectedCode) => {
  expect(checkBirthDate(toDay(birthDate), toDay(today))?.code).toBe(expectedCode);
});

test.each(["Ma. Theresa Peña-de la Cruz Jr.", "O'Brien", "Bituin", "陳"])("%s is a name", (fullName) => {
  expect(checkFullName(fullName)).toBeUndefined();
});

test.each(["", "...", "09171234567"])("%j is not a name", (fullName) => {
  expect(checkFullName(fullName)).toEqual({ code: "name_invalid" });
});

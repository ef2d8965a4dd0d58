import { expect, test } from "vitest";
import { findIncompleteStep, getNextStep } from "./steps.ts";

const TODAY = "2027-01-15";
const BOTH_PHOTOS = { id: true, selfie: true };
const COMPLETE_VALUES = {
  fullName: "Luz",
  birthDate: { month: "1", day: "15", year: "2009" },
  barangay: { code: "1381000001", name: "Baclaran" },
  street: "Purok 3",
  employment: "student",
  incomeText: "0",
  idType: "postal_id",
};

test("a single name, no income and an 18th birthday today are complete", () => {
  expect(findIncompleteStep(COMPLETE_VALUES, BOTH_PHOTOS, TODAY)).toBeUndefined();
});

test.each([
  [{ fullName: " " }, "personal"],
  [{ birthDate: { month: "2", day: "30", year: "1990" } }, "personal"],
  [{ birthDate: { month: "2", day: "3", year: "90" } }, "personal"],
  [{ birthDate: { month: "1", day: "16", year: "2009" } }, "personal"],
  [{ barangay: null }, "address"],
  [{ street: " " }, "address"],
  [{ employment: null }, "work"],
  [{ incomeText: "1,50" }, "work"],
  [{ idType: null }, "idType"],
])("%j leaves the step %s incomplete", (overrides, expectedStep) => {
  expect(findIncompleteStep({ ...COMPLETE_VALUES, ...overrides }, BOTH_PHOTOS, TODAY)).toBe(expectedStep);
});

test("a photo that the server lacks is an incomplete step", () => {
  expect(findIncompleteStep(COMPLETE_VALUES, { id: true, selfie: false }, TODAY)).toBe("selfie");
});

test("a change of address returns to the review", () => {
  expect(getNextStep("address", true)).toBeUndefined();
});

test("a change of ID type continues to the ID photo", () => {
  expect(getNextStep("idType", true)).toBe("id");
});

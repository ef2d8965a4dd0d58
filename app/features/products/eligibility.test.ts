import { expect, test } from "vitest";
import { findDuplicate, findIneligibility } from "./eligibility.ts";

test.each([
  ["none", false, "kycMissing"],
  ["rejected", false, "kycRejected"],
  ["pending", false, undefined],
  ["pending", true, "kycPending"],
  ["verified", true, undefined],
])("KYC status %s with needsVerified %s gives %s", (kycStatus, needsVerified, expected) => {
  expect(findIneligibility({ kycStatus, isLocationBlocked: false }, needsVerified)).toBe(expected);
});

test("the location block applies to a verified customer", () => {
  expect(findIneligibility({ kycStatus: "verified", isLocationBlocked: true }, false)).toBe(
    "locationBlocked",
  );
});

test("an open application rules out only its own product", () => {
  const home = { applications: [{ id: "a", product: "moto" }], accounts: [] };
  expect(findDuplicate(home, "moto")).toEqual({ kind: "application", id: "a" });
  expect(findDuplicate(home, "product")).toBeUndefined();
});

test.each([
  ["product", "active", undefined],
  ["credit", "frozen", "creditLine"],
  ["credit", "closed", undefined],
  ["deposit", "awaiting_funding", "unfundedDeposit"],
  ["deposit", "active", undefined],
])("a %s account that is %s gives the duplicate kind %s", (product, status, expected) => {
  const home = { applications: [], accounts: [{ id: "a", card: { product, status } }] };
  expect(findDuplicate(home, product)?.kind).toBe(expected);
});

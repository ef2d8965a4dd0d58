import { expect, test } from "vitest";
import { applyOfferedRate } from "./loan-selection.ts";

const REQUEST = { product: "product", amount: 12_000_00, downPayment: 0, termMonths: 6, monthlyRate: "0.01" };

function createOffer(termMonths, monthlyRates) {
  return { plans: monthlyRates.map((monthlyRate) => ({ termMonths, monthlyRate, downPaymentRate: "0" })) };
}

test("a rate that is still offered is kept, although another plan has the same term", () => {
  expect(applyOfferedRate(REQUEST, createOffer(6, ["0", "0.01"]))).toEqual(REQUEST);
});

test("a repriced plan gives its new rate", () => {
  expect(applyOfferedRate(REQUEST, createOffer(6, ["0.02"]))).toEqual({ ...REQUEST, monthlyRate: "0.02" });
});

test("a withdrawn term does not take the rate of another term", () => {
  expect(applyOfferedRate(REQUEST, createOffer(12, ["0.02"]))).toEqual(REQUEST);
});

import { expect, test } from "vitest";
import { computePostings } from "./movement.ts";

test("unchanged totals post nothing", () => {
  expect(computePostings({ payment: 500 }, { payment: 500, penalty: 0 })).toEqual([]);
});

test("a total that rose posts the difference", () => {
  expect(computePostings({ payment: 500 }, { payment: 800 })).toEqual([
    { kind: "payment", debit: "cash", credit: "receivables", amount: 300 },
  ]);
});

test("a total that fell posts the difference with swapped sides", () => {
  expect(computePostings({ penalty: 10_600 }, {})).toEqual([
    { kind: "penalty", debit: "penalty_income", credit: "receivables", amount: 10_600 },
  ]);
});

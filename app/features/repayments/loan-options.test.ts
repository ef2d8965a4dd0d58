import { toDay } from "@lending/core/day.ts";
import { computeLoanPosition } from "@lending/core/loan/position.ts";
import { createLoanFacts, createOnTimePayments } from "@lending/core/loan/test-fixtures.ts";
import { expect, test } from "vitest";
import { listLoanOptions } from "./loan-options.ts";

function listOptionsOn(day, { paidCount = 0, installmentId } = {}) {
  const position = computeLoanPosition(createLoanFacts(), createOnTimePayments(paidCount), toDay(day));
  return listLoanOptions(position, installmentId);
}

test("the installment, the total due and the payoff are listed smallest first", () => {
  expect(listOptionsOn("2027-03-15").options).toMatchObject([
    { kind: "installment", amount: 222_600 },
    { kind: "totalDue", amount: 434_600 },
    { kind: "payoff", amount: 1_247_935 },
  ]);
});

test("a total due of one installment is not listed twice", () => {
  expect(listOptionsOn("2027-02-15").options).toMatchObject([{ kind: "installment" }, { kind: "payoff" }]);
});

test("all late installments are proposed together", () => {
  expect(listOptionsOn("2027-04-10").proposedAmount).toBe(445_200);
});

test("a later installment adds the sum through it", () => {
  expect(listOptionsOn("2027-01-20", { installmentId: "installment-3" })).toMatchObject({
    proposedAmount: 636_000,
    options: [{ kind: "installment" }, { kind: "installments", firstSeq: 1, lastSeq: 3 }, { kind: "payoff" }],
  });
});

test("a last installment is listed only as the payoff", () => {
  expect(listOptionsOn("2027-07-12", { paidCount: 5 }).options).toEqual([
    { kind: "payoff", amount: 211_648 },
  ]);
});

test("a paid loan has no options", () => {
  expect(listOptionsOn("2027-07-16", { paidCount: 6 })).toBeNull();
});

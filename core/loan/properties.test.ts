import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, compareDays, getLaterDay } from "../day.ts";
import { sumAmounts } from "../money.ts";
import { computePostings } from "../movement.ts";
import { sumParts } from "./allocation.ts";
import { explainPayoff, explainPenalty } from "./explanations.ts";
import { computeLoanPosition } from "./position.ts";
import { previewLoanPayment } from "./preview.ts";
import { checkLoanPayment, getLoanRepayOptions } from "./repay-options.ts";
import { createLoanFacts } from "./test-fixtures.ts";

const OPTIONS = { seed: 1, numRuns: 400 };

/** A point in a loan's life, in thousandths of its term. */
const progressArbitrary = fc.noBias(fc.integer({ min: 0, max: 1_200 }));

const historyArbitrary = fc
  .record({
    terms: fc.record({
      type: fc.constantFrom("product", "moto"),
      principal: fc.integer({ min: 1_000_00, max: 60_000_00 }),
      monthlyRate: fc.constantFrom("0", "0.0001", "0.01", "0.0125", "0.06"),
      termMonths: fc.constantFrom(3, 6, 12, 36),
    }),
    startDate: fc.constantFrom("2027-01-15", "2027-01-31", "2027-02-28", "2027-12-30"),
    penaltyGraceDays: fc.constantFrom(0, 10, 27),
    waivedSeqs: fc.subarray([1, 3]),
    writeOffProgress: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, progressArbitrary),
    progress: progressArbitrary,
    paymentSeeds: fc.array(
      fc.record({ progress: progressArbitrary, percent: fc.integer({ min: 1, max: 90 }) }),
      { maxLength: 6 },
    ),
  })
  .map(createHistory);

function createHistory({ terms, writeOffProgress, progress, paymentSeeds, ...overrides }) {
  const getDayAt = (thousandths) =>
    addDays(overrides.startDate, Math.floor((terms.termMonths * 30 * thousandths) / 1000));
  const today = getDayAt(progress);
  const writtenOffOn =
    writeOffProgress !== null && writeOffProgress <= progress ? getDayAt(writeOffProgress) : null;
  const facts = createLoanFacts({ ...overrides, writtenOffOn }, terms);
  const payments = paymentSeeds
    .map((seed, index) => ({
      id: `payment-${index}`,
      day: getDayAt(seed.progress),
      amount: Math.round((terms.principal * seed.percent) / 100),
    }))
    .filter((payment) => payment.day <= today)
    .sort(comparePayments);
  return { facts, payments, today, position: computeLoanPosition(facts, payments, today) };
}

function comparePayments(left, right) {
  return compareDays(left.day, right.day);
}

function assertForAllHistories(checkHistory) {
  return fc.assert(fc.property(historyArbitrary, checkHistory), OPTIONS);
}

/** The position once every due has been paid: the late ones today, and the rest on their dates. */
function payAllDues(facts, payments, today) {
  const { dues } = computeLoanPosition(facts, payments, today);
  const duePayments = dues.map((due) => ({
    id: due.targetId,
    amount: due.amount,
    day: getLaterDay(due.dueDate, today),
  }));
  return computeLoanPosition(facts, [...payments, ...duePayments], "2035-01-01");
}

function serializeStoredFigures({ status, balance, unpaidPenalty, dues, movements, installments }) {
  const rows = installments.map((row) => [
    row.status,
    row.amountDue,
    row.amountPaid,
    row.penalty,
    row.paidOn,
  ]);
  return JSON.stringify({ status, balance, unpaidPenalty, dues, movements, rows });
}

test("each allocation sums to its payment, with no negative part", () =>
  assertForAllHistories(({ payments, position: { allocations } }) => {
    expect(allocations.map((parts) => sumParts(parts) + parts.excess)).toEqual(
      payments.map(({ amount }) => amount),
    );
    expect(allocations.flatMap(Object.values).filter((part) => part < 0)).toEqual([]);
  }));

test("a closed loan's payments covered exactly its principal, interest and penalties", () =>
  assertForAllHistories(({ facts, payments, today }) => {
    const { allocations, charges } = payAllDues(facts, payments, today);
    const sumPart = (part) => sumAmounts(allocations.map((allocation) => allocation[part]));
    expect(["principal", "interest", "penalty"].map(sumPart)).toEqual([
      facts.principal,
      charges.interest,
      charges.penalty,
    ]);
  }));

test("paying each due closes the loan, with no new penalty and no excess", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    expect(payAllDues(facts, payments, today)).toMatchObject({
      status: "paid",
      charges: { penalty: position.charges.penalty },
      movements: { excess: position.movements.excess },
    });
  }));

test("paying earlier never costs more", async () => {
  const property = fc.property(
    historyArbitrary,
    fc.nat(),
    fc.integer({ min: 1, max: 120 }),
    (history, choice, dayCount) => {
      const { facts, payments, today, position } = history;
      const earlierPayments = payments.map((payment, index) =>
        index === choice % payments.length
          ? { ...payment, day: getLaterDay(facts.startDate, addDays(payment.day, -dayCount)) }
          : payment,
      );
      const { charges } = computeLoanPosition(facts, earlierPayments.sort(comparePayments), today);
      expect(charges.interest).toBeLessThanOrEqual(position.charges.interest);
      expect(charges.penalty).toBeLessThanOrEqual(position.charges.penalty);
    },
  );
  await fc.assert(property, OPTIONS);
});

test("the order in which payments are listed changes no stored figure", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    const reordered = computeLoanPosition(facts, payments.toReversed(), today);
    expect(serializeStoredFigures(reordered)).toBe(serializeStoredFigures(position));
  }));

test("no stored figure changes before nextChangeDay", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    const endDay = position.nextChangeDay ?? addDays(today, 40);
    const expected = serializeStoredFigures(position);
    for (let day = today; day < endDay; day = addDays(day, 1)) {
      expect(serializeStoredFigures(computeLoanPosition(facts, payments, day))).toBe(expected);
    }
  }));

test("the movements net to the payoff, less interest that has accrued unpaid", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    const postings = computePostings({}, position.movements);
    const sumSide = (side) =>
      sumAmounts(postings.filter((posting) => posting[side] === "receivables").map(({ amount }) => amount));
    const accruedInterest = explainPayoff(facts, payments, today)?.runningMonth?.accruedInterest ?? 0;
    const expected = facts.writtenOffOn ? 0 : Math.max(0, position.payoff - accruedInterest);
    expect(sumSide("debit") - sumSide("credit")).toBe(expected);
  }));

test("the parts of a payoff's explanation add up, and no saving is negative", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    fc.pre(position.isOpen);
    const parts = explainPayoff(facts, payments, today);
    const interest = parts.pastInterest + (parts.runningMonth?.accruedInterest ?? 0);
    expect(parts.principal + interest + parts.penalties - parts.totalPaid).toBe(position.payoff);
    expect(Math.min(parts.interestSaved, parts.interestAlreadySaved)).toBeGreaterThanOrEqual(0);
  }));

test("the penalties' explanations add up to what payments covered and what is unpaid", () =>
  assertForAllHistories(({ facts, position }) => {
    const explanations = position.installments.flatMap(
      (installment) => explainPenalty(facts, installment) ?? [],
    );
    const coveredPenalty = sumAmounts(position.allocations.map(({ penalty }) => penalty));
    expect(sumAmounts(explanations.map(({ paid }) => paid))).toBe(coveredPenalty);
    expect(sumAmounts(explanations.map(({ unpaid }) => unpaid))).toBe(
      position.charges.penalty - coveredPenalty,
    );
  }));

test("every proposed amount is accepted, and closes the loan exactly when it says so", () =>
  assertForAllHistories(({ facts, payments, today, position }) => {
    fc.pre(position.isOpen);
    const { installment, totalDue, payoff } = getLoanRepayOptions(position, "installment-3");
    for (const { amount, closesLoan } of [installment, totalDue, payoff].filter(Boolean)) {
      expect(checkLoanPayment(position, amount)).toBeUndefined();
      expect(previewLoanPayment(facts, payments, today, amount).closesLoan).toBe(closesLoan);
    }
  }));

test("the interest saved in a preview is the difference in the loan's final cost", async () => {
  const property = fc.property(
    historyArbitrary,
    fc.integer({ min: 100_00, max: 30_000_00 }),
    (history, amount) => {
      const { facts, payments, today } = history;
      const costWithout = payAllDues(facts, payments, today).charges.interest;
      const costWith = payAllDues(facts, [...payments, { id: "extra", amount, day: today }], today).charges
        .interest;
      expect(previewLoanPayment(facts, payments, today, amount).interestSaved).toBe(costWithout - costWith);
    },
  );
  await fc.assert(property, OPTIONS);
});

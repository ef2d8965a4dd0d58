import * as fc from "fast-check";
import { expect, test } from "vitest";
import { fromPesos, sumAmounts } from "../money.ts";
import {
  explainCashback,
  explainInterestFreeDate,
  explainLinePayoff,
  explainMinimumDue,
  explainRemainingMinimum,
  explainStatementInterest,
} from "./explanations.ts";
import { addPayment, createRevolvingLine, refreshLine } from "./test-fixtures.ts";
import { historyArbitrary, PROPERTY_OPTIONS } from "./test-histories.ts";

const positionArbitrary = historyArbitrary.map(({ line, today }) => refreshLine(line, today));

test("a minimum is the carried minimum, the interest and the ₱500 floor", () => {
  const [, , october] = refreshLine(createRevolvingLine(), "2027-10-16").statements;
  expect(explainMinimumDue(october.issued)).toMatchObject({
    carriedMinimum: fromPesos(500),
    closingInterest: fromPesos(225),
    purchaseMinimum: fromPesos(500),
    isFloor: true,
    minimumDue: fromPesos(1_225),
  });
});

test("what remains of a minimum shows the payments made since its statement", () => {
  const line = createRevolvingLine();
  addPayment(line, "2027-10-20", fromPesos(500));
  const { statements, minimumDue } = refreshLine(line, "2027-10-20");
  expect(explainRemainingMinimum(statements.at(-1).issued, minimumDue)).toMatchObject({
    minimumDue: fromPesos(1_225),
    settledSince: fromPesos(500),
    addedSince: 0,
    remaining: fromPesos(725),
  });
});

test("interest has one part for each balance that bore it", () => {
  const line = createRevolvingLine();
  addPayment(line, "2027-09-25", fromPesos(3_000));
  expect(explainLinePayoff(refreshLine(line, "2027-10-15").lineBalance).accrued.parts).toEqual([
    { firstDay: "2027-09-16", lastDay: "2027-09-25", dayCount: 10, principal: 900_000, interest: 7_500 },
    { firstDay: "2027-09-26", lastDay: "2027-10-15", dayCount: 20, principal: 600_000, interest: 10_000 },
  ]);
});

test("a statement's interest shows what a late confirmation has lifted since", () => {
  const line = createRevolvingLine();
  refreshLine(line, "2027-10-16");
  addPayment(line, "2027-09-25", fromPesos(3_000));
  const { issued, interestBasis } = refreshLine(line, "2027-10-16").statements[2];
  expect(explainStatementInterest({ ...issued, interestBasis })).toMatchObject({
    interest: fromPesos(175),
    liftedSince: fromPesos(50),
    addedSince: 0,
    issuedInterest: fromPesos(225),
  });
});

test("62 free days are 31 until the statement and 31 to pay it", () => {
  expect(explainInterestFreeDate("2027-07-16", 15)).toMatchObject({
    statementDate: "2027-08-15",
    daysToStatement: 31,
    daysToPay: 31,
    freeDayCount: 62,
  });
});

test("cashback shows what the cap and refunds took", () => {
  const purchase = { amount: 4_000_000, cashbackRate: "0.01", originalCashback: 25_000, cashback: 18_750 };
  expect(explainCashback(purchase)).toMatchObject({ uncapped: 40_000, overCap: 15_000, reversed: 6_250 });
});

test("the parts of a payoff add up", async () => {
  const property = fc.property(positionArbitrary, (position) => {
    const { unpaidPurchases, chargedInterest, accrued } = explainLinePayoff(position.lineBalance);
    const accruedInterest = sumAmounts(accrued.parts.map((part) => part.interest));
    expect(unpaidPurchases + chargedInterest + accruedInterest).toBe(position.payoff);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("the parts of a minimum add up", async () => {
  const property = fc.property(positionArbitrary, (position) => {
    for (const { issued } of position.statements) {
      const { carriedMinimum, closingInterest, purchaseMinimum, overTotalDue } = explainMinimumDue(issued);
      expect(carriedMinimum + closingInterest + purchaseMinimum - overTotalDue).toBe(issued.minimumDue);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("the parts of a statement's interest add up", async () => {
  const property = fc.property(positionArbitrary, (position) => {
    for (const { issued, interestBasis } of position.statements) {
      const { parts } = explainStatementInterest({ ...issued, interestBasis });
      expect(sumAmounts(parts.map((part) => part.interest))).toBe(issued.interest);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, getMonth, getStartOfDay, toManilaDay } from "../day.ts";
import { roundUp, sumAmounts } from "../money.ts";
import { toRatio } from "../rate.ts";
import { computeRemainingCashback, MONTHLY_CASHBACK_CAP } from "./cashback.ts";
import { getNextPeriodEnd, getPeriodEnd } from "./cycle.ts";
import { computeLinePosition } from "./position.ts";
import { previewLinePayment } from "./repay.ts";
import { addPayment, refreshLine, sumMonthCashback, sumRefunds } from "./test-fixtures.ts";
import { FIRST_DAY, historyArbitrary, PROPERTY_OPTIONS } from "./test-histories.ts";

/** For each payment by index: the days until it is confirmed, and then until it is reversed. */
const delaysArbitrary = fc.array(
  fc.record({
    delayDays: fc.nat({ max: 70 }),
    reversalDays: fc.oneof(fc.constant(null), fc.constant(null), fc.nat({ max: 40 })),
  }),
  { minLength: 25, maxLength: 25 },
);

/** The position on `day`, from only the facts dated by then. */
function computeAsOf(line, payments, day) {
  const isPosted = ({ postedAt }) => toManilaDay(postedAt) <= day;
  const facts = {
    ...line,
    purchases: line.purchases.filter(isPosted),
    refunds: line.refunds.filter(isPosted),
  };
  return computeLinePosition(
    facts,
    payments.filter((payment) => payment.day <= day),
    day,
  );
}

/** Computes a position every `intervalDays` and on `lastDay`, storing each issued statement. */
function computeRepeatedly(line, { lastDay, intervalDays, getPayments }) {
  let statements = [];
  for (let day = FIRST_DAY; day < lastDay; day = addDays(day, intervalDays)) {
    const position = computeAsOf({ ...line, statements }, getPayments(day), day);
    statements = position.statements.map(({ issued }) => issued);
  }
  return computeAsOf({ ...line, statements }, getPayments(lastDay), lastDay);
}

/** The position after statements were issued amid delayed and reversed payments, and the payments that count. */
function computeWithDelays({ line, today }, delays) {
  const getPayments = (day) =>
    line.payments.filter((payment, index) => {
      const { delayDays, reversalDays } = delays[index];
      const arrivalDay = addDays(payment.day, delayDays);
      return arrivalDay <= day && (reversalDays === null || day < addDays(arrivalDay, reversalDays));
    });
  const position = computeRepeatedly(line, { lastDay: today, intervalDays: 10, getPayments });
  return { position, payments: getPayments(today) };
}

function pickStoredFigures({
  isOpen,
  status,
  balance,
  available,
  dues,
  movements,
  statements,
  nextChangeDay,
}) {
  return { isOpen, status, balance, available, dues, movements, statements, nextChangeDay };
}

test("movements net to what is owed", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    const { balance, movements } = refreshLine(line, today);
    const { disbursement, interest, excess, cashback, refund, payment } = movements;
    expect(disbursement + interest + excess - cashback - refund - payment).toBe(balance);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("late confirmations and reversals change no balance", async () => {
  const property = fc.property(historyArbitrary, delaysArbitrary, (history, delays) => {
    const { position, payments } = computeWithDelays(history, delays);
    const { payoff, lineBalance, movements, allocations } = computeLinePosition(
      history.line,
      payments,
      history.today,
    );
    expect(position).toMatchObject({ payoff, lineBalance, movements, allocations });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("after late confirmations and reversals, no statement asks for more than is owed", async () => {
  const property = fc.property(historyArbitrary, delaysArbitrary, (history, delays) => {
    const { position } = computeWithDelays(history, delays);
    expect(position.statementBalance).toBeLessThanOrEqual(position.balance);
    for (const { paid, unpaid } of position.statements)
      expect(Math.min(paid, unpaid)).toBeGreaterThanOrEqual(0);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a line that owes nothing is never overdue", async () => {
  const property = fc.property(historyArbitrary, delaysArbitrary, (history, delays) => {
    const { position, payments } = computeWithDelays(history, delays);
    const line = { ...history.line, payments, statements: position.statements.map(({ issued }) => issued) };
    addPayment(line, history.today, position.payoff);
    const later = refreshLine(line, addDays(history.today, 90));
    expect(later).toMatchObject({ payoff: 0, status: "active", dues: [] });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("paying earlier never costs more", async () => {
  const moveArbitrary = fc.record({ index: fc.nat(), dayCount: fc.integer({ min: 1, max: 45 }) });
  const property = fc.property(historyArbitrary, moveArbitrary, ({ line, today }, { index, dayCount }) => {
    fc.pre(line.payments.length > 0);
    const paymentIndex = index % line.payments.length;
    const payment = line.payments[paymentIndex];
    const day = addDays(payment.day, -dayCount);
    const movedPayments = line.payments.with(paymentIndex, {
      ...payment,
      day,
      effectiveAt: getStartOfDay(day),
    });
    const lastDay = addDays(today, 365);
    const original = computeLinePosition(line, line.payments, lastDay);
    const earlier = computeLinePosition(line, movedPayments, lastDay);
    // An overpayment is owed back, not kept for later purchases, so it is not an earlier payment of them.
    const lastPurchaseDay = toManilaDay(line.purchases.at(-1).postedAt);
    fc.pre(computeAsOf(line, movedPayments, lastPurchaseDay).movements.excess === 0);
    expect(earlier.charges.interest).toBeLessThanOrEqual(original.charges.interest);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("paying each statement in full on its due date never bears interest", async () => {
  const property = fc.property(historyArbitrary, (history) => {
    const line = { ...history.line, payments: [] };
    const lastDay = addDays(history.today, 100);
    for (let day = getPeriodEnd(FIRST_DAY, line.statementDay); day <= lastDay; day = getNextPeriodEnd(day)) {
      addPayment(line, day, computeAsOf(line, line.payments, day).statementBalance);
    }
    expect(refreshLine(line, lastDay)).toMatchObject({ payoff: 0, charges: { interest: 0 } });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("no month's cashback passes the cap", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    const months = new Set(line.purchases.map(({ postedAt }) => getMonth(toManilaDay(postedAt))));
    const totals = [...months].map((month) => sumMonthCashback(line, month));
    expect(Math.max(0, ...totals)).toBeLessThanOrEqual(MONTHLY_CASHBACK_CAP);
    expect(refreshLine(line, today).movements.cashback).toBe(sumAmounts(totals));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("cashback is within a centavo of the rate on the goods kept, and zero once all are returned", async () => {
  const property = fc.property(historyArbitrary, ({ line }) => {
    const { numerator, denominator } = toRatio(line.cashbackRate);
    for (const purchase of line.purchases) {
      const refunded = sumRefunds(line, purchase);
      const maxCashback = roundUp(BigInt(purchase.amount - refunded) * numerator, denominator);
      expect(computeRemainingCashback(purchase, refunded)).toBeLessThanOrEqual(maxCashback);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("nothing stored changes before nextChangeDay", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    const position = refreshLine(line, today);
    const lastUnchangedDay = addDays(position.nextChangeDay ?? addDays(today, 400), -1);
    expect(lastUnchangedDay >= today).toBe(true);
    expect(pickStoredFigures(refreshLine(line, lastUnchangedDay))).toEqual(pickStoredFigures(position));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("computing daily equals computing once after 90 days", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    const dailyLine = { ...line };
    for (let offset = 0; offset < 90; offset++) refreshLine(dailyLine, addDays(today, offset));
    expect(refreshLine(dailyLine, addDays(today, 90))).toEqual(refreshLine(line, addDays(today, 90)));
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});

test("statements issued as the facts arrive equal those issued afterwards", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    const position = computeRepeatedly(line, {
      lastDay: today,
      intervalDays: 7,
      getPayments: () => line.payments,
    });
    expect(position).toEqual(refreshLine(line, today));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a preview's interest forecasts are what the next two statements charge", async () => {
  const property = fc.property(
    historyArbitrary,
    fc.integer({ min: 1, max: 100 }),
    ({ line, today }, percent) => {
      const before = refreshLine(line, today);
      const amount = Math.ceil((before.payoff * percent) / 100);
      const { nextStatement, followingStatement } = previewLinePayment(before, amount);
      addPayment(line, today, amount);
      refreshLine(line, addDays(today, 70));
      for (const { periodEnd, interest } of [nextStatement, followingStatement]) {
        const statement = line.statements.find((issued) => issued.periodEnd === periodEnd);
        expect(statement?.closingInterest ?? 0).toBe(interest);
      }
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

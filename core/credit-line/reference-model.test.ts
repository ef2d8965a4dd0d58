// Checks the replay, which steps from fact to fact over period totals, against the rules applied to each purchase each day.
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, splitDay, toManilaDay } from "../day.ts";
import { roundHalfUp, sumAmounts } from "../money.ts";
import { RATE_SCALE, toRatio } from "../rate.ts";
import { computeRemainingCashback } from "./cashback.ts";
import { getInterestFreeUntil } from "./cycle.ts";
import { refreshLine } from "./test-fixtures.ts";
import { FIRST_DAY, historyArbitrary, PROPERTY_OPTIONS } from "./test-histories.ts";

function chargeInterest(model) {
  model.interest.unpaid += roundHalfUp(model.scaledAccrual, RATE_SCALE * 30n);
  model.scaledAccrual = 0n;
}

/** Returns what is left of `amount`. */
function coverDebts(debts, amount) {
  let remaining = amount;
  for (const debt of debts) {
    const part = Math.min(debt.unpaid, remaining);
    debt.unpaid -= part;
    remaining -= part;
  }
  return remaining;
}

function applyPayment(model, amount) {
  const aboveUsed = coverDebts([model.interest, ...model.purchases], amount);
  if (aboveUsed > 0) chargeInterest(model);
  model.excess += coverDebts([model.interest], aboveUsed);
}

function applyRefund(model, { creditTxnId, amount }) {
  const purchase = model.purchases.find(({ id }) => id === creditTxnId);
  const previousCashback = computeRemainingCashback(purchase, purchase.refunded);
  purchase.refunded += amount;
  const reversedCashback = previousCashback - computeRemainingCashback(purchase, purchase.refunded);
  applyPayment(model, coverDebts([purchase], amount - reversedCashback));
}

function applyPurchase(model, purchase, statementDay) {
  const freeUntil = getInterestFreeUntil(toManilaDay(purchase.postedAt), statementDay);
  model.purchases.push({
    ...purchase,
    freeUntil,
    refunded: 0,
    unpaid: purchase.amount - purchase.originalCashback,
  });
}

function runModel(line, today) {
  const model = { purchases: [], interest: { unpaid: 0 }, scaledAccrual: 0n, excess: 0 };
  const entries = [
    ...line.purchases.map((fact) => ({
      time: fact.postedAt,
      apply: () => applyPurchase(model, fact, line.statementDay),
    })),
    ...line.refunds.map((fact) => ({ time: fact.postedAt, apply: () => applyRefund(model, fact) })),
    ...line.payments.map((fact) => ({
      time: fact.effectiveAt,
      apply: () => applyPayment(model, fact.amount),
    })),
  ].sort((left, right) => left.time - right.time);
  const entriesByDay = Map.groupBy(entries, ({ time }) => toManilaDay(time));

  for (let day = FIRST_DAY; day <= today; day = addDays(day, 1)) {
    const rate =
      line.rateChanges.findLast((change) => change.effectiveFrom <= day)?.monthlyRate ?? line.openingRate;
    for (const { freeUntil, unpaid } of model.purchases) {
      if (day > freeUntil) model.scaledAccrual += BigInt(unpaid) * toRatio(rate).numerator;
    }
    for (const entry of entriesByDay.get(day) ?? []) entry.apply();
    if (day < today && splitDay(day).dayOfMonth === line.statementDay) chargeInterest(model);
  }

  const sumUnpaid = () => sumAmounts([model.interest, ...model.purchases].map(({ unpaid }) => unpaid));
  const balance = sumUnpaid();
  chargeInterest(model);
  return { balance, payoff: sumUnpaid(), movements: { excess: model.excess } };
}

test("the position matches a day-by-day model", async () => {
  const property = fc.property(historyArbitrary, ({ line, today }) => {
    expect(refreshLine(line, today)).toMatchObject(runModel(line, today));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

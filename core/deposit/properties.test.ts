import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../day.ts";
import { sumAmounts } from "../money.ts";
import { fromScaledRate } from "../rate.ts";
import { computeDepositPosition } from "./position.ts";
import { quoteDeposit } from "./quote.ts";
import { getEarlyWithdrawalRate, MAX_DEPOSIT, MIN_DEPOSIT } from "./terms.ts";

const OPTIONS = { seed: 20_270_115, numRuns: 500 };

const rateArbitrary = fc.bigInt({ min: 0n, max: 200_000_000_000n }).map(fromScaledRate);
const dayCountArbitrary = fc.nat({ max: 2000 });

const depositArbitrary = fc
  .record({
    principal: fc.integer({ min: MIN_DEPOSIT, max: MAX_DEPOSIT }),
    termMonths: fc.constantFrom(6, 12, 24, 36, 60),
    annualRate: rateArbitrary,
    offeredEarlyRate: rateArbitrary,
    openedAt: dayCountArbitrary.map((dayCount) => addDays("2027-01-01", dayCount)),
  })
  .map((deposit) => ({
    ...deposit,
    earlyWithdrawalRate: getEarlyWithdrawalRate(deposit.offeredEarlyRate, deposit.annualRate),
    isDiscarded: false,
    withdrawalRequestedOn: null,
    paidOutOn: null,
    paidOut: 0,
  }));

function computePositionAfter(deposit, dayCount, extraAmounts = []) {
  const payments = [deposit.principal, ...extraAmounts].map((amount, index) => ({
    id: String(index),
    amount,
    day: deposit.openedAt,
  }));
  return computeDepositPosition(deposit, payments, addDays(deposit.openedAt, dayCount));
}

test("net interest is within half a centavo of principal × rate × days ÷ 365 × 0.8", async () => {
  const property = fc.property(depositArbitrary, (deposit) => {
    const { netInterest, dayCount } = quoteDeposit(deposit, deposit.openedAt);
    const expected = ((deposit.principal * Number(deposit.annualRate) * dayCount) / 365) * 0.8;
    expect(Math.abs(netInterest - expected)).toBeLessThan(0.501);
  });
  await fc.assert(property, OPTIONS);
});

test("a withdrawal's parts add up to what it pays", async () => {
  const property = fc.property(depositArbitrary, dayCountArbitrary, (deposit, dayCount) => {
    const { principal, grossInterest, tax, total } = computePositionAfter(deposit, dayCount).withdrawal;
    expect(principal + grossInterest - tax).toBe(total);
  });
  await fc.assert(property, OPTIONS);
});

test("what a withdrawal pays and what it gives up add up to the matured amount", async () => {
  const property = fc.property(depositArbitrary, dayCountArbitrary, (deposit, dayCount) => {
    const { withdrawal, quote } = computePositionAfter(deposit, dayCount);
    expect(withdrawal.total + withdrawal.forgoneInterest).toBe(quote.total);
  });
  await fc.assert(property, OPTIONS);
});

test("withdrawing later never pays less", async () => {
  const property = fc.property(
    depositArbitrary,
    dayCountArbitrary,
    dayCountArbitrary,
    (deposit, dayCount, delay) => {
      const earlier = computePositionAfter(deposit, dayCount).withdrawal;
      const later = computePositionAfter(deposit, dayCount + delay).withdrawal;
      expect(later.total).toBeGreaterThanOrEqual(earlier.total);
    },
  );
  await fc.assert(property, OPTIONS);
});

test("paying out the quoted amount leaves exactly the extra payments owed", async () => {
  const extrasArbitrary = fc.array(fc.integer({ min: 1, max: MAX_DEPOSIT }), { maxLength: 3 });
  const property = fc.property(
    depositArbitrary,
    dayCountArbitrary,
    extrasArbitrary,
    (deposit, dayCount, extras) => {
      const day = addDays(deposit.openedAt, dayCount);
      const paidOut = computePositionAfter(deposit, dayCount).withdrawal.total;
      const withdrawn = { ...deposit, withdrawalRequestedOn: day, paidOutOn: day, paidOut };
      expect(computePositionAfter(withdrawn, 2000, extras).movements.deposit_excess).toBe(sumAmounts(extras));
    },
  );
  await fc.assert(property, OPTIONS);
});

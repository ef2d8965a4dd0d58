import * as fc from "fast-check";
import { addDays, type Day, toDay } from "../day.ts";
import { type Centavos, multiplyAmount, subtractAmounts, toCentavos } from "../money.ts";
import { fromScaledRate } from "../rate.ts";
import { getRateChangeDay } from "./cycle.ts";
import { computeLinePosition } from "./position.ts";
import {
  addPayment,
  addPurchase,
  addRefund,
  createLine,
  sumRefunds,
  type TestLine,
} from "./test-fixtures.ts";

/** A line with facts up to `today`, and no statement stored yet. */
export interface History {
  line: TestLine;
  today: Day;
}

export const FIRST_DAY: Day = toDay("2027-12-01");
export const PROPERTY_OPTIONS = { seed: 20_270_716, numRuns: 300 };

const rateArbitrary = fc.noBias(fc.bigInt({ min: 0n, max: 30_000_000_000n })).map(fromScaledRate);
const amountArbitrary = fc
  .oneof(fc.integer({ min: 1, max: 200_000 }), fc.integer({ min: 1, max: 10_000_000 }))
  .map(toCentavos);

const stepArbitrary = fc.record({
  action: fc.constantFrom("purchase", "purchase", "payMinimum", "payPayoff", "refund", "changeRate"),
  delayDays: fc.oneof(fc.constant(0), fc.nat({ max: 10 }), fc.nat({ max: 45 })),
  amount: amountArbitrary,
  /** Of the minimum, of the payoff, or of what is refundable. */
  percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 120 })),
  purchaseIndex: fc.nat(),
  monthlyRate: rateArbitrary,
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const termsArbitrary = fc.record({
  statementDay: fc.integer({ min: 1, max: 28 }),
  openingRate: rateArbitrary,
  cashbackRate: rateArbitrary,
});

export const historyArbitrary: fc.Arbitrary<History> = fc
  .tuple(termsArbitrary, fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: "max" }))
  .map(([terms, steps]) => {
    const line = createLine(terms);
    let today = FIRST_DAY;
    for (const step of steps) {
      applyStep(line, today, step);
      today = addDays(today, step.delayDays);
    }
    return { line, today };
  });

function applyStep(line: TestLine, day: Day, step: Step): void {
  switch (step.action) {
    case "purchase":
      addPurchase(line, day, step.amount);
      return;
    case "payMinimum":
    case "payPayoff": {
      const { minimumDue, payoff } = computeLinePosition(line, line.payments, day);
      const amount = takePercent(step.action === "payMinimum" ? minimumDue : payoff, step.percent);
      if (amount > 0) addPayment(line, day, amount);
      return;
    }
    case "refund": {
      const purchase = line.purchases[step.purchaseIndex % line.purchases.length];
      if (!purchase) return;
      const refundable = subtractAmounts(purchase.amount, sumRefunds(line, purchase));
      const amount = takePercent(refundable, Math.min(step.percent, 100));
      if (amount > 0) addRefund(line, day, purchase, amount);
      return;
    }
    case "changeRate": {
      const effectiveFrom = getRateChangeDay(day, line.statementDay);
      const earlierChanges = line.rateChanges.filter((change) => change.effectiveFrom < effectiveFrom);
      line.rateChanges = [...earlierChanges, { effectiveFrom, monthlyRate: step.monthlyRate }];
    }
  }
}

function takePercent(amount: Centavos, percent: number): Centavos {
  return multiplyAmount(amount, { numerator: BigInt(percent), denominator: 100n });
}

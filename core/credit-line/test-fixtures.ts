import type { TimedPayment } from "../account.ts";
import { type Day, getMonth, getStartOfDay, toDay, toManilaDay } from "../day.ts";
import { type Centavos, fromPesos, sumAmounts } from "../money.ts";
import { type Rate, toRate } from "../rate.ts";
import { computeCashback, computeRemainingCashback } from "./cashback.ts";
import type { LineFacts, Purchase } from "./facts.ts";
import { computeLinePosition, type LinePosition } from "./position.ts";

/** An in-memory line for tests. The functions below record facts on it as the server would. */
export interface TestLine extends LineFacts {
  cashbackRate: Rate;
  payments: TimedPayment[];
  entryCount: number;
}

/** By default ₱20,000 at 2.5% with 1% cashback and statement day 15. */
export function createLine(overrides: Partial<TestLine> = {}): TestLine {
  return {
    id: "line",
    limit: fromPesos(20_000),
    statementDay: 15,
    openingRate: toRate("0.025"),
    cashbackRate: toRate("0.01"),
    isFrozenByOperator: false,
    closedAt: null,
    rateChanges: [],
    purchases: [],
    refunds: [],
    statements: [],
    payments: [],
    entryCount: 0,
    ...overrides,
  };
}

/** ₱10,000 bought on 2027-07-16 and ₱900 paid on 09-15, so that ₱9,000 bears interest from 09-16. */
export function createRevolvingLine(): TestLine {
  const line = createLine();
  addPurchase(line, toDay("2027-07-16"), fromPesos(10_000));
  addPayment(line, toDay("2027-09-15"), fromPesos(900));
  return line;
}

/** Computes the position, and stores the statements that it issues. */
export function refreshLine(line: TestLine, today: Day): LinePosition {
  const position = computeLinePosition(line, line.payments, today);
  line.statements = position.statements.map((statement) => statement.issued);
  return position;
}

export function addPurchase(line: TestLine, day: Day, amount: Centavos): Purchase {
  const { id, time } = createEntryKey(line, day);
  const originalCashback = computeCashback(amount, line.cashbackRate, sumMonthCashback(line, getMonth(day)));
  const purchase = { id, amount, originalCashback, postedAt: time };
  line.purchases.push(purchase);
  return purchase;
}

export function addPayment(line: TestLine, day: Day, amount: Centavos): TimedPayment {
  const { id, time } = createEntryKey(line, day);
  const payment = { id, amount, day, effectiveAt: time };
  line.payments.push(payment);
  return payment;
}

export function addRefund(line: TestLine, day: Day, purchase: Purchase, amount: Centavos): void {
  line.refunds.push({ creditTxnId: purchase.id, amount, postedAt: createEntryKey(line, day).time });
}

export function reversePayment(line: TestLine, payment: TimedPayment): void {
  line.payments = line.payments.filter(({ id }) => id !== payment.id);
}

export function sumRefunds(line: TestLine, purchase: Purchase): Centavos {
  const refunds = line.refunds.filter((refund) => refund.creditTxnId === purchase.id);
  return sumAmounts(refunds.map((refund) => refund.amount));
}

export function sumMonthCashback(line: TestLine, month: string): Centavos {
  const purchases = line.purchases.filter(({ postedAt }) => getMonth(toManilaDay(postedAt)) === month);
  return sumAmounts(
    purchases.map((purchase) => computeRemainingCashback(purchase, sumRefunds(line, purchase))),
  );
}

/** Entries of one day are a millisecond apart, in the order in which they were added. */
function createEntryKey(line: TestLine, day: Day): { id: string; time: Date } {
  line.entryCount += 1;
  return { id: `entry-${line.entryCount}`, time: new Date(getStartOfDay(day).getTime() + line.entryCount) };
}

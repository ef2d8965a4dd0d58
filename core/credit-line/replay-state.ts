import type { ExcessCause, PaymentAllocation } from "../account.ts";
import type { Day } from "../day.ts";
import { type Centavos, ZERO } from "../money.ts";
import type { Rate } from "../rate.ts";
import type { LineBalance } from "./balance.ts";
import { getPeriodEnd } from "./cycle.ts";
import type { IssuedStatement, LineFacts, Purchase } from "./facts.ts";
import type { InterestBasis } from "./interest.ts";

/** One statement period. Running totals of these settle every statement in one pass. */
export interface PeriodState {
  /** Undefined while the period is running, and if it closed with nothing owed. */
  statement: IssuedStatement | undefined;
  /** The interest charged in the period, and what it was computed from. */
  interest: Centavos;
  interestBasis: InterestBasis;
  /** What is still unpaid of the purchases made in the period. */
  unpaidPurchases: Centavos;
  /** Net of cashback: refunds of the period's purchases whenever posted, and refunds posted in the period. */
  refundsOfPurchases: Centavos;
  refundsPosted: Centavos;
}

export interface PurchaseState {
  purchase: Purchase;
  period: PeriodState;
  unpaid: Centavos;
  refunded: Centavos;
  cashback: Centavos;
}

/** The mutable state of one replay of a line's facts. */
export interface ReplayState {
  balance: LineBalance;
  period: PeriodState;
  closedPeriods: PeriodState[];
  statementCount: number;
  purchases: PurchaseState[];
  purchasesById: Map<string, PurchaseState>;
  /** Every purchase before this index is paid. */
  oldestUnpaidIndex: number;
  paymentAmountsById: Map<string, Centavos>;
  /** The payments that no statement has included. */
  unbilledPaymentIds: Set<string>;
  allocations: PaymentAllocation[];
  interestPaid: Centavos;
  excess: Centavos;
  excessCause: ExcessCause;
}

export function getRateOnDay(facts: LineFacts, day: Day): Rate {
  return (
    facts.rateChanges.findLast((change) => change.effectiveFrom <= day)?.monthlyRate ?? facts.openingRate
  );
}

export function createPeriodState(monthlyRate: Rate): PeriodState {
  return {
    statement: undefined,
    interest: ZERO,
    interestBasis: { monthlyRate, accruals: [] },
    unpaidPurchases: ZERO,
    refundsOfPurchases: ZERO,
    refundsPosted: ZERO,
  };
}

export function createReplayState(facts: LineFacts, firstDay: Day): ReplayState {
  const monthlyRate = getRateOnDay(facts, firstDay);
  return {
    balance: {
      day: firstDay,
      periodEnd: getPeriodEnd(firstDay, facts.statementDay),
      monthlyRate,
      accruals: [],
      chargedInterest: ZERO,
      interestBearing: ZERO,
      billed: ZERO,
      unbilled: ZERO,
    },
    period: createPeriodState(monthlyRate),
    closedPeriods: [],
    statementCount: 0,
    purchases: [],
    purchasesById: new Map(),
    oldestUnpaidIndex: 0,
    paymentAmountsById: new Map(),
    unbilledPaymentIds: new Set(),
    allocations: [],
    interestPaid: ZERO,
    excess: ZERO,
    excessCause: "overpayment",
  };
}

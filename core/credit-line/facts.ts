import type { Day } from "../day.ts";
import type { Centavos } from "../money.ts";
import type { Rate } from "../rate.ts";

export interface Purchase {
  id: string;
  amount: Centavos;
  /** The cashback credited with the purchase, before any refund. */
  originalCashback: Centavos;
  postedAt: Date;
}

export interface Refund {
  creditTxnId: string;
  amount: Centavos;
  postedAt: Date;
}

export interface RateChange {
  /** The first day of a statement period. */
  effectiveFrom: Day;
  monthlyRate: Rate;
}

/** The figures that a statement was issued with. Late confirmations and reversals never change them. */
export interface IssuedStatement {
  periodEnd: Day;
  dueDate: Day;
  totalDue: Centavos;
  minimumDue: Centavos;
  /** The unpaid part of the previous statement's minimum. */
  carriedMinimum: Centavos;
  /** The interest that the closing charged. */
  closingInterest: Centavos;
  unpaidPurchases: Centavos;
  /** The period's interest, whether the closing or a payment charged it. */
  interest: Centavos;
  /** The payments that this statement was the first to include. */
  paymentIds: string[];
}

/** Everything besides payments that determines a line's position. Each list is oldest first. */
export interface LineFacts {
  id: string;
  limit: Centavos;
  statementDay: number;
  openingRate: Rate;
  isFrozenByOperator: boolean;
  closedAt: Date | null;
  rateChanges: RateChange[];
  purchases: Purchase[];
  refunds: Refund[];
  statements: IssuedStatement[];
}

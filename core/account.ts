import type { Day } from "./day.ts";
import type { Centavos } from "./money.ts";
import type { MovementTotals } from "./movement.ts";

/** A succeeded payment. Position functions take payments oldest first. */
export interface Payment {
  id: string;
  amount: Centavos;
  /** The day it counts from: see `getEffectiveTime`. */
  day: Day;
}

/** For a product that orders a payment among other facts of the same day. */
export interface TimedPayment extends Payment {
  effectiveAt: Date;
}

/** What one payment covered. The four parts sum to its amount. */
export interface PaymentAllocation {
  paymentId: string;
  penalty: Centavos;
  interest: Centavos;
  principal: Centavos;
  /** The part that is owed back to the customer. */
  excess: Centavos;
}

/** An amount that the customer is asked to pay by a date, excluding earlier dues. */
export interface Due {
  targetType: "installment" | "credit_line";
  targetId: string;
  dueDate: Day;
  amount: Centavos;
}

export interface Charges {
  penalty: Centavos;
  interest: Centavos;
}

export type ExcessCause = "overpayment" | "refund" | "extra_deposit_money";

/** The part of a position that every product computes from its facts. */
export interface AccountPosition {
  /** False once the account has ended and leaves Home. */
  isOpen: boolean;
  /** The headline figure: a loan's outstanding amount, a line's used amount, or the money in a deposit. */
  balance: Centavos;
  /** The most that a payment started today may be. */
  payoff: Centavos;
  /** Unpaid, oldest first. */
  dues: Due[];
  allocations: PaymentAllocation[];
  /** Lifetime cost to the customer, including interest accrued and not yet charged. */
  charges: Charges;
  movements: MovementTotals;
  /** Why money was last owed back to the customer. It has no meaning while the account has no excess. */
  excessCause: ExcessCause;
  /** The first later day on which time alone changes a stored figure or status, `dues` or `movements`. */
  nextChangeDay: Day | null;
}

// The simulation's own record of what each actor did. The model reads these, and never the server's facts.
import type { Client } from "../client.ts";

export interface Payment {
  repaymentId: string;
  amount: number;
  paidAtMs: number;
  /** The instant that it counts from. */
  effectiveAtMs: number;
  /** Whether the server has been told, by a webhook, a poll or the operator. */
  isReported: boolean;
  isReversed?: boolean;
}

export interface Checkout {
  reference: string;
  repaymentId: string;
  account: Account;
  amount: number;
  startedAtMs: number;
  /** What the provider answers to a poll. It can lag behind `payment`. */
  polledStatus: "pending" | "succeeded" | "failed";
  isPendingOnServer: boolean;
  /** Set once the provider has taken the money. */
  payment?: Payment;
}

interface AccountRecord {
  id: string;
  customer: Customer;
  payments: Payment[];
}

export interface Loan extends AccountRecord {
  kind: "loan";
  principal: number;
  startDay: number;
  /** As disclosed. `amount` includes `interest`. */
  schedule: { amount: number; interest: number }[];
  penaltyRate: string;
  penaltyGraceDays: number;
  waivedSeqs: number[];
  writtenOffDay?: number;
  isRefunded?: boolean;
}

export interface Purchase {
  timeMs: number;
  amount: number;
  cashback: number;
  refunds: { timeMs: number; amount: number }[];
}

export interface CreditLine extends AccountRecord {
  kind: "credit_line";
  limit: number;
  statementDay: number;
  openingRate: string;
  /** Oldest first. `day` is when the change was made, not when it applies. */
  rateChanges: { day: number; monthlyRate: string }[];
  purchases: Purchase[];
  isFrozenByOperator?: boolean;
  isClosed?: boolean;
}

export interface Deposit extends AccountRecord {
  kind: "deposit";
  principal: number;
  termMonths: number;
  annualRate: string;
  earlyWithdrawalRate: string;
  isDiscarded?: boolean;
  requestDay?: number;
  payout?: { day: number; amount: number };
}

export type Account = Loan | CreditLine | Deposit;

export interface Customer {
  id: string;
  client: Client;
  habit: "early" | "punctual" | "last_minute" | "late" | "defaulting";
  accounts: Account[];
  checkouts: Checkout[];
  /** Payouts of money owed: the open request, and the total sent. */
  requestedPayout: number;
  paidOut: number;
  isDeleted?: boolean;
}

export interface Store {
  id: string;
  client: Client;
}

/** The payments that the server must have credited, oldest first. */
export function listCreditedPayments(account: Account) {
  return account.payments
    .filter((payment) => payment.isReported && !payment.isReversed)
    .sort((left, right) => left.effectiveAtMs - right.effectiveAtMs);
}

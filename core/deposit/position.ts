import type { AccountPosition, Payment, PaymentAllocation } from "../account.ts";
import { countDaysBetween, type Day } from "../day.ts";
import { addAmounts, type Centavos, subtractAmounts, sumAmounts, ZERO } from "../money.ts";
import type { MovementTotals } from "../movement.ts";
import type { Rate } from "../rate.ts";
import {
  type DepositInterest,
  type DepositQuote,
  quoteDeposit,
  quoteEarlyWithdrawal,
  type WithdrawalQuote,
} from "./quote.ts";
import type { DepositTerms } from "./terms.ts";

type DepositStatus = "awaiting_funding" | "active" | "matured" | "withdrawn" | "discarded";

export interface DepositFacts extends DepositTerms {
  earlyWithdrawalRate: Rate;
  isDiscarded: boolean;
  withdrawalRequestedOn: Day | null;
  paidOutOn: Day | null;
  /** What the operator sent. Zero until `paidOutOn`. */
  paidOut: Centavos;
}

export interface DepositPosition extends AccountPosition {
  status: DepositStatus;
  fundingPaymentId: string | null;
  openedAt: Day | null;
  maturesAt: Day | null;
  /** At maturity. Without funding, as if it were funded today. */
  quote: DepositQuote;
  /** What the withdrawal pays, or would pay if it were requested today. Null without funding. */
  withdrawal: WithdrawalQuote | null;
}

export function computeDepositPosition(
  facts: DepositFacts,
  payments: Payment[],
  today: Day,
): DepositPosition {
  const funding = findFunding(facts, payments);
  const quote = quoteDeposit(facts, funding?.day ?? today);
  const withdrawal = funding ? quoteWithdrawal(facts, quote, funding.day, today) : null;
  const status = getStatus(facts, withdrawal);
  // Interest is booked once it is certain, because an early withdrawal would lower it.
  const earned = status === "matured" || status === "withdrawn" ? withdrawal : null;
  const balance = getBalance(status, quote);
  return {
    status,
    fundingPaymentId: funding?.id ?? null,
    openedAt: funding?.day ?? null,
    maturesAt: funding ? quote.maturesAt : null,
    quote,
    withdrawal,
    isOpen: status !== "withdrawn" && status !== "discarded",
    balance,
    payoff: status === "awaiting_funding" ? facts.principal : ZERO,
    dues: [],
    allocations: payments.map((payment) => allocatePayment(payment, payment === funding)),
    charges: { penalty: ZERO, interest: ZERO },
    movements: computeMovements(payments, earned, balance, facts.paidOut),
    excessCause: "extra_deposit_money",
    nextChangeDay: status === "active" ? quote.maturesAt : null,
  };
}

/** The first payment of the whole principal. Nothing opens a deposit that the customer has discarded. */
function findFunding(facts: DepositFacts, payments: Payment[]): Payment | undefined {
  return facts.isDiscarded ? undefined : payments.find((payment) => payment.amount === facts.principal);
}

/** A request still unpaid at maturity pays the matured amount. */
function quoteWithdrawal(
  facts: DepositFacts,
  quote: DepositQuote,
  openedAt: Day,
  today: Day,
): WithdrawalQuote {
  if ((facts.paidOutOn ?? today) >= quote.maturesAt)
    return { ...quote, isEarly: false, forgoneInterest: ZERO };
  // After a reversal, the funding can be a duplicate payment that was made later than the request.
  const heldDayCount = Math.max(0, countDaysBetween(openedAt, facts.withdrawalRequestedOn ?? today));
  return quoteEarlyWithdrawal(quote, facts.earlyWithdrawalRate, heldDayCount);
}

function getStatus(facts: DepositFacts, withdrawal: WithdrawalQuote | null): DepositStatus {
  if (facts.paidOutOn) return "withdrawn";
  if (facts.isDiscarded) return "discarded";
  if (!withdrawal) return "awaiting_funding";
  return withdrawal.isEarly ? "active" : "matured";
}

function getBalance(status: DepositStatus, quote: DepositQuote): Centavos {
  if (status === "active") return quote.principal;
  if (status === "matured") return quote.total;
  return ZERO;
}

function allocatePayment(payment: Payment, isFunding: boolean): PaymentAllocation {
  return {
    paymentId: payment.id,
    penalty: ZERO,
    interest: ZERO,
    principal: isFunding ? payment.amount : ZERO,
    excess: isFunding ? ZERO : payment.amount,
  };
}

/** Whatever was credited to the deposit, and is neither in it nor paid out, is owed back. */
function computeMovements(
  payments: Payment[],
  earned: DepositInterest | null,
  balance: Centavos,
  paidOut: Centavos,
): MovementTotals {
  const paidIn = sumAmounts(payments.map((payment) => payment.amount));
  const credited = addAmounts(paidIn, earned?.netInterest ?? ZERO);
  return {
    deposit_payment: paidIn,
    deposit_interest: earned?.grossInterest ?? ZERO,
    withholding_tax: earned?.tax ?? ZERO,
    deposit_payout: paidOut,
    deposit_excess: subtractAmounts(credited, addAmounts(balance, paidOut)),
  };
}

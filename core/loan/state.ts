// The mutable running totals that `replayLoan` steps through a loan's history.
import type { PaymentAllocation } from "../account.ts";
import type { Day } from "../day.ts";
import {
  addAmounts,
  type Centavos,
  getMaxAmount,
  getMinAmount,
  subtractAmounts,
  toCentavos,
  ZERO,
} from "../money.ts";
import { type AmountParts, sumParts } from "./allocation.ts";
import type { InstallmentFacts, LoanFacts } from "./facts.ts";
import { computeAccruedInterest, type InterestMonth } from "./interest.ts";

export interface InstallmentState {
  facts: InstallmentFacts;
  /** The principal that the schedule leaves when this installment's month opens. */
  scheduledBalance: Centavos;
  /** The amount that the penalty rate was applied to. */
  penaltyBase: Centavos;
  penalty: Centavos;
  unpaid: AmountParts;
  paidOn: Day | null;
}

export interface LoanState {
  facts: LoanFacts;
  installments: InstallmentState[];
  /** Null on an opening day, after the last due date, and once the loan has closed. */
  runningMonth: InterestMonth | null;
  /** All interest earned, other than the running month's. */
  pastInterest: Centavos;
  penalties: Centavos;
  /** Excludes any excess. */
  totalPaid: Centavos;
  allocations: PaymentAllocation[];
  closedOn: Day | null;
}

export function createLoanState(facts: LoanFacts): LoanState {
  const installments: InstallmentState[] = [];
  let scheduledBalance = facts.principal;
  for (const installment of facts.installments) {
    const unpaid = { penalty: ZERO, interest: installment.interest, principal: installment.principal };
    installments.push({
      facts: installment,
      scheduledBalance,
      penaltyBase: ZERO,
      penalty: ZERO,
      unpaid,
      paidOn: null,
    });
    scheduledBalance = subtractAmounts(scheduledBalance, installment.principal);
  }
  return {
    facts,
    installments,
    runningMonth: null,
    pastInterest: ZERO,
    penalties: ZERO,
    totalPaid: ZERO,
    allocations: [],
    closedOn: null,
  };
}

export function computeEarnedInterest({ pastInterest, runningMonth }: LoanState, day: Day): Centavos {
  return runningMonth ? addAmounts(pastInterest, computeAccruedInterest(runningMonth, day)) : pastInterest;
}

export function computePayoff(state: LoanState, day: Day): Centavos {
  if (state.closedOn) return ZERO;
  return toCentavos(
    state.facts.principal + computeEarnedInterest(state, day) + state.penalties - state.totalPaid,
  );
}

/** What is unpaid on `installment`, up to the part of `payoff` that earlier installments leave. */
export function computePayableAmount(
  state: LoanState,
  installment: InstallmentState,
  payoff: Centavos,
): Centavos {
  let remainingPayoff = payoff;
  for (const earlier of state.installments) {
    if (earlier === installment) break;
    remainingPayoff = subtractAmounts(remainingPayoff, sumParts(earlier.unpaid));
  }
  return getMinAmount(sumParts(installment.unpaid), getMaxAmount(remainingPayoff, ZERO));
}

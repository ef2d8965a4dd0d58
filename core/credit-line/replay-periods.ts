// How a replay closes a statement period, and how it settles the statements issued so far.
import { addDays, type Day } from "../day.ts";
import { addAmounts, type Centavos, getMaxAmount, subtractAmounts, sumAmounts, ZERO } from "../money.ts";
import { accrueInterest, chargeInterest, getUnpaidPurchases, getUsed, startNextPeriod } from "./balance.ts";
import { getNextPeriodEnd } from "./cycle.ts";
import type { IssuedStatement, LineFacts } from "./facts.ts";
import { computeInterest, type InterestBasis } from "./interest.ts";
import { createPeriodState, getRateOnDay, type ReplayState } from "./replay-state.ts";
import { computeMinimumDue, type Settlement, settleStatement } from "./statement.ts";

export interface StatementPosition extends Settlement {
  issued: IssuedStatement;
  /** The basis of the period's interest by today's facts, which a late confirmation or a reversal may have changed. */
  interestBasis: InterestBasis;
  /** The refunds posted in the period, net of the cashback that they took back. */
  netRefunds: Centavos;
}

/**
 * Notes the accrued interest as the period's, just before it is charged, and returns it. A period has at most one
 * charge: a payment charges interest only after clearing every purchase, so nothing more accrues.
 */
export function recordInterestCharge({ balance, period }: ReplayState): Centavos {
  if (balance.accruals.length === 0) return ZERO;
  period.interestBasis = { monthlyRate: balance.monthlyRate, accruals: balance.accruals };
  period.interest = computeInterest(balance);
  return period.interest;
}

export function closePeriod(state: ReplayState, facts: LineFacts): void {
  const { periodEnd } = state.balance;
  state.balance = accrueInterest(state.balance, periodEnd);
  const closingInterest = recordInterestCharge(state);
  state.balance = chargeInterest(state.balance);

  // Statements are only appended: a period before the last issued statement keeps its statement, or its lack of one.
  const statement = facts.statements[state.statementCount] ?? issueStatement(state, closingInterest);
  if (statement?.periodEnd === periodEnd) {
    state.period.statement = statement;
    state.statementCount += 1;
    for (const paymentId of statement.paymentIds) state.unbilledPaymentIds.delete(paymentId);
  }

  const monthlyRate = getRateOnDay(facts, addDays(periodEnd, 1));
  state.closedPeriods.push(state.period);
  state.period = createPeriodState(monthlyRate);
  state.balance = startNextPeriod(state.balance, monthlyRate);
}

function issueStatement(state: ReplayState, closingInterest: Centavos): IssuedStatement | undefined {
  const { periodEnd } = state.balance;
  const totalDue = getUsed(state.balance);
  if (totalDue === 0) return undefined;
  const inputs = {
    totalDue,
    closingInterest,
    carriedMinimum: settleStatements(state, periodEnd).at(-1)?.unpaidMinimum ?? ZERO,
    unpaidPurchases: getUnpaidPurchases(state.balance),
  };
  return {
    ...inputs,
    periodEnd,
    dueDate: getNextPeriodEnd(periodEnd),
    minimumDue: computeMinimumDue(inputs),
    interest: state.period.interest,
    paymentIds: [...state.unbilledPaymentIds],
  };
}

/** Oldest first. A statement bills everything up to its period's end, so each figure is a running total. */
export function settleStatements(state: ReplayState, today: Day): StatementPosition[] {
  const positions: StatementPosition[] = [];
  let credited = sumAmounts([...state.paymentAmountsById.values()]);
  let unpaidPurchases = ZERO;
  let interestCharged = ZERO;
  for (const period of state.closedPeriods) {
    credited = addAmounts(credited, subtractAmounts(period.refundsOfPurchases, period.refundsPosted));
    unpaidPurchases = addAmounts(unpaidPurchases, period.unpaidPurchases);
    interestCharged = addAmounts(interestCharged, period.interest);
    const { statement: issued, interestBasis, refundsPosted: netRefunds } = period;
    if (!issued) continue;

    // A payment that was reversed after the statement included it has no amount.
    const included = issued.paymentIds.map((paymentId) => state.paymentAmountsById.get(paymentId) ?? ZERO);
    credited = subtractAmounts(credited, sumAmounts(included));
    const unpaidInterest = getMaxAmount(ZERO, subtractAmounts(interestCharged, state.interestPaid));
    const owed = addAmounts(unpaidPurchases, unpaidInterest);
    positions.push({
      issued,
      interestBasis,
      netRefunds,
      ...settleStatement(issued, { credited, owed }, today),
    });
  }
  return positions;
}

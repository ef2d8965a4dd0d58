import type { Payment } from "../account.ts";
import type { Day } from "../day.ts";
import { addAmounts, getMinAmount, subtractAmounts } from "../money.ts";
import { allocateAmount, reclassifyUnearnedInterest, sumParts } from "./allocation.ts";
import { listEvents, type PaymentEvent, type ScheduleEvent } from "./events.ts";
import type { LoanFacts } from "./facts.ts";
import { computeMonthInterest } from "./interest.ts";
import { computePenalty } from "./penalty.ts";
import {
  computeEarnedInterest,
  computePayableAmount,
  computePayoff,
  createLoanState,
  type LoanState,
} from "./state.ts";

const SCHEDULE_HANDLERS: Record<ScheduleEvent["type"], (state: LoanState, event: ScheduleEvent) => void> = {
  month_start: startMonth,
  month_end: endMonth,
  penalty: chargePenalty,
};

/** Steps through a loan's history, from its start to `today`. */
export function replayLoan(facts: LoanFacts, payments: readonly Payment[], today: Day): LoanState {
  const state = createLoanState(facts);
  // A refunded loan is closed before any event, so it charges nothing and every payment is excess.
  state.closedOn = facts.refundedOn;
  for (const event of listEvents(state, payments, today)) {
    if (event.type === "payment") applyPayment(state, event);
    else if (!state.closedOn) SCHEDULE_HANDLERS[event.type](state, event);
  }
  return state;
}

function startMonth(state: LoanState, { day, installment }: ScheduleEvent): void {
  const { facts, scheduledBalance } = installment;
  const interest = computeMonthInterest(facts.interest, scheduledBalance, computePayoff(state, day));
  state.runningMonth = { openingDay: day, dueDate: facts.dueDate, interest };
}

function endMonth(state: LoanState, { day }: { day: Day }): void {
  state.pastInterest = computeEarnedInterest(state, day);
  state.runningMonth = null;
}

function chargePenalty(state: LoanState, { day, installment }: ScheduleEvent): void {
  const { writtenOffOn, waivedSeqs } = state.facts;
  if (installment.paidOn || (writtenOffOn && writtenOffOn < day)) return;
  installment.penaltyBase = computePayableAmount(state, installment, computePayoff(state, day));
  if (waivedSeqs.includes(installment.facts.seq)) return;
  installment.penalty = computePenalty(state.facts, installment.penaltyBase);
  installment.unpaid.penalty = installment.penalty;
  state.penalties = addAmounts(state.penalties, installment.penalty);
}

function applyPayment(state: LoanState, { day, payment }: PaymentEvent): void {
  const payoff = computePayoff(state, day);
  const appliedAmount = getMinAmount(payment.amount, payoff);
  const openInstallments = state.installments.filter((installment) => !installment.paidOn);
  const covered = allocateAmount(
    openInstallments.map((installment) => installment.unpaid),
    appliedAmount,
  );
  state.allocations.push({
    paymentId: payment.id,
    ...covered,
    excess: subtractAmounts(payment.amount, appliedAmount),
  });
  state.totalPaid = addAmounts(state.totalPaid, appliedAmount);

  const closesLoan = !state.closedOn && appliedAmount === payoff;
  for (const installment of openInstallments) {
    if (closesLoan || sumParts(installment.unpaid) === 0) installment.paidOn = day;
  }
  if (closesLoan) closeLoan(state, day);
}

function closeLoan(state: LoanState, day: Day): void {
  endMonth(state, { day });
  state.allocations = reclassifyUnearnedInterest(state.allocations, state.pastInterest);
  state.closedOn = day;
}

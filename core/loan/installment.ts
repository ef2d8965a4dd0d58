import { addDays, type Day } from "../day.ts";
import { type Centavos, subtractAmounts, toCentavos } from "../money.ts";
import { sumParts } from "./allocation.ts";
import { getRowAmount } from "./schedule.ts";
import { computePayableAmount, computePayoff, type InstallmentState, type LoanState } from "./state.ts";

export const INSTALLMENT_STATUSES = ["upcoming", "due", "paid", "late", "cancelled"] as const;
type InstallmentStatus = (typeof INSTALLMENT_STATUSES)[number];

/** An installment turns `due` this many days before its due date. */
export const DUE_WINDOW_DAY_COUNT: number = 7;

export interface InstallmentPosition {
  id: string;
  seq: number;
  dueDate: Day;
  status: InstallmentStatus;
  /** Excludes the penalty. When the loan closes, it falls to what was paid of it. */
  amountDue: Centavos;
  /** Includes the penalty paid. */
  amountPaid: Centavos;
  /** What is unpaid, with the penalty, up to the part of today's payoff that earlier installments leave. */
  payableToday: Centavos;
  penalty: Centavos;
  unpaidPenalty: Centavos;
  /** The amount that the penalty rate was applied to, even if the penalty was then waived. */
  penaltyBase: Centavos;
  paidOn: Day | null;
}

export function toInstallmentPositions(state: LoanState, today: Day): InstallmentPosition[] {
  const dueWindowEnd = addDays(today, DUE_WINDOW_DAY_COUNT);

  function getStatus({ facts, paidOn }: InstallmentState, payableToday: Centavos): InstallmentStatus {
    if (state.facts.refundedOn) return "cancelled";
    if (paidOn) return "paid";
    // An installment that asks for nothing, because earlier ones cover the payoff, is never due or late.
    if (payableToday === 0 || facts.dueDate > dueWindowEnd) return "upcoming";
    return facts.dueDate < today ? "late" : "due";
  }

  const payoff = computePayoff(state, today);
  return state.installments.map((installment) => {
    const { facts, penalty, penaltyBase, unpaid, paidOn } = installment;
    const amountPaid = toCentavos(getRowAmount(facts) + penalty - sumParts(unpaid));
    const payableToday = computePayableAmount(state, installment, payoff);
    return {
      id: facts.id,
      seq: facts.seq,
      dueDate: facts.dueDate,
      status: getStatus(installment, payableToday),
      amountDue: state.closedOn ? subtractAmounts(amountPaid, penalty) : getRowAmount(facts),
      amountPaid,
      payableToday,
      penalty,
      unpaidPenalty: unpaid.penalty,
      penaltyBase,
      paidOn,
    };
  });
}

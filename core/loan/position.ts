import type { AccountPosition, Payment } from "../account.ts";
import type { Day } from "../day.ts";
import { type Centavos, subtractAmounts, sumAmounts, toCentavos } from "../money.ts";
import { projectDues } from "./dues.ts";
import type { LoanFacts } from "./facts.ts";
import { type InstallmentPosition, toInstallmentPositions } from "./installment.ts";
import type { InterestMonth } from "./interest.ts";
import { computeMovements } from "./movements.ts";
import { findNextChangeDay } from "./next-change.ts";
import { replayLoan } from "./replay.ts";
import { computeEarnedInterest, computePayoff, type LoanState } from "./state.ts";

type LoanStatus = "active" | "overdue" | "paid" | "written_off" | "cancelled";

/** `balance` is the outstanding amount: all that is unpaid on the schedule, penalties included. */
export interface LoanPosition extends AccountPosition {
  status: LoanStatus;
  installments: InstallmentPosition[];
  /** What is payable today on `late` and `due` installments. */
  totalDue: Centavos;
  /** Excludes what is owed back to the customer. */
  totalPaid: Centavos;
  unpaidPenalty: Centavos;
  paidCount: number;
  /** The interest saved by paying the payoff today, compared with paying each of `dues` on its date. */
  payoffSaving: Centavos;
  runningMonth: InterestMonth | null;
  /** The day that the loan was paid off or refunded. */
  closedOn: Day | null;
}

export function computeLoanPosition(
  facts: LoanFacts,
  payments: readonly Payment[],
  today: Day,
): LoanPosition {
  const state = replayLoan(facts, payments, today);
  const payoff = computePayoff(state, today);
  const installments = toInstallmentPositions(state, today);
  const currentInstallments = installments.filter(({ status }) => status === "late" || status === "due");
  const dues = projectDues(state, today);
  return {
    status: getLoanStatus(state, installments),
    isOpen: state.closedOn === null,
    balance: sumAmounts(
      installments.map(({ amountDue, penalty, amountPaid }) => toCentavos(amountDue + penalty - amountPaid)),
    ),
    payoff,
    payoffSaving: subtractAmounts(sumAmounts(dues.map((due) => due.amount)), payoff),
    totalDue: sumAmounts(currentInstallments.map((installment) => installment.payableToday)),
    totalPaid: state.totalPaid,
    unpaidPenalty: sumAmounts(installments.map((installment) => installment.unpaidPenalty)),
    paidCount: installments.filter(({ status }) => status === "paid").length,
    installments,
    dues,
    allocations: state.allocations,
    charges: { penalty: state.penalties, interest: computeEarnedInterest(state, today) },
    movements: computeMovements(state),
    excessCause: facts.refundedOn ? "refund" : "overpayment",
    runningMonth: state.runningMonth,
    closedOn: state.closedOn,
    nextChangeDay: findNextChangeDay(state, dues, today),
  };
}

function getLoanStatus({ facts, closedOn }: LoanState, installments: InstallmentPosition[]): LoanStatus {
  if (facts.refundedOn) return "cancelled";
  if (closedOn) return "paid";
  if (facts.writtenOffOn) return "written_off";
  return installments.some(({ status }) => status === "late") ? "overdue" : "active";
}

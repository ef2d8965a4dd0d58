import type { Day } from "../day.ts";
import type { Centavos } from "../money.ts";
import type { Rate } from "../rate.ts";

export type LoanType = "product" | "moto";

/** Everything that determines a schedule's amounts. */
export interface LoanTerms {
  type: LoanType;
  /** The amount financed: the price less the down payment. */
  principal: Centavos;
  monthlyRate: Rate;
  termMonths: number;
}

export interface PenaltyTerms {
  penaltyRate: Rate;
  penaltyGraceDays: number;
}

export interface ScheduleRow {
  principal: Centavos;
  interest: Centavos;
}

export interface DatedScheduleRow extends ScheduleRow {
  /** Starts at 1. */
  seq: number;
  dueDate: Day;
}

export interface InstallmentFacts extends DatedScheduleRow {
  id: string;
}

/** With the payments, all that a loan's position depends on. The response of GET /loans/:id satisfies it. */
export interface LoanFacts extends PenaltyTerms {
  principal: Centavos;
  startDate: Day;
  /** In `seq` order. */
  installments: InstallmentFacts[];
  /** Installments whose penalty is treated as never charged, so anything paid on it counts toward the loan. */
  waivedSeqs: number[];
  writtenOffOn: Day | null;
  refundedOn: Day | null;
}

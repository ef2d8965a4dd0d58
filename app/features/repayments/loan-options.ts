import type { LoanPosition } from "@lending/core/loan/position.ts";
import { getLoanRepayOptions } from "@lending/core/loan/repay-options.ts";
import type { Centavos } from "@lending/core/money.ts";

export type LoanOption = { amount: Centavos } & (
  | { kind: "payoff" | "totalDue" }
  | { kind: "installment" | "installments"; firstSeq: number; lastSeq: number }
);

interface LoanOptions {
  targetId: string;
  /** Smallest first, each with a different amount. */
  options: LoanOption[];
  proposedAmount: Centavos;
}

/** Proposes the sum through `installmentId` or, as Home does, all that is late or else the next installment. */
export function listLoanOptions(position: LoanPosition, installmentId?: string): LoanOptions | null {
  const lastLateId = position.installments.findLast(({ status }) => status === "late")?.id;
  const oldest = getLoanRepayOptions(position);
  const proposed = getLoanRepayOptions(position, installmentId ?? lastLateId);
  if (!oldest || !proposed) return null;
  // Of candidates with the same amount, the first is kept.
  const candidates: LoanOption[] = [
    { kind: "payoff", amount: position.payoff },
    { kind: "installment", ...oldest.installment },
    { kind: "totalDue", amount: position.totalDue },
    { kind: "installments", ...proposed.installment },
  ];
  const amounts = candidates.map(({ amount }) => amount);
  const options = candidates
    .filter(({ amount }, index) => amount > 0 && amounts.indexOf(amount) === index)
    .sort((left, right) => left.amount - right.amount);
  return { targetId: proposed.targetId, options, proposedAmount: proposed.installment.amount };
}

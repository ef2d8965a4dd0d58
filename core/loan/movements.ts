import { getMaxAmount, sumAmounts, toCentavos, ZERO } from "../money.ts";
import type { MovementTotals } from "../movement.ts";
import type { LoanState } from "./state.ts";

export function computeMovements({
  facts,
  allocations,
  pastInterest,
  penalties,
  totalPaid,
}: LoanState): MovementTotals {
  const excess = sumAmounts(allocations.map((allocation) => allocation.excess));
  const cashMovements = { disbursement: facts.principal, payment: toCentavos(totalPaid + excess), excess };
  if (facts.refundedOn) return { ...cashMovements, refund: facts.principal };

  // Interest is booked on its due date, or when it is collected if that is earlier, so receivables never go negative.
  const interest = getMaxAmount(pastInterest, toCentavos(totalPaid - facts.principal - penalties));
  const receivable = toCentavos(facts.principal + interest + penalties - totalPaid);
  return {
    ...cashMovements,
    interest,
    penalty: penalties,
    write_off: facts.writtenOffOn ? receivable : ZERO,
  };
}

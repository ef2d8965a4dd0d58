import type { Due } from "../account.ts";
import type { Day } from "../day.ts";
import { addAmounts, type Centavos, getMinAmount, subtractAmounts, ZERO } from "../money.ts";
import { sumParts } from "./allocation.ts";
import { computeAccruedInterest, computeMonthInterest } from "./interest.ts";
import { computePayoff, type InstallmentState, type LoanState } from "./state.ts";

/**
 * What each installment will ask for, if the late ones are paid today and the rest on their due dates.
 * After paying ahead, the last of them shrink or drop out, because the payoff runs out first.
 */
export function projectDues(state: LoanState, today: Day): Due[] {
  const dues: Due[] = [];
  let payoff = computePayoff(state, today);
  for (const installment of state.installments) {
    if (payoff === 0) break;
    payoff = addAmounts(payoff, projectUnearnedInterest(state, installment, payoff, today));
    const amount = getMinAmount(sumParts(installment.unpaid), payoff);
    const { id, dueDate } = installment.facts;
    if (amount > 0) dues.push({ targetType: "installment", targetId: id, dueDate, amount });
    payoff = subtractAmounts(payoff, amount);
  }
  return dues;
}

/** The interest that an installment's month has yet to earn, given the projected payoff before it. */
function projectUnearnedInterest(
  { runningMonth }: LoanState,
  { facts, scheduledBalance }: InstallmentState,
  payoff: Centavos,
  today: Day,
): Centavos {
  if (facts.dueDate <= today) return ZERO;
  if (runningMonth?.dueDate === facts.dueDate) {
    return subtractAmounts(runningMonth.interest, computeAccruedInterest(runningMonth, today));
  }
  return computeMonthInterest(facts.interest, scheduledBalance, payoff);
}

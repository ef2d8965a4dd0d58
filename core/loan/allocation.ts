import type { PaymentAllocation } from "../account.ts";
import { addAmounts, type Centavos, getMinAmount, subtractAmounts, toCentavos, ZERO } from "../money.ts";

const ALLOCATION_ORDER = ["penalty", "interest", "principal"] as const;

export type AmountParts = Record<(typeof ALLOCATION_ORDER)[number], Centavos>;

export function sumParts({ penalty, interest, principal }: AmountParts): Centavos {
  return toCentavos(penalty + interest + principal);
}

/** Subtracts `amount` from `unpaidByInstallment` in place, oldest first, and returns what it covered. */
export function allocateAmount(unpaidByInstallment: readonly AmountParts[], amount: Centavos): AmountParts {
  const covered: AmountParts = { penalty: ZERO, interest: ZERO, principal: ZERO };
  let remaining = amount;
  for (const unpaid of unpaidByInstallment) {
    if (remaining === 0) break;
    for (const part of ALLOCATION_ORDER) {
      const share = getMinAmount(unpaid[part], remaining);
      unpaid[part] = subtractAmounts(unpaid[part], share);
      covered[part] = addAmounts(covered[part], share);
      remaining = subtractAmounts(remaining, share);
    }
  }
  return covered;
}

/** When a loan closes, scheduled interest that was paid ahead but never earned counts as principal. */
export function reclassifyUnearnedInterest(
  allocations: readonly PaymentAllocation[],
  earnedInterest: Centavos,
): PaymentAllocation[] {
  let remainingInterest = earnedInterest;
  return allocations.map((allocation) => {
    const interest = getMinAmount(allocation.interest, remainingInterest);
    remainingInterest = subtractAmounts(remainingInterest, interest);
    return {
      ...allocation,
      interest,
      principal: toCentavos(allocation.principal + allocation.interest - interest),
    };
  });
}

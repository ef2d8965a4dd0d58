import type { Due, Payment, PaymentAllocation } from "../account.ts";
import type { Day } from "../day.ts";
import { type Centavos, subtractAmounts } from "../money.ts";
import type { LoanFacts } from "./facts.ts";
import { computeLoanPosition } from "./position.ts";

const PREVIEW_PAYMENT_ID = "preview";

export interface LoanPaymentPreview {
  covered: Omit<PaymentAllocation, "paymentId">;
  closesLoan: boolean;
  /** What would be left, on the schedule and as a payoff. */
  outstanding: Centavos;
  payoff: Centavos;
  /** Compared with paying every installment on its due date. */
  interestSaved: Centavos;
  nextDue: Due | null;
}

/** What a payment of `amount` would do if it counted from `today`. */
export function previewLoanPayment(
  facts: LoanFacts,
  payments: readonly Payment[],
  today: Day,
  amount: Centavos,
): LoanPaymentPreview {
  const before = computeLoanPosition(facts, payments, today);
  const after = computeLoanPosition(
    facts,
    [...payments, { id: PREVIEW_PAYMENT_ID, amount, day: today }],
    today,
  );
  const allocation = after.allocations.find(({ paymentId }) => paymentId === PREVIEW_PAYMENT_ID);
  if (!allocation) throw new Error("The position has no allocation for the previewed payment");
  const { penalty, interest, principal, excess } = allocation;
  return {
    covered: { penalty, interest, principal, excess },
    closesLoan: before.isOpen && !after.isOpen,
    outstanding: after.balance,
    payoff: after.payoff,
    interestSaved: subtractAmounts(before.payoffSaving, after.payoffSaving),
    nextDue: after.dues[0] ?? null,
  };
}

import { HOUR_MS } from "./day.ts";
import { type Centavos, fromPesos, getMinAmount } from "./money.ts";

export const MIN_PAYMENT: Centavos = fromPesos(100);

export type PaymentAmountRefusal =
  | { code: "nothing_to_pay" }
  | { code: "payment_below_minimum"; minimum: Centavos }
  | { code: "payment_over_payoff"; payoff: Centavos };

/** `remainders` are what is left of each installment, minimum or statement: payable even below `MIN_PAYMENT`. */
export function checkPaymentAmount(
  amount: Centavos,
  payoff: Centavos,
  remainders: readonly Centavos[],
): PaymentAmountRefusal | undefined {
  if (payoff === 0) return { code: "nothing_to_pay" };
  if (amount > payoff) return { code: "payment_over_payoff", payoff };
  const isExactRemainder = amount > 0 && (amount === payoff || remainders.includes(amount));
  if (amount < MIN_PAYMENT && !isExactRemainder) {
    return { code: "payment_below_minimum", minimum: getMinAmount(MIN_PAYMENT, payoff) };
  }
  return undefined;
}

/** A payment completed within an hour counts from its start, so a slow payment page never makes it late. */
export function getEffectiveTime(startedAt: Date, paidAt: Date): Date {
  return paidAt.getTime() - startedAt.getTime() <= HOUR_MS ? startedAt : paidAt;
}

import { type Centavos, fromPesos, getMinAmount, multiplyAmount, subtractAmounts } from "../money.ts";
import { type Rate, toRatio } from "../rate.ts";
import type { Purchase } from "./facts.ts";

/** For each customer and calendar month, across all of their lines. */
export const MONTHLY_CASHBACK_CAP: Centavos = fromPesos(1_250);

export function computeUncappedCashback(amount: Centavos, cashbackRate: Rate): Centavos {
  return multiplyAmount(amount, toRatio(cashbackRate));
}

/** The purchase that crosses the cap earns what is left of it. */
export function computeCashback(amount: Centavos, cashbackRate: Rate, earnedThisMonth: Centavos): Centavos {
  return getMinAmount(
    computeUncappedCashback(amount, cashbackRate),
    subtractAmounts(MONTHLY_CASHBACK_CAP, earnedThisMonth),
  );
}

/** `refunded` is the total of the purchase's refunds, so that many small ones cannot gain from rounding. */
export function computeRemainingCashback(
  { amount, originalCashback }: Pick<Purchase, "amount" | "originalCashback">,
  refunded: Centavos,
): Centavos {
  const refundedShare = { numerator: BigInt(refunded), denominator: BigInt(amount) };
  return subtractAmounts(originalCashback, multiplyAmount(originalCashback, refundedShare));
}

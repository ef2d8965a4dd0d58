// The limits on a loan application. The app's forms and the server run the same checks.
import { addAmounts, type Centavos, fromPesos, multiplyAmount, roundUp, subtractAmounts } from "../money.ts";
import { type Rate, toRate, toRatio } from "../rate.ts";
import type { LoanTerms, LoanType } from "./facts.ts";

export const MIN_FINANCED: Centavos = fromPesos(1_000);
export const MAX_PRODUCT_FINANCED: Centavos = fromPesos(60_000);
export const MIN_MOTO_DOWN_PAYMENT_RATE: Rate = toRate("0.1");
export const MIN_MOTO_TERM_MONTHS: number = 12;
export const MAX_MOTO_TERM_MONTHS: number = 36;

export interface LoanRequest {
  product: LoanType;
  /** The cash price. */
  amount: Centavos;
  downPayment: Centavos;
  termMonths: number;
  monthlyRate: Rate;
}

type Purchase = Pick<LoanRequest, "amount" | "downPayment">;

export type LoanRequestRefusal =
  | { code: "down_payment_below_minimum"; minimum: Centavos; minimumRate: Rate }
  /** The price could be financed with a smaller down payment. */
  | { code: "down_payment_over_maximum"; maximum: Centavos; minimumFinanced: Centavos }
  | { code: "financed_below_minimum"; financed: Centavos; minimum: Centavos }
  | { code: "financed_over_maximum"; financed: Centavos; maximum: Centavos }
  | { code: "term_out_of_range"; minimumMonths: number; maximumMonths: number };

export function toLoanTerms({
  product,
  amount,
  downPayment,
  monthlyRate,
  termMonths,
}: LoanRequest): LoanTerms {
  return { type: product, principal: subtractAmounts(amount, downPayment), monthlyRate, termMonths };
}

export function computePlanDownPayment(price: Centavos, downPaymentRate: Rate): Centavos {
  return multiplyAmount(price, toRatio(downPaymentRate));
}

/** Rounded up, because one centavo less would be under 10% of `price`. */
export function computeMinMotoDownPayment(price: Centavos): Centavos {
  const { numerator, denominator } = toRatio(MIN_MOTO_DOWN_PAYMENT_RATE);
  return roundUp(BigInt(price) * numerator, denominator);
}

/** The down payment may exceed the plan's `downPaymentRate`. */
export function checkProductRequest(
  purchase: Purchase,
  downPaymentRate: Rate,
): LoanRequestRefusal | undefined {
  const refusal = checkDownPayment(
    purchase,
    computePlanDownPayment(purchase.amount, downPaymentRate),
    downPaymentRate,
  );
  if (refusal) return refusal;
  const financed = subtractAmounts(purchase.amount, purchase.downPayment);
  if (financed > MAX_PRODUCT_FINANCED)
    return { code: "financed_over_maximum", financed, maximum: MAX_PRODUCT_FINANCED };
  return undefined;
}

export function checkMotoRequest(request: Purchase & { termMonths: number }): LoanRequestRefusal | undefined {
  if (request.termMonths < MIN_MOTO_TERM_MONTHS || request.termMonths > MAX_MOTO_TERM_MONTHS) {
    return {
      code: "term_out_of_range",
      minimumMonths: MIN_MOTO_TERM_MONTHS,
      maximumMonths: MAX_MOTO_TERM_MONTHS,
    };
  }
  return checkDownPayment(request, computeMinMotoDownPayment(request.amount), MIN_MOTO_DOWN_PAYMENT_RATE);
}

function checkDownPayment(
  { amount, downPayment }: Purchase,
  minimum: Centavos,
  minimumRate: Rate,
): LoanRequestRefusal | undefined {
  if (amount < addAmounts(minimum, MIN_FINANCED)) {
    return {
      code: "financed_below_minimum",
      financed: subtractAmounts(amount, minimum),
      minimum: MIN_FINANCED,
    };
  }
  if (downPayment < minimum) return { code: "down_payment_below_minimum", minimum, minimumRate };
  const maximum = subtractAmounts(amount, MIN_FINANCED);
  if (downPayment > maximum)
    return { code: "down_payment_over_maximum", maximum, minimumFinanced: MIN_FINANCED };
  return undefined;
}

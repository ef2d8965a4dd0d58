import { type Centavos, fromPesos } from "../money.ts";
import { type Rate, toRatio } from "../rate.ts";

export const MIN_DEPOSIT: Centavos = fromPesos(5000);
export const MAX_DEPOSIT: Centavos = fromPesos(50_000_000);
export const MIN_DEPOSIT_TERM_MONTHS: number = 6;
export const MAX_DEPOSIT_TERM_MONTHS: number = 60;

export interface DepositTerms {
  principal: Centavos;
  termMonths: number;
  annualRate: Rate;
}

export type DepositAmountRefusal =
  | { code: "deposit_below_minimum"; minimum: Centavos }
  | { code: "deposit_over_maximum"; maximum: Centavos };

export function checkDepositAmount(principal: Centavos): DepositAmountRefusal | undefined {
  if (principal < MIN_DEPOSIT) return { code: "deposit_below_minimum", minimum: MIN_DEPOSIT };
  if (principal > MAX_DEPOSIT) return { code: "deposit_over_maximum", maximum: MAX_DEPOSIT };
  return undefined;
}

/** The offered early withdrawal rate, but never above the deposit's own. */
export function getEarlyWithdrawalRate(offeredRate: Rate, annualRate: Rate): Rate {
  return toRatio(offeredRate).numerator < toRatio(annualRate).numerator ? offeredRate : annualRate;
}

import { formatMoney } from "@lending/core/money-text.ts";
import { type Centavos, negateAmount } from "@lending/core/money.ts";
import { formatPercent, type Rate } from "@lending/core/rate.ts";

/** A rate has up to 12 decimal places, and so its percentage has up to 10. */
const MAX_PERCENT_DECIMALS = 10;

/** "−₱500.00": an amount that lowers the total beneath it. */
export function formatDeduction(amount: Centavos): string {
  return formatMoney(negateAmount(amount));
}

/** "1.125%": a rate that the customer agreed to, which a document must not round. */
export function formatContractRate(rate: Rate): string {
  return formatPercent(rate, MAX_PERCENT_DECIMALS);
}

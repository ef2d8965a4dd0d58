import { type Centavos, subtractAmounts } from "./money.ts";

export type RefundRefusal =
  | { code: "over_refundable"; refundable: Centavos }
  | { code: "loan_refund_not_whole"; expectedAmount: Centavos };

interface Sale {
  loanId: string | null;
  amount: Centavos;
  refunded: Centavos;
}

/** A credit purchase can be refunded in parts, and a loan only for its whole price. */
export function checkRefund(sale: Sale, amount: Centavos): RefundRefusal | undefined {
  const refundable = subtractAmounts(sale.amount, sale.refunded);
  if (amount > refundable) return { code: "over_refundable", refundable };
  if (sale.loanId && amount < sale.amount)
    return { code: "loan_refund_not_whole", expectedAmount: sale.amount };
  return undefined;
}

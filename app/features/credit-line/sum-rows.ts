import { type Centavos, subtractAmounts, ZERO } from "@lending/core/money.ts";
import type { RowProps } from "../../ui/row.tsx";

/** The negative amount, for a term that a sum subtracts. */
export function toDeduction(amount: Centavos): Centavos {
  return subtractAmounts(ZERO, amount);
}

export function omitZeroRows(rows: RowProps[]): RowProps[] {
  return rows.filter((row) => row.value !== 0);
}

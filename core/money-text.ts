// Amounts as people read and type them. Intl is avoided because its output varies by phone.
import { type Centavos, toCentavos } from "./money.ts";

export type AmountTextRefusal = {
  code:
    | "amount_empty"
    | "amount_negative"
    | "amount_not_a_number"
    | "amount_too_many_decimals"
    | "amount_misplaced_comma"
    | "amount_too_large";
};

const MAX_PESO_DIGITS = 9;

/** "1,500.00": the form that an input field holds. */
export function formatAmount(amount: Centavos): string {
  const digits = String(Math.abs(amount)).padStart(3, "0");
  const pesos = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${amount < 0 ? "−" : ""}${pesos}.${digits.slice(-2)}`;
}

/** "₱5,000.00": anything owed, held or paid. */
export function formatMoney(amount: Centavos): string {
  return `${amount < 0 ? "−" : ""}₱${formatAmount(toCentavos(Math.abs(amount)))}`;
}

/** "₱60,000": a limit, whose centavos are shown only if it has any. */
export function formatLimit(amount: Centavos): string {
  return formatMoney(amount).replace(/\.00$/, "");
}

export function parseAmount(text: string): Centavos | AmountTextRefusal {
  const numeral = text.replace(/^\s*([-−]?)\s*(?:₱|php|p)?\s*/i, "$1").replace(/\s*(?:pesos?|php)?\s*$/i, "");
  if (numeral === "") return { code: "amount_empty" };
  if (/^[-−]/.test(numeral)) return { code: "amount_negative" };
  if (!/^[\d,]*\.?\d*$/.test(numeral) || !/\d/.test(numeral)) return { code: "amount_not_a_number" };

  const [pesos = "", decimals = ""] = numeral.split(".");
  if (pesos.includes(",") && !/^[1-9]\d{0,2}(,\d{3})+$/.test(pesos))
    return { code: "amount_misplaced_comma" };
  if (decimals.length > 2) return { code: "amount_too_many_decimals" };
  const pesoDigits = pesos.replace(/^0+|,/g, "");
  if (pesoDigits.length > MAX_PESO_DIGITS) return { code: "amount_too_large" };
  return toCentavos(Number(pesoDigits + decimals.padEnd(2, "0")));
}

export const PURCHASE_CODE_LENGTH: number = 8;

export type PurchaseCodeRefusal = {
  code: "purchase_code_not_found" | "purchase_code_used" | "purchase_code_void" | "purchase_code_expired";
};

/** A till may send a code in any letter case, with spaces or a hyphen. */
export function normalizePurchaseCode(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, "").toUpperCase();
}

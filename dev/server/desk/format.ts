import type { ProductType } from "@lending/core/api/schemas.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { toCentavos } from "@lending/core/money.ts";

export const PRODUCT_NAMES: Record<ProductType, string> = {
  product: "Product loan",
  moto: "Motorcycle loan",
  credit: "Credit line",
  deposit: "Time deposit",
};

/** "written_off" is "Written off", and "creditLimit" is "Credit limit". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/_|(?=[A-Z])/g, " ").toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Formats an amount from an `ops` view, such as "1500.5". */
export function formatPesos(decimal: string | null): string {
  const [pesos = "0", centavos = ""] = decimal?.split(".") ?? [];
  return formatMoney(toCentavos(BigInt(pesos + centavos.padEnd(2, "0"))));
}

/** Formats an E.164 number as "0917 123 4567". */
export function formatLocalPhone(phone: string | null): string {
  return phone?.replace(/^\+63(\d{3})(\d{3})(\d{4})$/, "0$1 $2 $3") ?? "";
}

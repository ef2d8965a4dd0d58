import type { ProductType } from "@lending/core/api/schemas.ts";

/** The detail screen of each product. Each takes the account's `id`. */
export const ACCOUNT_ROUTES: Record<ProductType, "Loan" | "CreditLine" | "Deposit"> = {
  product: "Loan",
  moto: "Loan",
  credit: "CreditLine",
  deposit: "Deposit",
};

import type { Product } from "../ledger/product.ts";

export const loanProduct = {} as Product;

import type { Product } from "../ledger/product.ts";

export const depositProduct = {} as Product;

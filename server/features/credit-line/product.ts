import type { Product } from "../ledger/product.ts";

export const creditLineProduct = {} as Product;

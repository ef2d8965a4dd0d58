import type { ProductType } from "@lending/core/api/schemas.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { MOTORCYCLE_LOAN_DRAFT, PRODUCT_LOAN_DRAFT } from "../applications/drafts.ts";

export function useHasDraft(product: ProductType): boolean {
  const hasDraft: Record<ProductType, boolean> = {
    product: useDraft(PRODUCT_LOAN_DRAFT).values.priceText !== "",
    moto: useDraft(MOTORCYCLE_LOAN_DRAFT).values.priceText !== "",
    credit: false,
    deposit: false,
  };
  return hasDraft[product];
}

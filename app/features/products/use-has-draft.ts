import type { ProductType } from "@lending/core/api/schemas.ts";
import { useIsDraftFieldFilled } from "../../runtime/use-draft.ts";
import { MOTORCYCLE_LOAN_DRAFT, PRODUCT_LOAN_DRAFT } from "../applications/drafts.ts";
import { DEPOSIT_DRAFT } from "../deposits/draft.ts";

export function useHasDraft(product: ProductType): boolean {
  const hasDraft: Record<ProductType, boolean> = {
    product: useIsDraftFieldFilled(PRODUCT_LOAN_DRAFT, "priceText"),
    moto: useIsDraftFieldFilled(MOTORCYCLE_LOAN_DRAFT, "priceText"),
    credit: false,
    deposit: useIsDraftFieldFilled(DEPOSIT_DRAFT, "principalText"),
  };
  return hasDraft[product];
}

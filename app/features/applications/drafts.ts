import type { LoanStore } from "@lending/core/api/loans.ts";
import type { ProductPlan } from "@lending/core/loan/product-plan.ts";
import type { DraftDefinition } from "../../runtime/draft.ts";

export interface ProductLoanValues {
  priceText: string;
  /** Optional, and asked only for a price above the most that can be financed. */
  downPaymentText: string;
  planKey: string | null;
  store: LoanStore | null;
}

export interface MotorcycleLoanValues {
  priceText: string;
  downPaymentText: string;
  termMonths: number;
}

export const PRODUCT_LOAN_DRAFT: DraftDefinition<ProductLoanValues> = {
  name: "productLoan",
  emptyValues: { priceText: "", downPaymentText: "", planKey: null, store: null },
};

export const MOTORCYCLE_LOAN_DRAFT: DraftDefinition<MotorcycleLoanValues> = {
  name: "motorcycleLoan",
  emptyValues: { priceText: "", downPaymentText: "", termMonths: 24 },
};

/** Includes the rates, so that a draft's choice lapses when its plan is repriced. */
export function getPlanKey({ termMonths, downPaymentRate, monthlyRate }: ProductPlan): string {
  return `${termMonths}/${downPaymentRate}/${monthlyRate}`;
}

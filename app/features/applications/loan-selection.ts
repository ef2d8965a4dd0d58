import type { ApplicationRequest } from "@lending/core/api/applications.ts";
import type { LoanStore } from "@lending/core/api/loans.ts";
import type { Offer } from "@lending/core/api/offers.ts";
import type { LoanType } from "@lending/core/loan/facts.ts";
import { checkAgainstPlans } from "@lending/core/loan/product-plan.ts";
import type { LoanRequest } from "@lending/core/loan/request.ts";

/** A completed loan form, at the rate that it showed. */
export type LoanSelection =
  | { product: "product"; request: LoanRequest; store: LoanStore }
  | { product: "moto"; request: LoanRequest };

/** The request at the rate that `offer` has for it now. If its term is withdrawn, the server's refusal says so. */
export function applyOfferedRate(request: LoanRequest, offer: Offer<LoanType>): LoanRequest {
  if ("monthlyRate" in offer) return { ...request, monthlyRate: offer.monthlyRate };
  const refusal = checkAgainstPlans(request, offer.plans);
  return refusal?.code === "rate_changed" ? { ...request, monthlyRate: refusal.offeredRate } : request;
}

export function toApplicationRequest(selection: LoanSelection): ApplicationRequest {
  return selection.product === "product"
    ? { ...selection.request, product: "product", storeId: selection.store.id }
    : { ...selection.request, product: "moto" };
}

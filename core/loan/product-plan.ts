import { type Centavos, getMaxAmount, ZERO } from "../money.ts";
import { checkOfferedRate, type OfferRefusal } from "../offer.ts";
import type { Rate } from "../rate.ts";
import { type LoanQuote, quoteLoan } from "./quote.ts";
import {
  checkProductRequest,
  computePlanDownPayment,
  type LoanRequest,
  type LoanRequestRefusal,
  toLoanTerms,
} from "./request.ts";

export interface ProductPlan {
  termMonths: number;
  downPaymentRate: Rate;
  monthlyRate: Rate;
}

/** A plan's figures for a price, or the reason that the price rules the plan out. */
export type PlanQuote = { request: LoanRequest; quote: LoanQuote } | { refusal: LoanRequestRefusal };

/** `chosenDownPayment` applies where it is more than the plan requires. */
export function quotePlan(
  { termMonths, downPaymentRate, monthlyRate }: ProductPlan,
  price: Centavos,
  chosenDownPayment: Centavos = ZERO,
): PlanQuote {
  const downPayment = getMaxAmount(computePlanDownPayment(price, downPaymentRate), chosenDownPayment);
  const request: LoanRequest = { product: "product", amount: price, downPayment, termMonths, monthlyRate };
  const refusal = checkProductRequest(request, downPaymentRate);
  return refusal ? { refusal } : { request, quote: quoteLoan(toLoanTerms(request)) };
}

/** Passes if any of `plans` allows the request. Several plans may share a term, or a term and a rate. */
export function checkAgainstPlans(
  request: LoanRequest,
  plans: readonly ProductPlan[],
): OfferRefusal | LoanRequestRefusal | undefined {
  const termPlans = plans.filter((plan) => plan.termMonths === request.termMonths);
  const ratePlans = termPlans.filter((plan) => plan.monthlyRate === request.monthlyRate);
  const candidates = ratePlans.length > 0 ? ratePlans : termPlans;
  const closestPlan =
    candidates.find((plan) => !checkProductRequest(request, plan.downPaymentRate)) ?? candidates[0];
  if (!closestPlan) return { code: "term_not_offered" };
  return (
    checkOfferedRate(request.monthlyRate, closestPlan.monthlyRate) ??
    checkProductRequest(request, closestPlan.downPaymentRate)
  );
}

import type { Offer } from "@lending/core/api/offers.ts";
import type { DepositTerms } from "@lending/core/deposit/terms.ts";
import { checkOfferedRate, type OfferRefusal } from "@lending/core/offer.ts";

export function checkDepositRate(offer: Offer<"deposit">, terms: DepositTerms): OfferRefusal | undefined {
  const offered = offer.rates.find((rate) => rate.termMonths === terms.termMonths);
  return checkOfferedRate(terms.annualRate, offered?.annualRate);
}

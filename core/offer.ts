import type { Rate } from "./rate.ts";

/** In the order that the app lists them. */
export const PRODUCT_TYPES = ["product", "credit", "moto", "deposit"] as const;

export type OfferRefusal =
  | { code: "product_not_offered" }
  | { code: "term_not_offered" }
  | { code: "rate_changed"; offeredRate: Rate };

/** A request names the rate that the customer saw, and is refused unless that rate is still offered. */
export function checkOfferedRate(
  requestedRate: Rate,
  offeredRate: Rate | undefined,
): OfferRefusal | undefined {
  if (offeredRate === undefined) return { code: "term_not_offered" };
  return requestedRate === offeredRate ? undefined : { code: "rate_changed", offeredRate };
}

import type { User } from "@lending/core/api/customers.ts";
import type { Home } from "@lending/core/api/home.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";

export type Ineligibility = "kycMissing" | "kycRejected" | "kycPending" | "locationBlocked";

/** An application or an account that rules out a second one of its product. */
export interface Duplicate {
  kind: "application" | "creditLine" | "unfundedDeposit";
  id: string;
}

export function findIneligibility(
  { kycStatus, isLocationBlocked }: Pick<User, "kycStatus" | "isLocationBlocked">,
  needsVerified: boolean,
): Ineligibility | undefined {
  if (isLocationBlocked) return "locationBlocked";
  if (kycStatus === "none") return "kycMissing";
  if (kycStatus === "rejected") return "kycRejected";
  if (kycStatus === "pending" && needsVerified) return "kycPending";
  return undefined;
}

export function findDuplicate(
  { applications, accounts }: Pick<Home, "applications" | "accounts">,
  product: ProductType,
): Duplicate | undefined {
  const application = applications.find((candidate) => candidate.product === product);
  if (application) return { kind: "application", id: application.id };
  for (const { id, card } of accounts.filter((account) => account.card.product === product)) {
    if (card.product === "credit" && card.status !== "closed") return { kind: "creditLine", id };
    if (card.status === "awaiting_funding") return { kind: "unfundedDeposit", id };
  }
  return undefined;
}

import type { KycStatus } from "@lending/core/profile.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createUnauthorizedError, RefusalError } from "../../refusal-error.ts";
import { lockCustomers } from "./lock-customers.ts";

interface Eligibility {
  kycStatus: KycStatus;
  isLocationBlocked: boolean;
}

/** Locks the customer. Refuses a request that was authenticated just before their account was deleted. */
export async function lockActiveCustomer(tx: Transaction, userId: string): Promise<Eligibility> {
  await lockCustomers(tx, [userId]);
  return tx.db
    .selectFrom("users")
    .select(["kycStatus", "isLocationBlocked"])
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/** Locks the customer, who must have KYC pending or verified and must not be blocked by location. */
export async function assertCanApply(tx: Transaction, userId: string): Promise<void> {
  const { kycStatus, isLocationBlocked } = await lockActiveCustomer(tx, userId);
  if (isLocationBlocked) throw new RefusalError({ code: "location_blocked" }, 403);
  if (kycStatus === "none" || kycStatus === "rejected") {
    throw new RefusalError({ code: "kyc_required", kycStatus }, 403);
  }
}

/** Locks the customer, who must have KYC verified. */
export async function assertVerified(tx: Transaction, userId: string): Promise<void> {
  const { kycStatus } = await lockActiveCustomer(tx, userId);
  if (kycStatus !== "verified") throw new RefusalError({ code: "kyc_not_verified", kycStatus }, 403);
}

/** Locks the customer, who must not be blocked by location. */
export async function assertInPhilippines(tx: Transaction, userId: string): Promise<void> {
  const { isLocationBlocked } = await lockActiveCustomer(tx, userId);
  if (isLocationBlocked) throw new RefusalError({ code: "location_blocked" }, 403);
}

import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { lockActiveCustomer } from "../customers/eligibility.ts";

/** Locks the customer. A pending submission is immutable, so that the reviewer decides on exactly what they saw. */
export async function assertCanSubmitKyc(tx: Transaction, userId: string): Promise<void> {
  const { kycStatus } = await lockActiveCustomer(tx, userId);
  if (kycStatus === "pending" || kycStatus === "verified") {
    throw new RefusalError({ code: "kyc_already_submitted" }, 409);
  }
}

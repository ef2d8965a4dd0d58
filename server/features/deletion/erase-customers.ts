import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { eraseKyc } from "../kyc/delete-photos.ts";

const ERASED_USER = {
  phone: null,
  fullName: null,
  birthDate: null,
  barangayCode: null,
  barangay: null,
  city: null,
  province: null,
  region: null,
  street: null,
  employment: null,
  monthlyIncome: null,
  lastCountry: null,
};

/** Erases personal details and photos. Amounts and journal entries stay, under an id that identifies no one. */
export async function eraseCustomers(tx: Transaction, erasures: OwnedRow[]): Promise<void> {
  const userIds = erasures.map((erasure) => erasure.userId);
  const isErasedCustomer = isAnyOf("userId", userIds);
  await tx.db.updateTable("users").set(ERASED_USER).where(isAnyOf("id", userIds)).execute();
  await eraseKyc(tx, userIds);
  await tx.db.updateTable("applications").set({ reviewNote: null }).where(isErasedCustomer).execute();
  await tx.db
    .updateTable("payouts")
    .set({ institution: "", accountNumber: "", accountName: "" })
    .where(isErasedCustomer)
    .execute();
  await tx.db
    .updateTable("payouts")
    .set({ note: "" })
    .where(isErasedCustomer)
    .where("status", "=", "declined")
    .execute();
  // The fingerprint of a payout request is an unkeyed hash of its account number.
  await tx.db.deleteFrom("idempotencyKeys").where(isAnyOf("ownerId", userIds)).execute();
  await tx.db.deleteFrom("notifications").where(isErasedCustomer).execute();
  await tx.db.deleteFrom("personalActionDetails").where(isErasedCustomer).execute();
  await tx.db.deleteFrom("pendingErasures").where(isErasedCustomer).execute();
}

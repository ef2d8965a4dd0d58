import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { lockCustomers } from "../customers/lock-customers.ts";
import { discardDeposit } from "../deposits/discard-deposit.ts";
import { voidCodes } from "../purchase-codes/issue-code.ts";
import {
  type ApplicationRow,
  closeApplication,
  loadApplicationRow,
  loadOpenApplications,
  OPEN_STATUSES,
} from "./application-row.ts";
import { expireApplications } from "./expire-applications.ts";

/** Safe to repeat. */
export async function cancelApplication(tx: Transaction, key: OwnedRow): Promise<void> {
  await lockCustomers(tx, [key.userId]);
  await expireApplications(tx, [key.userId]);
  const application = await loadApplicationRow(tx.db, key);
  if (application.status === "cancelled") return;
  if (!OPEN_STATUSES.includes(application.status))
    throw new RefusalError({ code: "application_closed" }, 409);
  await cancelOpenApplication(tx, application);
}

/** For account deletion. The caller holds the customer's lock. */
export async function cancelOpenApplications(tx: Transaction, userId: string): Promise<void> {
  await expireApplications(tx, [userId]);
  for (const application of await loadOpenApplications(tx.db, userId))
    await cancelOpenApplication(tx, application);
}

async function cancelOpenApplication(
  tx: Transaction,
  { id, userId, product }: ApplicationRow,
): Promise<void> {
  // A deposit shares its application's id, and discarding it cancels the application.
  if (product === "deposit") return discardDeposit(tx, { id, userId });
  await voidCodes(tx, { userId, subjectId: id });
  await closeApplication(tx, { id, userId }, { status: "cancelled" });
}

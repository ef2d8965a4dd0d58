import { addDays, addMonths, getStartOfDay } from "@lending/core/day.ts";
import { RETENTION_YEARS } from "@lending/core/profile.ts";
import { v7 as uuidv7 } from "uuid";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { cancelOpenApplications } from "../applications/cancel-application.ts";
import { revokeAccess } from "../auth/sign-out.ts";
import { closeCreditLine } from "../credit-line/close-credit-line.ts";
import { lockActiveCustomer } from "../customers/eligibility.ts";
import { discardUnfundedDeposits } from "../deposits/discard-deposit.ts";
import { checkDeletion } from "./check-deletion.ts";

/** Frees the number for a new account. The records stay until retention ends. */
export async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await lockActiveCustomer(tx, userId);
  const refusal = await checkDeletion(tx, userId);
  if (refusal) throw new RefusalError(refusal, 409);

  await cancelOpenApplications(tx, userId);
  await discardUnfundedDeposits(tx, userId);
  await closeCreditLine(tx, userId);
  await revokeAccess(tx, userId);
  await tx.db.updateTable("users").set({ deletedAt: tx.now }).where("id", "=", userId).execute();

  const lastRetentionDay = addMonths(tx.today, 12 * RETENTION_YEARS);
  await tx.db
    .insertInto("pendingErasures")
    .values({ id: uuidv7(), userId, attentionAt: getStartOfDay(addDays(lastRetentionDay, 1)) })
    .execute();
}

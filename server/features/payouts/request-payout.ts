import type { PayoutRequest } from "@lending/core/api/payouts.ts";
import type { NotNull } from "kysely";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { assertVerified } from "../customers/eligibility.ts";
import { requestWithdrawal } from "../deposits/withdrawal.ts";
import { claimMoneyOwed } from "../ledger/money-owed.ts";

export async function requestPayout(
  tx: Transaction,
  { id, userId }: OwnedRow,
  request: PayoutRequest,
): Promise<void> {
  const depositId = request.depositId ?? null;
  await assertVerified(tx, userId);
  await assertNoOpenPayout(tx, userId, depositId);
  const amount = depositId
    ? await requestWithdrawal(tx, { id: depositId, userId })
    : await claimMoneyOwed(tx, userId);
  const accountName = await loadVerifiedName(tx, userId);
  await tx.db
    .insertInto("payouts")
    .values({ ...request, id, userId, amount, accountName, createdAt: tx.now })
    .execute();
  tx.liveEvents.push({ userId, type: "payout", id, status: "requested" });
}

async function assertNoOpenPayout(tx: Transaction, userId: string, depositId: string | null): Promise<void> {
  const payout = await tx.db
    .selectFrom("payouts")
    .select("id")
    .where("userId", "=", userId)
    .where("depositId", "is not distinct from", depositId)
    .where("decidedAt", "is", null)
    .executeTakeFirst();
  if (payout) throw new RefusalError({ code: "payout_already_requested", payoutId: payout.id }, 409);
}

async function loadVerifiedName(tx: Transaction, userId: string): Promise<string> {
  const { fullName } = await tx.db
    .selectFrom("users")
    .select("fullName")
    .where("id", "=", userId)
    .$narrowType<{ fullName: NotNull }>()
    .executeTakeFirstOrThrow();
  return fullName;
}

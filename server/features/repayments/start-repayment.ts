import type { RepaymentRequest } from "@lending/core/api/repayments.ts";
import type { Context } from "../../context.ts";
import { createResourceOnce, type IdempotencyKey } from "../../db/idempotency.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { generateCode } from "../../random-code.ts";
import { createNotFoundError, RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { ensureCheckout } from "./checkout.ts";
import { getNextPollTime } from "./poll-schedule.ts";
import { ACCOUNT_KIND_BY_TARGET } from "./target-account.ts";

const REFERENCE_LENGTH = 12;

/** Records a pending repayment, then asks the provider for its checkout. Returns the repayment's id. */
export async function startRepayment(
  context: Context,
  userId: string,
  request: RepaymentRequest,
  idempotencyKey: IdempotencyKey | undefined,
): Promise<string> {
  const repaymentId = await createResourceOnce(context, idempotencyKey, (tx, id) =>
    insertRepayment(tx, { id, userId }, request),
  );
  const refusal = await ensureCheckout(context, repaymentId);
  if (refusal) throw new RefusalError(refusal, 503);
  return repaymentId;
}

async function insertRepayment(
  tx: Transaction,
  { id, userId }: OwnedRow,
  request: RepaymentRequest,
): Promise<void> {
  const product = tx.products[ACCOUNT_KIND_BY_TARGET[request.targetType]];
  const accountId = await product.findTargetAccountId(tx.db, request);
  if (!accountId) throw createNotFoundError();
  const state = await lockAccount(tx, product, { id: accountId, userId });
  throwIfRefused(await product.checkPayment(tx.db, state, request.amount));
  await tx.db
    .insertInto("repayments")
    .values({
      ...request,
      id,
      userId,
      accountId,
      product: product.toCard(state).product,
      providerRef: generateCode(REFERENCE_LENGTH),
      createdAt: tx.now,
      attentionAt: getNextPollTime({ status: "pending", createdAt: tx.now }, tx.now),
    })
    .execute();
  tx.liveEvents.push({ userId, type: "repayment", id, status: "pending" });
}

import { createBatcher } from "../../batcher.ts";
import type { Context } from "../../context.ts";
import type { PaymentResult } from "../../ports.ts";
import { settlePayments } from "./settle-payments.ts";

/** A larger batch saves little more of a transaction's fixed cost, and holds its locks for longer. */
const MAX_BATCH_SIZE = 150;

/**
 * Returns a function that settles one result. Results that arrive together share a transaction, and so one durable
 * commit. One whose customer is locked moves to a second queue to wait, so that it delays no unlocked customer.
 */
export function createSettlementQueue(context: Context): (result: PaymentResult) => Promise<void> {
  const settleUnlessLocked = createBatcher({
    maxBatchSize: MAX_BATCH_SIZE,
    maxConcurrency: 2,
    processBatch: (results: PaymentResult[]) => settlePayments(context, results, "skip"),
  });
  const settleWhenUnlocked = createBatcher({
    maxBatchSize: MAX_BATCH_SIZE,
    maxConcurrency: 1,
    processBatch: (results: PaymentResult[]) => settlePayments(context, results, "wait"),
  });
  return async (result) => {
    const skippedReferences = await settleUnlessLocked(result);
    if (skippedReferences.has(result.reference)) await settleWhenUnlocked(result);
  };
}

import { randomUUIDv7 } from "node:crypto";
import type { Context } from "../context.ts";
import { RefusalError } from "../refusal-error.ts";
import { runTransaction, type Transaction } from "./transaction.ts";

export interface IdempotencyKey {
  /** The customer or store that sent the key. */
  ownerId: string;
  key: string;
  /** A hash of the route and the body. */
  fingerprint: string;
}

/**
 * Runs `createResource` in a transaction with a new id, and returns that id. A repeated key returns the first id
 * and runs nothing. A refusal rolls the key back, so the request can be tried again.
 */
export function createResourceOnce(
  context: Context,
  idempotencyKey: IdempotencyKey | undefined,
  createResource: (tx: Transaction, id: string) => Promise<unknown>,
): Promise<string> {
  return runTransaction(context, async (tx) => {
    const newId = randomUUIDv7();
    const resourceId = idempotencyKey ? await claimKey(tx, idempotencyKey, newId) : newId;
    if (resourceId === newId) await createResource(tx, newId);
    return resourceId;
  });
}

/** The upsert waits for a concurrent holder of the key, and its no-op update returns that holder's row. */
async function claimKey(tx: Transaction, idempotencyKey: IdempotencyKey, newId: string): Promise<string> {
  const claim = await tx.db
    .insertInto("idempotencyKeys")
    .values({ ...idempotencyKey, resourceId: newId })
    .onConflict((conflict) => conflict.columns(["ownerId", "key"]).doUpdateSet({ key: idempotencyKey.key }))
    .returning(["fingerprint", "resourceId"])
    .executeTakeFirstOrThrow();
  if (claim.fingerprint !== idempotencyKey.fingerprint)
    throw new RefusalError({ code: "idempotency_key_reused" });
  return claim.resourceId;
}

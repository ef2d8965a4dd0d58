import { DAY_MS } from "@lending/core/day.ts";
import { sql } from "kysely";
import { v7 as uuidv7 } from "uuid";
import type { Context } from "../context.ts";
import { RefusalError } from "../refusal-error.ts";
import { runTransaction, type Transaction } from "./transaction.ts";

const KEY_LIFETIME_MS = 30 * DAY_MS;
const DELETE_BATCH_SIZE = 10_000;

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
    const newId = uuidv7();
    const resourceId = idempotencyKey ? await claimKey(tx, idempotencyKey, newId) : newId;
    if (resourceId === newId) await createResource(tx, newId);
    return resourceId;
  });
}

/** Deletes one batch. The scheduler calls it again every few seconds. */
export async function deleteExpiredKeys({ db }: Context, now: Date): Promise<void> {
  await sql`
    delete from idempotency_keys where ctid = any(array(
      select ctid from idempotency_keys where expires_at <= ${now}
      order by expires_at limit ${DELETE_BATCH_SIZE} for update skip locked
    ))`.execute(db);
}

/** The upsert waits for a concurrent holder of the key, and its no-op update returns that holder's row. */
async function claimKey(tx: Transaction, idempotencyKey: IdempotencyKey, newId: string): Promise<string> {
  const claim = await tx.db
    .insertInto("idempotencyKeys")
    .values({ ...idempotencyKey, resourceId: newId, expiresAt: new Date(tx.now.getTime() + KEY_LIFETIME_MS) })
    .onConflict((conflict) => conflict.columns(["ownerId", "key"]).doUpdateSet({ key: idempotencyKey.key }))
    .returning(["fingerprint", "resourceId"])
    .executeTakeFirstOrThrow();
  if (claim.fingerprint !== idempotencyKey.fingerprint)
    throw new RefusalError({ code: "idempotency_key_reused" });
  return claim.resourceId;
}

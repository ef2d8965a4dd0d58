import type { PhotoKind } from "@lending/core/api/kyc.ts";
import { DAY_MS, HOUR_MS } from "@lending/core/day.ts";
import { v7 as uuidv7 } from "uuid";
import type { Context } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { runWithTimeout } from "../../timeout.ts";
import { assertCanSubmitKyc } from "./assert-can-submit.ts";
import { encryptPhoto } from "./photo-encryption.ts";
import { reencodePhoto } from "./reencode-photo.ts";

interface Photo extends OwnedRow {
  kind: PhotoKind;
  fileKey: string;
}

const INCOMPLETE_UPLOAD_RETENTION_MS = HOUR_MS;
const UNSUBMITTED_PHOTO_RETENTION_MS = 7 * DAY_MS;

/** Replaces the customer's unsubmitted photo of this `kind`, but only once the new file is stored. */
export async function uploadPhoto(
  context: Context,
  userId: string,
  kind: PhotoKind,
  input: Buffer,
): Promise<void> {
  const id = uuidv7();
  const photo = { id, userId, kind, fileKey: `kyc/${userId}/${id}.enc` };
  const file = encryptPhoto(context.config.photoKeys, photo.fileKey, await reencodePhoto(input));
  await runTransaction(context, (tx) => beginUpload(tx, photo));
  await storeFile(context, photo.fileKey, file);
  await runTransaction(context, (tx) => completeUpload(tx, photo));
}

async function beginUpload(tx: Transaction, photo: Photo): Promise<void> {
  await assertCanSubmitKyc(tx, photo.userId);
  const attentionAt = new Date(tx.now.getTime() + INCOMPLETE_UPLOAD_RETENTION_MS);
  await tx.db
    .insertInto("kycPhotos")
    .values({ ...photo, createdAt: tx.now, attentionAt })
    .execute();
}

async function storeFile(context: Context, fileKey: string, file: Buffer): Promise<void> {
  try {
    await runWithTimeout(context.config.providerTimeoutMs, () => context.fileStore.put(fileKey, file));
  } catch (error) {
    context.logger.error({ err: error }, "Failed to store a photo");
    throw new RefusalError({ code: "photo_storage_unavailable" }, 503);
  }
}

async function completeUpload(tx: Transaction, { id, userId, kind }: Photo): Promise<void> {
  await assertCanSubmitKyc(tx, userId);
  await tx.db
    .updateTable("kycPhotos")
    .set({ status: "discarded", attentionAt: tx.now })
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .where("status", "=", "uploaded")
    .execute();
  await tx.db
    .updateTable("kycPhotos")
    .set({ status: "uploaded", attentionAt: new Date(tx.now.getTime() + UNSUBMITTED_PHOTO_RETENTION_MS) })
    .where("id", "=", id)
    .execute();
}

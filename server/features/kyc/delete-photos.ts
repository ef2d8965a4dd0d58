import { HOUR_MS } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { DueJob } from "../../feature.ts";
import { runWithTimeout } from "../../timeout.ts";

const RETRY_DELAY_MS = HOUR_MS;

/** Deletes replaced, abandoned and erased photos. The retry is committed first, so a file store failure only delays it. */
export const deletePhotosJob: DueJob = {
  table: "kycPhotos",
  batchSize: 20,
  processRows: (tx, rows) => {
    const photoIds = rows.map((row) => row.id);
    return tx.db
      .updateTable("kycPhotos")
      .set({ status: "discarded", attentionAt: new Date(tx.now.getTime() + RETRY_DELAY_MS) })
      .where(isAnyOf("id", photoIds))
      .where("attentionAt", "<=", tx.now)
      .execute();
  },
  callProviders: async (context, rows) => {
    const photoIds = rows.map((row) => row.id);
    const photos = await context.db
      .selectFrom("kycPhotos")
      .select("fileKey")
      .where(isAnyOf("id", photoIds))
      .where("status", "=", "discarded")
      .execute();
    await Promise.all(photos.map(({ fileKey }) => deletePhoto(context, fileKey)));
  },
};

/** Deletes the customer's submissions, and backdates their photos so that the same run of due work deletes them. */
export async function eraseKyc(tx: Transaction, userIds: string[]): Promise<void> {
  await tx.db.deleteFrom("kycDocuments").where(isAnyOf("userId", userIds)).execute();
  await tx.db
    .updateTable("kycPhotos")
    .set({ status: "discarded", attentionAt: new Date(0) })
    .where(isAnyOf("userId", userIds))
    .execute();
}

async function deletePhoto(context: Context, fileKey: string): Promise<void> {
  try {
    await runWithTimeout(context.config.providerTimeoutMs, () => context.fileStore.delete(fileKey));
    await context.db.deleteFrom("kycPhotos").where("fileKey", "=", fileKey).execute();
  } catch (error) {
    context.logger.warn({ err: error, fileKey }, "Failed to delete a photo");
  }
}

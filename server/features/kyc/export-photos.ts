import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import { runWithTimeout } from "../../timeout.ts";
import { decryptPhoto } from "./photo-encryption.ts";

interface ExportContext extends Pick<Context, "db" | "fileStore"> {
  config: Pick<Config, "photoKeys" | "providerTimeoutMs">;
}

/** Decrypts the photos of the customer's latest submission into `outputDirectory`. Returns the files' paths. */
export async function exportKycPhotos(
  { db, config, fileStore }: ExportContext,
  userId: string,
  outputDirectory: string,
): Promise<string[]> {
  const fileKeys = await db
    .selectFrom("kycDocuments")
    .select(["idImageKey as id", "selfieKey as selfie"])
    .where("userId", "=", userId)
    .where("isLatest", "=", true)
    .executeTakeFirst();
  if (!fileKeys)
    throw new Error(`No KYC submission has the user id ${userId}. Copy the id from ops.kyc_queue.`);

  // Recorded first, so that no photo is written without an audit log entry.
  await sql`select record_operator_action('kyc_photos', ${JSON.stringify({ user_id: userId })})`.execute(db);
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  return Promise.all(
    Object.entries(fileKeys).map(async ([kind, fileKey]) => {
      const file = await runWithTimeout(config.providerTimeoutMs, () => fileStore.getBytes(fileKey));
      const outputPath = join(outputDirectory, `${userId}-${kind}.jpg`);
      await writeFile(outputPath, decryptPhoto(config.photoKeys, fileKey, Buffer.from(file)), {
        mode: 0o600,
      });
      return outputPath;
    }),
  );
}

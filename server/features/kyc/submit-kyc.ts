import type { KycRequest, PhotoKind } from "@lending/core/api/kyc.ts";
import { checkBirthDate, checkFullName } from "@lending/core/profile.ts";
import { v7 as uuidv7 } from "uuid";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { updateUser } from "../customers/update-user.ts";
import { assertCanSubmitKyc } from "./assert-can-submit.ts";

export async function submitKyc(tx: Transaction, userId: string, request: KycRequest): Promise<void> {
  const { fullName, birthDate, idType, ...editableFields } = request;
  throwIfRefused(checkFullName(fullName));
  throwIfRefused(checkBirthDate(birthDate, tx.today));
  await assertCanSubmitKyc(tx, userId);
  await updateUser(tx, userId, editableFields);
  const idImageKey = await submitNewestPhoto(tx, userId, "id");
  const selfieKey = await submitNewestPhoto(tx, userId, "selfie");

  await tx.db.updateTable("kycDocuments").set({ isLatest: false }).where("userId", "=", userId).execute();
  await tx.db
    .insertInto("kycDocuments")
    .values({ id: uuidv7(), userId, idType, idImageKey, selfieKey, submittedAt: tx.now })
    .execute();
  await tx.db
    .updateTable("users")
    .set({ fullName, birthDate, kycStatus: "pending" })
    .where("id", "=", userId)
    .execute();
  tx.liveEvents.push({ userId, type: "kyc", id: userId, status: "pending" });
}

/** Returns the photo's file key. After a rejection, a photo that was not retaken is submitted again. */
async function submitNewestPhoto(tx: Transaction, userId: string, kind: PhotoKind): Promise<string> {
  const photo = await tx.db
    .selectFrom("kycPhotos")
    .select(["id", "fileKey"])
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .where("status", "in", ["uploaded", "submitted"])
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!photo) throw new RefusalError({ code: "photo_missing", kind });
  await tx.db
    .updateTable("kycPhotos")
    .set({ status: "submitted", attentionAt: null })
    .where("id", "=", photo.id)
    .execute();
  return photo.fileKey;
}

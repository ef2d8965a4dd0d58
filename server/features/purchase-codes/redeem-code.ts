import { normalizePurchaseCode, type PurchaseCodeRefusal } from "@lending/core/purchase-code.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PurchaseCodes } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { lockCustomers } from "../customers/lock-customers.ts";

export type PurchaseCode = Selectable<PurchaseCodes>;

/** Only a live code works at a till or is returned to the app. */
export function isCodeLive(purchaseCode: PurchaseCode, now: Date): boolean {
  return checkCode(purchaseCode, now) === undefined;
}

/** The live code that a till sent as `text`. Any other is refused with its cause. */
export async function loadLiveCode(db: Database, text: string, now: Date): Promise<PurchaseCode> {
  const purchaseCode = await db
    .selectFrom("purchaseCodes")
    .selectAll()
    .where("code", "=", normalizePurchaseCode(text))
    .executeTakeFirstOrThrow(() => new RefusalError({ code: "purchase_code_not_found" }, 404));
  throwIfRefused(checkCode(purchaseCode, now));
  return purchaseCode;
}

/** Locks the code's customer and marks the code used. A later refusal rolls that back with the rest of `tx`. */
export async function redeemCode(tx: Transaction, text: string): Promise<PurchaseCode> {
  const { userId } = await loadLiveCode(tx.db, text, tx.now);
  await lockCustomers(tx, [userId]);
  // Another till may have used the code during the lock wait.
  const purchaseCode = await loadLiveCode(tx.db, text, tx.now);
  await tx.db
    .updateTable("purchaseCodes")
    .set({ status: "used" })
    .where("id", "=", purchaseCode.id)
    .execute();
  return purchaseCode;
}

function checkCode({ status, expiresAt }: PurchaseCode, now: Date): PurchaseCodeRefusal | undefined {
  if (status === "used") return { code: "purchase_code_used" };
  if (status === "void") return { code: "purchase_code_void" };
  return expiresAt <= now ? { code: "purchase_code_expired" } : undefined;
}

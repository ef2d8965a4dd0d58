import { PURCHASE_CODE_LENGTH } from "@lending/core/purchase-code.ts";
import type { Transaction } from "../../db/transaction.ts";
import { generateCode } from "../../random-code.ts";
import type { PurchaseCode } from "./redeem-code.ts";

const MAX_ATTEMPT_COUNT = 5;

/** Issues a code and voids the subject's previous one. The caller holds the customer's lock. */
export async function issueCode(
  tx: Transaction,
  newCode: Omit<PurchaseCode, "code" | "status">,
): Promise<void> {
  await voidCodes(tx, { userId: newCode.userId, subjectId: newCode.subjectId });
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const inserted = await tx.db
      .insertInto("purchaseCodes")
      .values({ ...newCode, code: generateCode(PURCHASE_CODE_LENGTH) })
      .onConflict((conflict) => conflict.column("code").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (inserted) return;
  }
  throw new Error(`Failed to generate an unused purchase code in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Voids a customer's unused codes: all of them, those of one kind, or that of one subject. */
export async function voidCodes(
  tx: Transaction,
  filter: Pick<PurchaseCode, "userId"> & Partial<Pick<PurchaseCode, "kind" | "subjectId">>,
): Promise<void> {
  await tx.db
    .updateTable("purchaseCodes")
    .set({ status: "void" })
    .where((where) => where.and({ ...filter, status: "issued" }))
    .execute();
}

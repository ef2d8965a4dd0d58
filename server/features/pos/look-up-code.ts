import type { Lookup } from "@lending/core/api/pos.ts";
import { ZERO } from "@lending/core/money.ts";
import type { Context } from "../../context.ts";
import { lookUpLoanSale } from "../applications/convert-application.ts";
import { assertStoreAcceptsCredit } from "../credit-line/record-purchase.ts";
import { loadLiveCode } from "../purchase-codes/redeem-code.ts";

/** A store that could not confirm the code is refused, and so never learns the customer's name. */
export async function lookUpCode({ db, clock }: Context, storeId: string, code: string): Promise<Lookup> {
  const purchaseCode = await loadLiveCode(db, code, clock.now());
  const { kind, amount, userId } = purchaseCode;
  const { fullName: customerName } = await db
    .selectFrom("users")
    .select("fullName")
    .where("id", "=", userId)
    .$narrowType<{ fullName: string }>()
    .executeTakeFirstOrThrow();

  if (kind === "credit") {
    await assertStoreAcceptsCredit(db, storeId);
    return { kind, customerName, amount, downPayment: ZERO };
  }
  const { downPayment } = await lookUpLoanSale(db, purchaseCode, storeId);
  return { kind, customerName, amount, downPayment };
}

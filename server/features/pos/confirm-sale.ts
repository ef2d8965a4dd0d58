import type { ConfirmationRequest } from "@lending/core/api/pos.ts";
import { type Centavos, ZERO } from "@lending/core/money.ts";
import type { Insertable } from "kysely";
import type { PosConfirmations } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import { convertApplication } from "../applications/convert-application.ts";
import { recordPurchase } from "../credit-line/record-purchase.ts";
import { type PurchaseCode, redeemCode } from "../purchase-codes/redeem-code.ts";
import type { StoreRowKey } from "./read-confirmations.ts";

interface Sale {
  storeId: string;
  amount: Centavos;
}

type Financing = Pick<
  Insertable<PosConfirmations>,
  "product" | "accountId" | "loanId" | "creditTxnId" | "downPayment"
>;

/** Uses the code once, books the loan or purchase that it stands for, and records the store's sale. */
export async function confirmSale(
  tx: Transaction,
  { id, storeId }: StoreRowKey,
  { code, amount }: ConfirmationRequest,
): Promise<void> {
  const purchaseCode = await redeemCode(tx, code);
  const financeSale = purchaseCode.kind === "credit" ? financeWithCredit : financeWithLoan;
  const financing = await financeSale(tx, purchaseCode, { storeId, amount });
  await tx.db
    .insertInto("posConfirmations")
    .values({ ...financing, id, storeId, userId: purchaseCode.userId, amount, createdAt: tx.now })
    .execute();
}

async function financeWithCredit(
  tx: Transaction,
  purchaseCode: PurchaseCode,
  sale: Sale,
): Promise<Financing> {
  const creditTxnId = await recordPurchase(tx, purchaseCode, sale);
  return { product: "credit", accountId: purchaseCode.subjectId, creditTxnId, downPayment: ZERO };
}

async function financeWithLoan(tx: Transaction, purchaseCode: PurchaseCode, sale: Sale): Promise<Financing> {
  const loanId = await convertApplication(tx, purchaseCode, sale);
  const { type, downPayment } = await tx.db
    .selectFrom("loans")
    .select(["type", "downPayment"])
    .where("id", "=", loanId)
    .executeTakeFirstOrThrow();
  return { product: type, accountId: loanId, loanId, downPayment };
}

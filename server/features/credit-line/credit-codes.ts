import type { CreditCode } from "@lending/core/api/credit-line.ts";
import { checkPurchase, CREDIT_CODE_LIFETIME_MS } from "@lending/core/credit-line/purchase.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError, throwIfRefused } from "../../refusal-error.ts";
import { assertInPhilippines } from "../customers/eligibility.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { issueCode } from "../purchase-codes/issue-code.ts";
import { isCodeLive } from "../purchase-codes/redeem-code.ts";
import { loadLineKey } from "./find-line.ts";
import { creditLineProduct } from "./product.ts";

export async function issueCreditCode(
  tx: Transaction,
  { id, userId }: OwnedRow,
  amount: Centavos,
): Promise<void> {
  await assertInPhilippines(tx, userId);
  const line = await loadLineKey(tx.db, { userId });
  const { position } = await lockAccount(tx, creditLineProduct, line);
  throwIfRefused(checkPurchase(position, amount));
  const expiresAt = new Date(tx.now.getTime() + CREDIT_CODE_LIFETIME_MS);
  await issueCode(tx, { id, userId, kind: "credit", subjectId: line.id, amount, expiresAt });
}

export async function readCreditCode({ db, clock }: Context, { id, userId }: OwnedRow): Promise<CreditCode> {
  const purchaseCode = await db
    .selectFrom("purchaseCodes")
    .selectAll()
    .where((where) => where.and({ id, userId, kind: "credit" }))
    .executeTakeFirstOrThrow(createNotFoundError);
  const { status, code, amount, expiresAt } = purchaseCode;
  const isLive = isCodeLive(purchaseCode, clock.now());
  return {
    id,
    status: status === "issued" && !isLive ? "expired" : status,
    code: isLive ? code : null,
    amount,
    expiresAt: expiresAt.toISOString(),
    creditTxnId: status === "used" ? id : null,
  };
}

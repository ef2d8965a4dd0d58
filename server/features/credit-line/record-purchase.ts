import { computeCashback } from "@lending/core/credit-line/cashback.ts";
import { getInterestFreeUntil } from "@lending/core/credit-line/cycle.ts";
import { checkPurchase } from "@lending/core/credit-line/purchase.ts";
import { getMonth, toManilaDay } from "@lending/core/day.ts";
import { addAmounts, type Centavos } from "@lending/core/money.ts";
import type { Database } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { loadSettings } from "../offers/load-offers.ts";
import type { PurchaseCode } from "../purchase-codes/redeem-code.ts";
import { loadEarnedCashback, saveEarnedCashback } from "./cashback-months.ts";
import { getPostingTime } from "./posting-time.ts";
import { creditLineProduct } from "./product.ts";

export async function assertStoreAcceptsCredit(db: Database, storeId: string): Promise<void> {
  const { acceptsCreditLine } = await db
    .selectFrom("ops.stores")
    .select("acceptsCreditLine")
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow();
  if (!acceptsCreditLine) throw new RefusalError({ code: "credit_not_accepted" });
}

/** Posts the purchase that a redeemed credit code pays for, with its cashback. Returns the purchase's id. */
export async function recordPurchase(
  tx: Transaction,
  { id, userId, subjectId: creditLineId, amount: maxAmount }: PurchaseCode,
  { storeId, amount }: { storeId: string; amount: Centavos },
): Promise<string> {
  await assertStoreAcceptsCredit(tx.db, storeId);
  if (amount > maxAmount) throw new RefusalError({ code: "over_code_amount", maxAmount });
  const state = await lockAccount(tx, creditLineProduct, { id: creditLineId, userId });
  throwIfRefused(checkPurchase(state.position, amount));

  const postedAt = getPostingTime(state, tx.now);
  const day = toManilaDay(postedAt);
  const month = getMonth(day);
  const { cashbackRate } = await loadSettings(tx.db);
  const earned = await loadEarnedCashback(tx.db, userId, month);
  const cashback = computeCashback(amount, cashbackRate, earned);
  await tx.db
    .insertInto("creditTxns")
    .values({
      id,
      creditLineId,
      userId,
      storeId,
      amount,
      postedAt,
      interestFreeUntil: getInterestFreeUntil(day, state.facts.statementDay),
      cashbackRate,
      originalCashback: cashback,
      cashback,
    })
    .execute();
  await saveEarnedCashback(tx.db, { userId, month, earned: addAmounts(earned, cashback) });
  await refreshAccounts(tx, [state.account]);
  return id;
}

import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { closeDepositApplications } from "./deposit-application.ts";
import { depositProduct } from "./product.ts";
import { loadUnfundedDeposits } from "./read-deposit.ts";
import { recordDepositFacts } from "./record-facts.ts";

/** Safe to repeat. */
export async function discardDeposit(tx: Transaction, key: OwnedRow): Promise<void> {
  const { position } = await lockAccount(tx, depositProduct, key);
  if (position.status === "discarded") return;
  if (position.status !== "awaiting_funding") throw new RefusalError({ code: "deposit_already_funded" }, 409);
  await recordDepositFacts(tx, key, { isDiscarded: true });
  await closeDepositApplications(tx, [key.id], "cancelled");
}

/** For account deletion. The caller holds the customer's lock. */
export async function discardUnfundedDeposits(tx: Transaction, userId: string): Promise<void> {
  for (const key of await loadUnfundedDeposits(tx.db, userId)) await discardDeposit(tx, key);
}

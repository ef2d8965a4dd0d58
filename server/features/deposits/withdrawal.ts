import type { Centavos } from "@lending/core/money.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { depositProduct } from "./product.ts";
import { recordDepositFacts } from "./record-facts.ts";

/** Returns what the withdrawal pays today. */
export async function requestWithdrawal(tx: Transaction, key: OwnedRow): Promise<Centavos> {
  const { position } = await lockAccount(tx, depositProduct, key);
  if (!position.isOpen || !position.withdrawal) throw new RefusalError({ code: "nothing_to_withdraw" });
  await recordDepositFacts(tx, key, { withdrawalRequestedOn: tx.today });
  return position.withdrawal.total;
}

export function completeWithdrawal(tx: Transaction, key: OwnedRow, paidOut: Centavos): Promise<void> {
  return recordDepositFacts(tx, key, { paidOutOn: tx.today, paidOut });
}

export function cancelWithdrawal(tx: Transaction, key: OwnedRow): Promise<void> {
  return recordDepositFacts(tx, key, { withdrawalRequestedOn: null });
}

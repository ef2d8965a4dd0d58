import type { ProductType } from "@lending/core/api/schemas.ts";
import type { Centavos } from "@lending/core/money.ts";
import { insertRows } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { awardRaffleEntries, type EarnedEntry } from "../raffle/award-entries.ts";
import { announceResults } from "./announce-results.ts";
import { recordLiftedCharges } from "./lifted-charges.ts";

export interface SucceededPayment extends OwnedRow {
  accountId: string;
  product: ProductType;
  amount: Centavos;
  effectiveAt: Date;
}

/** Makes each payment a fact of its account, and applies everything that follows from it. */
export async function creditPayments(tx: Transaction, payments: SucceededPayment[]): Promise<void> {
  const paymentRows = payments.map(({ id, accountId, amount, effectiveAt }) => ({
    id,
    accountId,
    amount,
    effectiveAt,
  }));
  const accountKeys = payments.map(({ accountId, userId }) => ({ id: accountId, userId }));
  await insertRows(tx.db, "accountPayments", paymentRows);
  const states = await refreshAccounts(tx, accountKeys);
  await announceResults(tx, payments, "succeeded");
  await recordLiftedCharges(tx, states, new Set(payments.map((payment) => payment.id)));
  await awardRaffleEntries(tx, payments.filter(({ product }) => product !== "deposit").map(toRaffleEntry));
}

function toRaffleEntry({ userId, accountId, effectiveAt }: SucceededPayment): EarnedEntry {
  return { userId, reason: "repayment", sourceId: accountId, earnedAt: effectiveAt };
}

// A customer has at most one open payout of money owed, so it claims, and then settles, all of their accounts.
import { type Centavos, getMaxAmount, subtractAmounts, sumAmounts, ZERO } from "@lending/core/money.ts";
import type { Database } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { refreshAccounts, refreshCustomerAccounts } from "./refresh-accounts.ts";

/** A negative amount, left by a reversal after a payout, is set off against the others. */
export function sumMoneyOwed(unclaimedAmounts: Centavos[]): Centavos {
  return getMaxAmount(ZERO, sumAmounts(unclaimedAmounts));
}

/** What is owed to the customer and is in no payout yet, by their stored positions. */
export async function loadMoneyOwed(db: Database, userId: string): Promise<Centavos> {
  const accounts = await db
    .selectFrom("accounts")
    .select(["excess", "excessClaimed"])
    .where("userId", "=", userId)
    .execute();
  return sumMoneyOwed(accounts.map((account) => subtractAmounts(account.excess, account.excessClaimed)));
}

/** Returns the amount claimed. The caller holds the customer's lock, here and below. */
export async function claimMoneyOwed(tx: Transaction, userId: string): Promise<Centavos> {
  // A reversal that due work has yet to reach lowers what is owed, even on an account that was paid out in full.
  await refreshCustomerAccounts(tx, userId);
  const amount = await loadMoneyOwed(tx.db, userId);
  if (amount === 0) throw new RefusalError({ code: "nothing_owed" });
  await tx.db
    .updateTable("accounts")
    .set((eb) => ({ excessClaimed: eb.ref("excess") }))
    .where("userId", "=", userId)
    .execute();
  return amount;
}

export async function payOutClaim(tx: Transaction, userId: string): Promise<void> {
  const accountKeys = await tx.db
    .updateTable("accounts")
    .set((eb) => ({ excessPaidOut: eb.ref("excessClaimed") }))
    .where("userId", "=", userId)
    .whereRef("excessPaidOut", "<>", "excessClaimed")
    .returning(["id", "userId"])
    .execute();
  await refreshAccounts(tx, accountKeys);
}

export async function releaseClaim(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable("accounts")
    .set((eb) => ({ excessClaimed: eb.ref("excessPaidOut") }))
    .where("userId", "=", userId)
    .execute();
}

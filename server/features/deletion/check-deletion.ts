import type { DeletionRefusal } from "@lending/core/api/deletion.ts";
import { type Centavos, sumAmounts } from "@lending/core/money.ts";
import type { AccountKind } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import { loadMoneyOwed } from "../ledger/money-owed.ts";
import type { AccountState } from "../ledger/product.ts";
import { refreshCustomerAccounts } from "../ledger/refresh-accounts.ts";

/** The customer must be locked. Money in transit is reported first, because its outcome changes the balances. */
export async function checkDeletion(tx: Transaction, userId: string): Promise<DeletionRefusal | undefined> {
  if (await hasPendingPayment(tx, userId)) return { code: "deletion_payment_pending" };
  if (await hasPendingPayout(tx, userId)) return { code: "deletion_payout_pending" };

  const states = await refreshCustomerAccounts(tx, userId);
  // The payoff, unlike the balance, includes interest that has accrued and is not yet charged.
  const balances = [
    { code: "deletion_loan_balance", amount: sumPositions(states, "loan", "payoff") },
    { code: "deletion_credit_balance", amount: sumPositions(states, "credit_line", "payoff") },
    { code: "deletion_deposit_balance", amount: sumPositions(states, "deposit", "balance") },
    { code: "deletion_money_owed", amount: await loadMoneyOwed(tx.db, userId) },
  ] as const;
  return balances.find(({ amount }) => amount > 0);
}

function sumPositions(states: AccountState[], kind: AccountKind, field: "payoff" | "balance"): Centavos {
  return sumAmounts(
    states.filter(({ account }) => account.kind === kind).map(({ position }) => position[field]),
  );
}

async function hasPendingPayment(tx: Transaction, userId: string): Promise<boolean> {
  const repayment = await tx.db
    .selectFrom("repayments")
    .select("id")
    .where("userId", "=", userId)
    .where("status", "=", "pending")
    .limit(1)
    .executeTakeFirst();
  return repayment !== undefined;
}

async function hasPendingPayout(tx: Transaction, userId: string): Promise<boolean> {
  const payout = await tx.db
    .selectFrom("payouts")
    .select("id")
    .where("userId", "=", userId)
    .where("decidedAt", "is", null)
    .limit(1)
    .executeTakeFirst();
  return payout !== undefined;
}

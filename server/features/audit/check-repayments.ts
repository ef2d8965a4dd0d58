import { addAmounts, type Centavos, sumAmounts, ZERO } from "@lending/core/money.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { AccountRow } from "../ledger/product.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

/** Each succeeded repayment must be credited once, in full, and nothing else may be. */
export async function checkRepayments(db: Database, accounts: AccountRow[]): Promise<Discrepancy[]> {
  const userIds = accounts.map((account) => account.userId);
  const accountIds = accounts.map((account) => account.id);
  const repayments = await db
    .selectFrom("repayments")
    .select(["id", "accountId", "amount"])
    .where(isAnyOf("userId", userIds))
    .where("status", "=", "succeeded")
    .execute();
  const credits = await db
    .selectFrom("accountPayments")
    .select(["id", "accountId", "amount"])
    .where(isAnyOf("accountId", accountIds))
    .execute();
  const repaymentsByAccount = Map.groupBy(repayments, (repayment) => repayment.accountId);
  const creditsByAccount = Map.groupBy(credits, (credit) => credit.accountId);

  return accounts.flatMap(({ id, posted }) => {
    const received = repaymentsByAccount.get(id) ?? [];
    const credited = creditsByAccount.get(id) ?? [];
    const receivedTotal = sumAmounts(received.map((repayment) => repayment.amount));
    const postedTotal = addAmounts(posted.payment ?? ZERO, posted.deposit_payment ?? ZERO);
    return compareFigures(
      { subject: `account ${id}`, check: "repayments" },
      { ...indexAmounts(received), total: receivedTotal },
      { ...indexAmounts(credited), total: postedTotal },
    );
  });
}

function indexAmounts(payments: { id: string; amount: Centavos }[]): Record<string, Centavos> {
  return Object.fromEntries(payments.map(({ id, amount }) => [`repayment ${id}`, amount]));
}

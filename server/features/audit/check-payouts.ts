import { type Centavos, sumAmounts, ZERO } from "@lending/core/money.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { AccountRow } from "../ledger/product.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

/** Compared by customer, because one payout of money owed can draw on several accounts. */
export async function checkPayouts(
  db: Database,
  userIds: string[],
  accounts: AccountRow[],
): Promise<Discrepancy[]> {
  const payouts = await db.selectFrom("payouts").selectAll().where(isAnyOf("userId", userIds)).execute();
  const payoutsByUser = Map.groupBy(payouts, (payout) => payout.userId);
  const accountsByUser = Map.groupBy(accounts, (account) => account.userId);

  return userIds.flatMap((userId) => {
    const userPayouts = payoutsByUser.get(userId) ?? [];
    const userAccounts = accountsByUser.get(userId) ?? [];
    // A payout stays open, whatever its status, until due work has applied the operator's decision.
    const open = userPayouts.filter((payout) => !payout.decidedAt);
    const paid = userPayouts.filter((payout) => payout.decidedAt && payout.status === "paid");
    return compareFigures(
      { subject: `customer ${userId}`, check: "payouts" },
      {
        deposit_payout: sumPayouts(paid.filter((payout) => payout.depositId)),
        excess_payout: sumPayouts(paid.filter((payout) => !payout.depositId)),
        excessClaimed: sumPayouts([...open, ...paid].filter((payout) => !payout.depositId)),
      },
      {
        deposit_payout: sumAmounts(userAccounts.map(({ posted }) => posted.deposit_payout ?? ZERO)),
        excess_payout: sumAmounts(userAccounts.map(({ posted }) => posted.excess_payout ?? ZERO)),
        excessClaimed: sumAmounts(userAccounts.map((account) => account.excessClaimed)),
      },
    );
  });
}

function sumPayouts(payouts: { amount: Centavos }[]): Centavos {
  return sumAmounts(payouts.map((payout) => payout.amount));
}

import { getMonth, toManilaDay } from "@lending/core/day.ts";
import { addAmounts, type Centavos, ZERO } from "@lending/core/money.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import { compareFigures, type Discrepancy } from "./discrepancy.ts";

/** Each month's total, which enforces the cap, must equal the cashback on that month's purchases. */
export async function checkCashback(db: Database, userIds: string[]): Promise<Discrepancy[]> {
  const purchases = await db
    .selectFrom("creditTxns")
    .select(["userId", "postedAt", "cashback"])
    .where(isAnyOf("userId", userIds))
    .execute();
  const months = await db
    .selectFrom("cashbackMonths")
    .selectAll()
    .where(isAnyOf("userId", userIds))
    .execute();
  const purchasesByUser = Map.groupBy(purchases, (purchase) => purchase.userId);
  const monthsByUser = Map.groupBy(months, (month) => month.userId);

  return userIds.flatMap((userId) => {
    const expected: Record<string, Centavos> = {};
    for (const { postedAt, cashback } of purchasesByUser.get(userId) ?? []) {
      const month = getMonth(toManilaDay(postedAt));
      expected[month] = addAmounts(expected[month] ?? ZERO, cashback);
    }
    const stored = Object.fromEntries(
      (monthsByUser.get(userId) ?? []).map(({ month, earned }) => [month, earned]),
    );
    return compareFigures({ subject: `customer ${userId}`, check: "cashback" }, expected, stored);
  });
}

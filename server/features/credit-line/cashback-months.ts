import { type Centavos, ZERO } from "@lending/core/money.ts";
import type { Database } from "../../db/database.ts";
import type { CashbackMonths } from "../../db/schema.generated.ts";

export async function loadEarnedCashback(db: Database, userId: string, month: string): Promise<Centavos> {
  const cashbackMonth = await db
    .selectFrom("cashbackMonths")
    .select("earned")
    .where("userId", "=", userId)
    .where("month", "=", month)
    .executeTakeFirst();
  return cashbackMonth?.earned ?? ZERO;
}

/** The caller has held the customer's lock since it loaded the month's previous total. */
export async function saveEarnedCashback(db: Database, cashbackMonth: CashbackMonths): Promise<void> {
  await db
    .insertInto("cashbackMonths")
    .values(cashbackMonth)
    .onConflict((conflict) =>
      conflict.columns(["userId", "month"]).doUpdateSet({ earned: cashbackMonth.earned }),
    )
    .execute();
}

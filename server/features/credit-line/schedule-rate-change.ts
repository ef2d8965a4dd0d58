import { getRateChangeDay } from "@lending/core/credit-line/cycle.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { lockAccount } from "../ledger/read-account.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { creditLineProduct } from "./product.ts";

/** Dates the rate that the operator set. A second change within one period replaces the first. */
export async function scheduleRateChange(tx: Transaction, line: OwnedRow): Promise<void> {
  const { day, facts } = await lockAccount(tx, creditLineProduct, line);
  const { monthlyRate } = await tx.db
    .selectFrom("creditLines")
    .select("monthlyRate")
    .where("id", "=", line.id)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto("creditRateChanges")
    .values({ creditLineId: line.id, effectiveFrom: getRateChangeDay(day, facts.statementDay), monthlyRate })
    .onConflict((conflict) =>
      conflict.columns(["creditLineId", "effectiveFrom"]).doUpdateSet({ monthlyRate }),
    )
    .execute();
  await refreshAccounts(tx, [line]);
}

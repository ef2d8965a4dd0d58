import type { Selectable } from "kysely";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Installments, Loans } from "../../db/schema.generated.ts";

/** A loan's facts, together with its stored position. */
export interface StoredLoan extends Selectable<Loans> {
  storeName: string;
  storeCity: string;
  installments: Selectable<Installments>[];
}

export async function loadFacts(db: Database, loanIds: string[]): Promise<Map<string, StoredLoan>> {
  const loans = await db
    .selectFrom("loans")
    .innerJoin("ops.stores as store", "store.id", "loans.storeId")
    .selectAll("loans")
    .select(["store.name as storeName", "store.city as storeCity"])
    .where(isAnyOf("loans.id", loanIds))
    .execute();
  const installments = await db
    .selectFrom("installments")
    .selectAll()
    .where(isAnyOf("loanId", loanIds))
    .orderBy("loanId")
    .orderBy("seq")
    .execute();
  const installmentsByLoan = Map.groupBy(installments, (installment) => installment.loanId);
  return new Map(
    loans.map((loan) => [loan.id, { ...loan, installments: installmentsByLoan.get(loan.id) ?? [] }]),
  );
}

import type { Database } from "../../db/database.ts";
import { RefusalError } from "../../refusal-error.ts";
import type { LoanApplicationRow } from "./application-row.ts";

export async function assertAcceptsProductLoans(db: Database, storeId: string): Promise<void> {
  const store = await db
    .selectFrom("ops.stores")
    .select("acceptsProductLoan")
    .where("id", "=", storeId)
    .executeTakeFirst();
  if (!store?.acceptsProductLoan) throw new RefusalError({ code: "store_not_eligible" });
}

/** A product loan's code works only at the chosen store, and a motorcycle loan's at any dealer. */
export async function assertStoreCanConfirm(
  db: Database,
  application: LoanApplicationRow,
  storeId: string,
): Promise<void> {
  if (application.product === "moto") return assertSellsMotorcycles(db, storeId);
  if (storeId !== application.storeId) throw new RefusalError({ code: "wrong_store" });
  return assertAcceptsProductLoans(db, storeId);
}

async function assertSellsMotorcycles(db: Database, storeId: string): Promise<void> {
  const store = await db
    .selectFrom("ops.stores")
    .select("categories")
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow();
  if (!store.categories.includes("motorcycle")) throw new RefusalError({ code: "wrong_store" });
}

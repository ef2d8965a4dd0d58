import type { LineFacts } from "@lending/core/credit-line/facts.ts";
import type { LineStatus } from "@lending/core/credit-line/purchase.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { Selectable } from "kysely";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Statements } from "../../db/schema.generated.ts";

export type StoredStatement = Selectable<Statements>;

/** A line's facts, with the stored position that a new one is compared against. */
export interface StoredLine extends LineFacts {
  used: Centavos;
  status: LineStatus;
  statements: StoredStatement[];
}

export async function loadLineFacts(db: Database, lineIds: string[]): Promise<Map<string, StoredLine>> {
  const isOfLines = isAnyOf("creditLineId", lineIds);
  const lines = await db
    .selectFrom("creditLines")
    .select(["id", "creditLimit as limit", "statementDay", "openingRate", "isFrozenByOperator", "closedAt"])
    .select(["used", "status"])
    .where(isAnyOf("id", lineIds))
    .execute();
  const rateChanges = await loadByLine(
    db.selectFrom("creditRateChanges").selectAll().where(isOfLines).orderBy("effectiveFrom"),
  );
  const purchases = await loadByLine(
    db
      .selectFrom("creditTxns")
      .select(["creditLineId", "id", "amount", "originalCashback", "postedAt"])
      .where(isOfLines)
      .orderBy("postedAt")
      .orderBy("id"),
  );
  const refunds = await loadByLine(
    db.selectFrom("creditRefunds").selectAll().where(isOfLines).orderBy("postedAt").orderBy("id"),
  );
  const statements = await loadByLine(
    db.selectFrom("statements").selectAll().where(isOfLines).orderBy("closedAt"),
  );

  const linesById = new Map<string, StoredLine>();
  for (const line of lines) {
    linesById.set(line.id, {
      ...line,
      rateChanges: rateChanges.get(line.id) ?? [],
      purchases: purchases.get(line.id) ?? [],
      refunds: refunds.get(line.id) ?? [],
      statements: statements.get(line.id) ?? [],
    });
  }
  return linesById;
}

async function loadByLine<Row extends { creditLineId: string }>(query: {
  execute(): Promise<Row[]>;
}): Promise<Map<string, Row[]>> {
  return Map.groupBy(await query.execute(), (row) => row.creditLineId);
}

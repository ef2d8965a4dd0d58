import type { Database } from "../../db/database.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";

export interface LineSelector {
  userId: string;
  /** Defaults to the customer's newest line, open or closed. */
  creditLineId?: string | undefined;
}

export function loadLineKey(db: Database, { userId, creditLineId }: LineSelector): Promise<OwnedRow> {
  return db
    .selectFrom("creditLines")
    .select(["id", "userId"])
    .where((where) => where.and({ userId, id: creditLineId }))
    .orderBy("openedAt", "desc")
    .limit(1)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function findOpenLineId(db: Database, userId: string): Promise<string | undefined> {
  const line = await db
    .selectFrom("creditLines")
    .select("id")
    .where("userId", "=", userId)
    .where("closedAt", "is", null)
    .executeTakeFirst();
  return line?.id;
}

/** The caller checks that the line is the customer's. */
export async function findStatementLineId(db: Database, statementId: string): Promise<string | undefined> {
  const statement = await db
    .selectFrom("statements")
    .select("creditLineId")
    .where("id", "=", statementId)
    .executeTakeFirst();
  return statement?.creditLineId;
}

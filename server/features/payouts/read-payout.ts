import type { Payout } from "@lending/core/api/payouts.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { Payouts } from "../../db/schema.generated.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";

export async function readPayout(db: Database, { id, userId }: OwnedRow): Promise<Payout> {
  const payout = await db
    .selectFrom("payouts")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toPayout(payout);
}

export async function listPayouts(
  db: Database,
  userId: string,
  { cursor, depositId }: { cursor?: string; depositId?: string },
): Promise<Page<Payout>> {
  if (depositId) await assertOwnsDeposit(db, { id: depositId, userId });
  const allPayouts = db.selectFrom("payouts").selectAll().where("userId", "=", userId);
  const query = depositId ? allPayouts.where("depositId", "=", depositId) : allPayouts;
  const payouts = await paginateQuery(query, { time: "createdAt", id: "id" }, cursor).execute();
  return toPage(payouts, ({ createdAt, id }) => ({ time: createdAt, id }), toPayout);
}

async function assertOwnsDeposit(db: Database, key: OwnedRow): Promise<void> {
  await db
    .selectFrom("timeDeposits")
    .select("id")
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** The app caches replies unencrypted, so the account number is shortened. */
function toPayout({ accountNumber, ...payout }: Selectable<Payouts>): Payout {
  return {
    ...payout,
    accountNumberEnding: accountNumber.slice(-4),
    createdAt: payout.createdAt.toISOString(),
    decidedAt: payout.decidedAt?.toISOString() ?? null,
  };
}

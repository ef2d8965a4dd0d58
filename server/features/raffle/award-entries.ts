import { toManilaDay } from "@lending/core/day.ts";
import { type Selectable, sql } from "kysely";
import { v7 as uuidv7 } from "uuid";
import { toRecordSet } from "../../db/bulk.ts";
import type { RaffleEntries } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

/** `sourceId` is the loan, credit line or deposit that was paid or started. */
export type EarnedEntry = { userId: string; earnedAt: Date } & (
  | { reason: "login"; sourceId?: undefined }
  | { reason: "repayment" | "new_product"; sourceId: string }
);

type AwardedEntry = Pick<Selectable<RaffleEntries>, "userId" | "raffleId" | "reason">;

/**
 * Records and announces each entry that was earned during an open raffle, and ignores the rest.
 * The constraint `raffle_entry_limit` enforces the daily limits, so this needs no lock and is safe to repeat.
 */
export async function awardRaffleEntries(tx: Transaction, entries: readonly EarnedEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ userId, reason, sourceId, earnedAt }) => ({
    id: uuidv7(),
    userId,
    reason,
    sourceId,
    limitDay: reason === "new_product" ? null : toManilaDay(earnedAt),
    createdAt: earnedAt,
  }));
  const { rows: awardedEntries } = await sql<AwardedEntry>`
    insert into raffle_entries (raffle_id, id, user_id, reason, source_id, limit_day, created_at)
    select raffles.id, earned.id, user_id, reason, source_id, limit_day, created_at
    from ${toRecordSet("raffleEntries", rows)} as earned
    join raffles on status = 'open' and starts_at <= created_at and created_at < draw_at
    on conflict on constraint raffle_entry_limit do nothing
    returning user_id, raffle_id, reason`.execute(tx.db);
  await addNotifications(
    tx,
    awardedEntries.map(({ userId, raffleId, reason }) => ({
      userId,
      event: { type: "raffle_entry", raffleId, reason },
    })),
  );
}

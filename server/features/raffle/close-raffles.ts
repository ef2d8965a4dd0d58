import { sql } from "kysely";
import type { Context } from "../../context.ts";

/** Freezes the entries of each raffle whose `drawAt` has come. Only then does `ops.draw_raffle` accept it. */
export async function closeEndedRaffles({ db }: Context, now: Date): Promise<void> {
  const endedRaffles = await db
    .selectFrom("raffles")
    .select("id")
    .where("status", "=", "open")
    .where("drawAt", "<=", now)
    .execute();
  for (const { id } of endedRaffles) {
    await db.transaction().execute(async (transaction) => {
      // Waits for uncommitted entries, so that none can appear once the raffle is closed.
      await sql`lock table raffle_entries in share mode`.execute(transaction);
      await transaction
        .updateTable("raffles")
        .set({ status: "closed" })
        .where("id", "=", id)
        .where("status", "=", "open")
        .execute();
    });
  }
}

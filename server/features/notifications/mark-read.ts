import type { Context } from "../../context.ts";

/** The mark never moves back, and never passes the present, which would hide notifications yet to come. */
export async function markNotificationsRead(
  { db, clock }: Context,
  userId: string,
  through: Date,
): Promise<void> {
  const now = clock.now();
  const readThrough = through < now ? through : now;
  await db
    .insertInto("notificationReads")
    .values({ userId, readThrough })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet({ readThrough })
        .where("notificationReads.readThrough", "<", readThrough),
    )
    .execute();
}

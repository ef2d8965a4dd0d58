import type { Clock } from "@lending/server/ports.ts";
import type { DevDatabase } from "../dev-database.ts";

export interface MovableClock extends Clock {
  /** The clock keeps ticking from `instant`. */
  setTime(instant: Date): Promise<void>;
}

/** `startAt` applies only to a database that has no clock yet: the offset from real time survives a restart. */
export async function loadMovableClock(db: DevDatabase, startAt: Date = new Date()): Promise<MovableClock> {
  await db
    .insertInto("dev.clock")
    .values({ offsetMs: startAt.getTime() - Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  let { offsetMs } = await db.selectFrom("dev.clock").select("offsetMs").executeTakeFirstOrThrow();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime: async (instant) => {
      const newOffsetMs = instant.getTime() - Date.now();
      await db.updateTable("dev.clock").set({ offsetMs: newOffsetMs }).execute();
      offsetMs = newOffsetMs;
    },
  };
}

import { type Day, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../context.ts";
import { type CustomerEvent, publishLiveEvents } from "./live-events.ts";

/** A unit of work. It omits the ports, because providers are called outside transactions. */
export interface Transaction extends Pick<Context, "db" | "config" | "products"> {
  now: Date;
  today: Day;
  lockedUserIds: Set<string>;
  /** Published to the customers' sockets after the commit. */
  liveEvents: CustomerEvent[];
}

export async function runTransaction<Result>(
  context: Context,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { config, products } = context;
  const liveEvents: CustomerEvent[] = [];
  const result = await context.db.transaction().execute((db) => {
    const now = context.clock.now();
    return operation({
      db,
      config,
      products,
      now,
      today: toManilaDay(now),
      lockedUserIds: new Set(),
      liveEvents,
    });
  });
  // The work is committed and an event is only a hint, so a failure here must not fail the request.
  await publishLiveEvents(context.db, liveEvents).catch((error: unknown) => {
    context.logger.warn({ err: error }, "Failed to publish live events");
  });
  return result;
}

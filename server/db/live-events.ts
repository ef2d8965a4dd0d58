import type { LiveEvent } from "@lending/core/api/live.ts";
import { sql } from "kysely";
import type { Database } from "./database.ts";

export interface CustomerEvent extends LiveEvent {
  userId: string;
}

/** Each payload on this NOTIFY channel is a JSON array of `CustomerEvent`. */
export const LIVE_CHANNEL: string = "live";

/** A NOTIFY payload must be under 8,000 bytes, and an event is under 160. */
const EVENTS_PER_PAYLOAD = 48;

/** Call after the commit: NOTIFY takes a global lock, which would serialize durable commits. */
export async function publishLiveEvents(db: Database, events: CustomerEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads: string[] = [];
  for (let start = 0; start < events.length; start += EVENTS_PER_PAYLOAD) {
    payloads.push(JSON.stringify(events.slice(start, start + EVENTS_PER_PAYLOAD)));
  }
  await sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}

import DataLoader from "dataloader";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";

type SessionLoader = DataLoader<string, boolean>;

const loadersByDatabase = new WeakMap<Database, SessionLoader>();

/**
 * Lookups made in one turn of the event loop share a query. Nothing is cached, so a sign-out on any server
 * takes effect at once.
 */
export function hasSession(db: Database, sessionId: string): Promise<boolean> {
  const loader = loadersByDatabase.get(db) ?? createSessionLoader(db);
  loadersByDatabase.set(db, loader);
  return loader.load(sessionId);
}

function createSessionLoader(db: Database): SessionLoader {
  return new DataLoader(
    async (sessionIds) => {
      const sessions = await db
        .selectFrom("sessions")
        .select("id")
        .where(isAnyOf("id", sessionIds))
        .execute();
      const existingIds = new Set(sessions.map((session) => session.id));
      return sessionIds.map((sessionId) => existingIds.has(sessionId));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

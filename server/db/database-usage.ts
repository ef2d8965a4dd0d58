import type { Database } from "./database.ts";
import type { DatabasePurpose } from "./schema.generated.ts";

/** Records `usage` unless one is already recorded, and returns the recorded one. */
export async function claimDatabase(db: Database, usage: DatabasePurpose): Promise<DatabasePurpose> {
  const claim = await db
    .insertInto("databaseUsage")
    .values({ usage })
    .onConflict((conflict) => conflict.column("isSingleton").doUpdateSet({ isSingleton: true }))
    .returning("usage")
    .executeTakeFirstOrThrow();
  return claim.usage;
}

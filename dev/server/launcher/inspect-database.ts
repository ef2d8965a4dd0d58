import type { Database } from "@lending/server/db/database.ts";

/** `unused` is empty or only migrated. `unknown` holds data that neither the demo nor `npm start` has claimed. */
export type DatabaseKind = "demo" | "production" | "unused" | "unknown";

/** Only reads, so it is safe on any database. */
export async function inspectDatabase(db: Database): Promise<DatabaseKind> {
  const tables = await db.introspection.getTables();
  if (tables.length === 0) return "unused";
  if (!tables.some(({ name }) => name === "database_usage")) return "unknown";

  const claim = await db.selectFrom("databaseUsage").select("usage").executeTakeFirst();
  if (claim) return claim.usage;

  // An operator enters these before production's first start.
  const issuer = await db.selectFrom("ops.issuers").select("id").limit(1).executeTakeFirst();
  const store = await db.selectFrom("ops.stores").select("id").limit(1).executeTakeFirst();
  return issuer || store ? "unknown" : "unused";
}

import type { Database } from "@lending/server/db/database.ts";

export async function seedOffers(_db: Database): Promise<void> {}

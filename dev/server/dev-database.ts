import { readFile } from "node:fs/promises";
import type { Centavos } from "@lending/core/money.ts";
import { connectDatabase } from "@lending/server/db/database.ts";
import type { DB } from "@lending/server/db/schema.generated.ts";
import { CompiledQuery, type Generated, type Kysely } from "kysely";

const POOL_SIZE = 4;

type DevTables = {
  "dev.clock": { offsetMs: number };
  "dev.demo": { seededAt: Date };
  "dev.sms": { id: Generated<number>; phone: string; text: string };
  "dev.payments": {
    reference: string;
    amount: Centavos;
    returnUrl: string;
    status: Generated<"pending" | "succeeded" | "failed">;
    paidAt: Date | null;
  };
};

export type DevDatabase = Kysely<DB & DevTables>;

/** The stand-ins have their own pool, as the real providers use none of the server's connections. */
export async function openDevDatabase(databaseUrl: string): Promise<DevDatabase> {
  const db = connectDatabase(databaseUrl, POOL_SIZE).$extendTables<DevTables>();
  await db.executeQuery(CompiledQuery.raw(await readFile(new URL("schema.sql", import.meta.url), "utf8")));
  return db;
}

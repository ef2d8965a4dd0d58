import { sql } from "kysely";
import type { World } from "./world.ts";

/** The rows of every table of the product as text, by table name. It runs no due work. */
export async function readDatabaseContents({ db }: World): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; contents: string }>`
    select name, query_to_xml('table ' || name, false, false, '')::text as contents
    from pg_tables, format('%I.%I', schemaname, tablename) as name
    where schemaname in ('public', 'ops')`.execute(db);
  return Object.fromEntries(rows.map(({ name, contents }) => [name, contents]));
}

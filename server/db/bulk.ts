// Statements over a set of rows. Each sends the set as one parameter, so its text is the same for any row count.
import {
  type Expression,
  type Insertable,
  type RawBuilder,
  sql,
  type SqlBool,
  type Updateable,
} from "kysely";
import type { Database } from "./database.ts";
import type { DB } from "./schema.generated.ts";

/** `column = any(values)`. Unlike `in`, it accepts an empty array. */
export function isAnyOf(column: string, values: readonly string[]): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/** Every row must have the same keys. */
export async function insertRows<Table extends keyof DB>(
  db: Database,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]);
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  await sql`insert into ${sql.table(table)} (${columns})
    select ${columns} from ${toRecordSet(table, rows)}`.execute(db);
}

/** Updates each row by its `id`. Every row must have the same keys. */
export async function updateRows<Table extends keyof DB>(
  db: Database,
  table: Table,
  rows: readonly (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]);
  const assignments = keys
    .filter((key) => key !== "id")
    .map((key) => sql`${sql.ref(key)} = source.${sql.ref(key)}`);
  // The planner cannot count the rows in JSON. Listing the ids as well keeps it on the primary key.
  await sql`update ${sql.table(table)} as target set ${sql.join(assignments)}
    from ${toRecordSet(table, rows)} as source
    where target.id = source.id and target.id = any(${rows.map((row) => row.id)})`.execute(db);
}

/** `rows` as a relation with the columns and types of `table`. A column that the first row lacks is null. */
export function toRecordSet<Table extends keyof DB>(
  table: Table,
  rows: readonly Updateable<DB[Table]>[] | readonly Insertable<DB[Table]>[],
): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? {}).map((key) => ({ key, name: toSnakeCase(key) }));
  const formatInstant = createInstantFormatter();
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const { key, name } of columns) {
      const value = row[key];
      record[name] = value instanceof Date ? formatInstant(value) : value;
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Formatting a Date costs more than the rest of its row, and the rows of a set share few instants. */
function createInstantFormatter(): (instant: Date) => string {
  const textsByTime = new Map<number, string>();
  return (instant) => {
    const text = textsByTime.get(instant.getTime()) ?? instant.toISOString();
    textsByTime.set(instant.getTime(), text);
    return text;
  };
}

function toSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

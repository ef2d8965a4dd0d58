// Keyset pagination, newest first. The cursor holds the last row's timestamp and id.
import { idSchema, type Page } from "@lending/core/api/schemas.ts";
import { type SelectQueryBuilder, sql, type SqlBool } from "kysely";
import { createFieldError } from "../refusal-error.ts";

export const PAGE_SIZE: number = 30;

export interface PageKey {
  time: Date;
  id: string;
}

/** Orders and limits `query`. It selects one extra row, which tells `toPage` that another page exists. */
export function paginateQuery<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  columns: Record<keyof PageKey, string>,
  cursor: string | undefined,
): SelectQueryBuilder<Tables, Table, Row> {
  const time = sql.ref(columns.time);
  const id = sql.ref(columns.id);
  const firstPage = query
    .orderBy(time, "desc")
    .orderBy(id, "desc")
    .limit(PAGE_SIZE + 1);
  if (!cursor) return firstPage;
  const key = decodeCursor(cursor);
  return firstPage.where(sql<SqlBool>`(${time}, ${id}) < (${key.time}, ${key.id})`);
}

export function toPage<Row, Item>(
  rows: Row[],
  getKey: (row: Row) => PageKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow ? encodeCursor(getKey(lastRow)) : null,
  };
}

function encodeCursor({ time, id }: PageKey): string {
  return `${time.getTime()}_${id}`;
}

function decodeCursor(cursor: string): PageKey {
  const [, epochMs, idText] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  const id = idSchema.safeParse(idText);
  if (!id.success) throw createFieldError("cursor", "Expected the nextCursor of an earlier page");
  return { time: new Date(Number(epochMs)), id: id.data };
}

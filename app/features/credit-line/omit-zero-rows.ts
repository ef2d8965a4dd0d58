import type { RowProps } from "../../ui/row.tsx";

export function omitZeroRows(rows: RowProps[]): RowProps[] {
  return rows.filter((row) => row.value !== 0);
}

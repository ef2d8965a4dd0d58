import { isUtf8 } from "node:buffer";
import { parse } from "csv-parse/sync";

const DELIMITERS = [",", ";", "\t", "|"];

/** Title rows above the header are skipped, up to this line. */
const MAX_HEADER_LINE = 50;

export interface CsvRow {
  lineNumber: number;
  /** Keyed by the requested column names. */
  cells: Record<string, string>;
  /** The row has values beyond the header's last column. */
  hasExtraCells: boolean;
}

interface Header {
  lineIndex: number;
  delimiter: string;
  keys: string[];
}

/** Reads `columns` from a CSV file as spreadsheets save it. Other columns and empty rows are ignored. */
export function readCsv(contents: Buffer, columns: string[]): CsvRow[] {
  if (!isUtf8(contents) || contents.includes(0)) {
    throw new Error('The file is not UTF-8 text. In the spreadsheet, choose Save As, then "CSV UTF-8".');
  }
  const lines = new TextDecoder().decode(contents).split(/\r*\n|\r/);
  const { lineIndex, delimiter, keys } = findHeader(lines, columns);
  const columnIndexes = columns.map((column) => [column, keys.indexOf(toColumnKey(column))] as const);
  // The lines above the data are blanked, not removed, so that line numbers match the file.
  const dataText = lines.fill("", 0, lineIndex + 1).join("\n");

  const rows: CsvRow[] = [];
  parse(dataText, {
    delimiter,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    on_record: (record, { lines: lineNumber }) => {
      const values = record.map((value) => value.normalize().replaceAll(/\s+/g, " ").trim());
      const cells = Object.fromEntries(columnIndexes.map(([column, index]) => [column, values[index] ?? ""]));
      const hasExtraCells = values.slice(keys.length).some(Boolean);
      if (values.some(Boolean)) rows.push({ lineNumber, cells, hasExtraCells });
      return null;
    },
  });
  return rows;
}

/** The header is the line and delimiter that name the most `columns`. */
function findHeader(lines: string[], columns: string[]): Header {
  let header: Header | undefined;
  let missingColumns = columns;
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(toColumnKey);
      const unmatchedColumns = columns.filter((column) => !keys.includes(toColumnKey(column)));
      if (unmatchedColumns.length >= missingColumns.length) continue;
      header = { lineIndex, delimiter, keys };
      missingColumns = unmatchedColumns;
    }
  }
  if (!header)
    throw new Error(`The file has no header row. Add one with the columns: ${columns.join(", ")}.`);

  const { lineIndex, keys } = header;
  if (missingColumns.length > 0) {
    throw new Error(`Line ${lineIndex + 1}: the header lacks the columns: ${missingColumns.join(", ")}.`);
  }
  const repeatedColumn = columns.find(
    (column) => keys.filter((key) => key === toColumnKey(column)).length > 1,
  );
  if (repeatedColumn)
    throw new Error(`Line ${lineIndex + 1}: the column ${repeatedColumn} appears twice. Keep one.`);
  return header;
}

/** "Accepts Product Loan" and "accepts_product_loan" have the same key. */
function toColumnKey(heading: string): string {
  return heading.toLowerCase().replaceAll(/[^a-z0-9]/g, "");
}

import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { LabelledValue, TableContent } from "../content.ts";
import { COLORS, TEXT_STYLES } from "./style.ts";

type Cell = PDFKit.Mixins.CellOptions;
type ColumnStyle = PDFKit.Mixins.ColumnStyle;

const BODY_CELL: Cell = {
  font: TEXT_STYLES.body,
  textColor: COLORS.text,
  padding: [3, 8],
  border: [0, 0, 0.5, 0],
  borderColor: COLORS.hairline,
};
const STRONG_CELL: Cell = { ...BODY_CELL, font: TEXT_STYLES.strong, backgroundColor: COLORS.canvas };

/** No tabular figures: an OpenType feature bypasses pdfkit's layout cache, which makes a table five times slower. */
const NUMERIC_COLUMN: ColumnStyle = { align: { x: "right" } };

export function drawFigures(
  pdf: PDFKit.PDFDocument,
  { rows, totalRow }: { rows: LabelledValue[]; totalRow?: LabelledValue },
): Promise<void> {
  return drawRows(pdf, { columnStyles: [{}, NUMERIC_COLUMN] }, toBodyRows(rows, totalRow));
}

export function drawTable(pdf: PDFKit.PDFDocument, { columns, rows, totalRow }: TableContent): Promise<void> {
  const columnStyles = columns.map(({ width, isNumeric }) => ({ width, ...(isNumeric && NUMERIC_COLUMN) }));
  const headerRow = columns.map(({ heading }) => ({ ...STRONG_CELL, text: heading }));
  return drawRows(pdf, { columnStyles, headerRows: 1 }, [headerRow, ...toBodyRows(rows, totalRow)]);
}

function toBodyRows(rows: string[][], totalRow: string[] | undefined): Cell[][] {
  const cellRows = rows.map((row) => row.map((text) => ({ ...BODY_CELL, text: replaceLineBreaks(text) })));
  return totalRow ? [...cellRows, totalRow.map((text) => ({ ...STRONG_CELL, text }))] : cellRows;
}

/** pdfkit truncates a cell that has a line break, as an imported store name can. */
function replaceLineBreaks(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, " ");
}

async function drawRows(
  pdf: PDFKit.PDFDocument,
  options: PDFKit.Mixins.TableOptions,
  rows: Cell[][],
): Promise<void> {
  const table = pdf.table(options);
  for (const row of rows) {
    table.row(row);
    // Layout is synchronous, and a long statement must not delay other requests.
    await yieldToEventLoop();
  }
  table.end();
}

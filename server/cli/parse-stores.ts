import { createTextSchema } from "@lending/core/api/schemas.ts";
import { z } from "zod";
import type { StoreRecord } from "../features/stores/import-stores.ts";
import { type CsvRow, readCsv } from "./read-csv.ts";

const requiredTextSchema = createTextSchema(200).min(1, "Expected a value");

const yesNoSchema = z.stringbool({
  truthy: ["yes", "y", "true", "t", "1", "oo"],
  falsy: ["no", "n", "false", "f", "0", "hindi"],
  error: "Expected yes or no",
});

const categoriesSchema = createTextSchema(200).transform((text) =>
  text
    .toLowerCase()
    .split(/\s*[,;|]\s*/)
    .filter(Boolean),
);

const rowSchema = z.object({
  code: requiredTextSchema,
  name: requiredTextSchema,
  city: requiredTextSchema,
  region: requiredTextSchema,
  categories: categoriesSchema,
  accepts_product_loan: yesNoSchema,
  accepts_credit_line: yesNoSchema,
});

/** Throws one error that names every bad row by its line. */
export function parseStores(contents: Buffer): StoreRecord[] {
  const rows = readCsv(contents, Object.keys(rowSchema.shape));
  if (rows.length === 0) throw new Error("The file has a header but no stores.");
  const stores: StoreRecord[] = [];
  const problems: string[] = [];
  for (const { lineNumber, cells, hasExtraCells } of rows) {
    const result = rowSchema.safeParse(cells);
    if (hasExtraCells) {
      problems.push(
        `Line ${lineNumber}: more values than columns. Put quotes around a value that holds the separator.`,
      );
    } else if (result.success) {
      const {
        accepts_product_loan: acceptsProductLoan,
        accepts_credit_line: acceptsCreditLine,
        ...store
      } = result.data;
      stores.push({ ...store, acceptsProductLoan, acceptsCreditLine });
    } else {
      for (const { path, message } of result.error.issues) {
        const column = String(path[0]);
        problems.push(`Line ${lineNumber}: ${column} is ${JSON.stringify(cells[column])}. ${message}.`);
      }
    }
  }
  const allProblems = problems.concat(findRepeatedCodes(rows));
  if (allProblems.length > 0) throw new Error(`Nothing was imported.\n${allProblems.join("\n")}`);
  return stores;
}

function findRepeatedCodes(rows: CsvRow[]): string[] {
  const firstLineByCode = new Map<string, number>();
  const problems: string[] = [];
  for (const { lineNumber, cells } of rows) {
    if (!cells.code) continue;
    const firstLine = firstLineByCode.get(cells.code.toLowerCase());
    if (firstLine)
      problems.push(`Line ${lineNumber}: code "${cells.code}" is also on line ${firstLine}. Keep one.`);
    else firstLineByCode.set(cells.code.toLowerCase(), lineNumber);
  }
  return problems;
}

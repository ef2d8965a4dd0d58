import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { parseStores } from "./parse-stores.ts";

const sample = readFileSync(new URL("../../docs/stores.csv", import.meta.url), "utf8");
const sampleRows: string[][] = parse(sample);

function parseText(text: string) {
  return parseStores(Buffer.from(text));
}

function formatCsv(rows: string[][], delimiter = ",") {
  const formatCell = (cell: string) => (cell.includes(delimiter[0]) ? `"${cell}"` : cell);
  return rows.map((row) => row.map(formatCell).join(delimiter)).join("\n");
}

test("the sample file is read", () => {
  const stores = parseText(sample);
  expect(stores).toHaveLength(5);
  expect(stores[0]).toMatchObject({ city: "Parañaque", categories: ["appliances", "electronics"] });
  expect(stores[1]).toEqual({
    code: "SAMPLE-002",
    name: "Peña's Sample Furniture, Inc.",
    city: "Cebu City",
    region: "Central Visayas",
    categories: ["furniture"],
    acceptsProductLoan: true,
    acceptsCreditLine: false,
  });
});

test.each([
  ["semicolons", formatCsv(sampleRows, ";")],
  ["tabs", formatCsv(sampleRows, "\t")],
  ["pipes", formatCsv(sampleRows, "|")],
  ["a space after each comma", formatCsv(sampleRows, ", ")],
  ["Excel's sep= line", `sep=;\n${formatCsv(sampleRows, ";")}`],
  ["a byte-order mark", `\uFEFF${sample}`],
  ["CRLF line endings", sample.replaceAll("\n", "\r\n")],
  ["CR line endings", sample.replaceAll("\n", "\r")],
  ["a title above the header", `"Partner" stores, by city, 2027\n\n${sample}`],
  ["empty rows", sample.replaceAll("\n", "\n\n,,,,,,\n")],
  [
    "headings in capitals with spaces",
    sample.replace(/.*/, (header) => header.toUpperCase().replaceAll("_", " ")),
  ],
  ["Y and N", sample.replaceAll(",yes", ",Y").replaceAll(",no", ",N")],
  ["TRUE and FALSE", sample.replaceAll(",yes", ",TRUE").replaceAll(",no", ",FALSE")],
  [
    "capitalized categories and semicolons",
    sample.replace('"appliances, electronics"', "Appliances;Electronics"),
  ],
  ["another column order", formatCsv(sampleRows.map((row) => row.toReversed()))],
  [
    "an empty first column and tabs",
    formatCsv(
      sampleRows.map((row) => ["", ...row]),
      "\t",
    ),
  ],
  ["decomposed accents", sample.normalize("NFD")],
])("the sample with %s gives the same stores", (_variant, text) => {
  expect(parseText(text)).toEqual(parseText(sample));
});

test.each([
  ["Windows-1252", Buffer.from(sample, "latin1")],
  ["UTF-16", Buffer.from(`\uFEFF${sample}`, "utf16le")],
  ["XLSX", Buffer.from("PK\x03\x04\x14\x00")],
])("a file in %s is refused, with how to save it", (_format, contents) => {
  expect(() => parseStores(contents)).toThrow('choose Save As, then "CSV UTF-8"');
});

test.each([
  ["an empty file", "", "no header row"],
  ["a header alone", formatCsv(sampleRows.slice(0, 1)), "no stores"],
  ["a missing column", sample.replace("region", "area"), "Line 1: the header lacks the columns: region"],
  ["a repeated column", sample.replace("\n", ",Name\n"), "Line 1: the column name appears twice"],
  [
    "a repeated code",
    sample.replace("SAMPLE-004", "sample-001"),
    'Line 5: code "sample-001" is also on line 2',
  ],
  [
    "an unquoted separator",
    sample.replace("Kunwari Motors", "Kunwari, Inc."),
    "Line 4: more values than columns",
  ],
  [
    "an empty yes or no",
    sample.replace("yes,no", "yes,"),
    'Line 3: accepts_credit_line is "". Expected yes or no',
  ],
  ["an unclosed quote", `${sample}SAMPLE-006,"Open`, "line 7"],
])("%s is refused with its cause", (_fault, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test("every bad row is named by its line in the file", () => {
  const text = `Title\n\n${sample.replace("Kunwari Motors", "").replace("no,yes", "no,maybe")}`;
  expect(() => parseText(text)).toThrow(/Line 6: name is "".*\nLine 7: accepts_credit_line is "maybe"/);
});

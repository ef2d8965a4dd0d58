import type { Issuer } from "@lending/core/api/offers.ts";
import type { Language } from "@lending/core/language.ts";

export interface Recipient {
  fullName: string;
  language: Language;
}

export type LabelledValue = [label: string, value: string];

export interface Column {
  heading: string;
  /** In points. Columns without one share the remaining width. */
  width?: number;
  isNumeric?: true;
}

export interface TableContent {
  columns: Column[];
  rows: string[][];
  totalRow?: string[];
}

export type Section = { heading: string } & (
  | { type: "figures"; rows: LabelledValue[]; totalRow?: LabelledValue }
  | ({ type: "table" } & TableContent)
  | { type: "paragraphs"; paragraphs: string[] }
);

/** What a document says, already in the recipient's language. The layout decides how it looks. */
export interface DocumentContent {
  title: string;
  /** Without an extension. It goes into a response header, so it holds no text that a person typed. */
  fileName: string;
  /** The id of the loan, statement or deposit. */
  reference: string;
  issuer: Issuer;
  /** The first is the document's main figure. */
  highlights: [LabelledValue, LabelledValue, LabelledValue];
  sections: Section[];
}

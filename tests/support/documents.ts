import { extractText } from "unpdf";
import type { ApiClient } from "./api-client.ts";

/** Downloads a PDF and returns the text of each page, with each run of white space as one space. */
export async function readPdfPages({ api }: { api: ApiClient }, path: string) {
  const { text: pages } = await extractText(new Uint8Array(await api.get(path)));
  return pages.map((page) => page.replace(/\s+/g, " "));
}

export async function readPdfText(customer: { api: ApiClient }, path: string) {
  return (await readPdfPages(customer, path)).join(" ");
}

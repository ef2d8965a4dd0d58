import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

/** Returns the PDF that `sharePdf` hands to the simulated phone, which downloads it. */
export async function readSharedPdf(page: Page, sharePdf: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent("download"), sharePdf()]);
  const bytes = new Uint8Array(await readFile(await download.path()));
  const { text } = await extractText(bytes, { mergePages: true });
  return { fileName: download.suggestedFilename(), text };
}

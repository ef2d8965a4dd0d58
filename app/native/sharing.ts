import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PdfFile } from "../device.ts";

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, "shared-documents");
}

export function deleteSharedFiles(): void {
  const directory = getSharingDirectory();
  if (directory.exists) directory.delete();
}

/** The file outlives the call: on Android, `shareAsync` can resolve before the receiving app has read it. */
export async function sharePdf({ fileName, bytes }: PdfFile): Promise<void> {
  deleteSharedFiles();
  const directory = getSharingDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

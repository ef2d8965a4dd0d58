import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";
import type { FileStore } from "./ports.ts";

export function createDiskFileStore(directory: string): FileStore {
  return new Disk(new FSDriver({ location: directory, visibility: "private" }));
}

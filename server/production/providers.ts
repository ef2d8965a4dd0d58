import { pathToFileURL } from "node:url";
import { createDiskFileStore } from "../file-store.ts";
import type { FileStore, Ports } from "../ports.ts";

type Providers = Omit<Ports, "clock">;

const REQUIRED_METHODS: { [Name in keyof Providers]: (keyof Providers[Name])[] } = {
  smsSender: ["sendMessage"],
  paymentProvider: ["createCheckout", "parseWebhook", "getPaymentResult", "cancelCheckout"],
  fileStore: ["put", "getBytes", "delete"],
};

/** Imports the deployer's module. `modulePath` is relative to the working directory. */
export async function loadProviders(modulePath: string, fileStoreDirectory: string): Promise<Providers> {
  const exports = await importModule(modulePath);
  return {
    smsSender: getProvider(exports, "smsSender"),
    paymentProvider: getProvider(exports, "paymentProvider"),
    fileStore: await loadFileStore(modulePath, fileStoreDirectory),
  };
}

/** The module's `fileStore` if it exports one, and otherwise a store in `directory`. */
export async function loadFileStore(modulePath: string | undefined, directory: string): Promise<FileStore> {
  const exports = modulePath ? await importModule(modulePath) : {};
  if (exports.fileStore) return getProvider(exports, "fileStore");
  if (!directory) throw new Error("Set FILE_STORE_DIRECTORY, or export fileStore from the PROVIDERS module.");
  return createDiskFileStore(directory);
}

async function importModule(modulePath: string): Promise<Partial<Providers>> {
  try {
    return await import(pathToFileURL(modulePath).href);
  } catch (error) {
    throw new Error(`Cannot import the PROVIDERS module ${modulePath}`, { cause: error });
  }
}

function getProvider<Name extends keyof Providers>(exports: Partial<Providers>, name: Name): Providers[Name] {
  const provider: Providers[Name] | undefined = exports[name];
  const missingMethods = REQUIRED_METHODS[name].filter((method) => typeof provider?.[method] !== "function");
  if (!provider || missingMethods.length > 0) {
    throw new Error(
      `The PROVIDERS module must export ${name} with the methods: ${missingMethods.join(", ")}.`,
    );
  }
  return provider;
}

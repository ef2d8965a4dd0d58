import { readFile } from "node:fs/promises";
import { idSchema } from "@lending/core/api/schemas.ts";
import { type Environment, environmentSchema, parseEnvironment } from "../config.ts";
import type { Database } from "../db/database.ts";
import { assertMigrated, grantOperatorAccess, migrateDatabase } from "../db/migrate.ts";
import { auditBooks, MAX_DISCREPANCIES } from "../features/audit/audit-books.ts";
import { exportKycPhotos } from "../features/kyc/export-photos.ts";
import { products } from "../features/registry.ts";
import { importStores } from "../features/stores/import-stores.ts";
import { loadFileStore } from "../production/providers.ts";
import { parseStores } from "./parse-stores.ts";

export async function runMigrate(db: Database): Promise<string> {
  const fileNames = await migrateDatabase(db);
  const lines = [...fileNames.map((fileName) => `Applied ${fileName}`), "The database is up to date."];
  if (!(await grantOperatorAccess(db))) {
    lines.push(
      'Operators have no access yet. Have a superuser run "create role lending_operator", then migrate again.',
    );
  }
  return lines.join("\n");
}

export async function runImportStores(db: Database, [filePath = ""]: string[]): Promise<string> {
  const stores = parseStores(await readFile(filePath));
  const changedCount = await importStores(db, stores);
  return `Stores read: ${stores.length}. New or changed: ${changedCount}.`;
}

export async function runKycPhotos(
  db: Database,
  [userId = "", outputDirectory = ""]: string[],
  environment: Environment,
): Promise<string> {
  if (!idSchema.safeParse(userId).success)
    throw new Error("USER_ID is not a UUID. Copy it from ops.kyc_queue.");
  await assertMigrated(db);
  const variables = parseEnvironment(
    environmentSchema.pick({ PHOTO_KEYS: true, FILE_STORE_DIRECTORY: true, PROVIDER_TIMEOUT_MS: true }),
    environment,
  );
  const config = { photoKeys: variables.PHOTO_KEYS, providerTimeoutMs: variables.PROVIDER_TIMEOUT_MS };
  const fileStore = await loadFileStore(environment.PROVIDERS, variables.FILE_STORE_DIRECTORY);
  const filePaths = await exportKycPhotos({ db, config, fileStore }, userId, outputDirectory);
  return [...filePaths, "Delete these files after the review."].join("\n");
}

export async function runAudit(db: Database): Promise<string> {
  await assertMigrated(db);
  const discrepancies = await auditBooks({ db, products });
  if (discrepancies.length === 0) return "The books agree.";
  const lines = discrepancies.map(({ subject, check, detail }) => `${subject} [${check}] ${detail}`);
  const count = lines.length < MAX_DISCREPANCIES ? lines.length : `${lines.length} or more`;
  throw new Error([...lines, `The books disagree. Discrepancies: ${count}.`].join("\n"));
}

import {
  createMigratedDatabase,
  dropDatabase,
  generateScratchUrl,
  getDatabaseName,
} from "@lending/dev-server/databases.ts";
import { BASE_DATABASE_URL } from "./environment.ts";

/** Migrates one template database, which each world copies. */
export default async function createTemplateDatabase() {
  const templateUrl = generateScratchUrl(BASE_DATABASE_URL);
  await createMigratedDatabase(templateUrl);
  process.env.TEMPLATE_DATABASE = getDatabaseName(templateUrl);
  return () => dropDatabase(templateUrl);
}

// Generates the server's table types from the migrations. With --verify, fails if the committed types differ.
import { fileURLToPath } from "node:url";
import { DEFAULT_DATABASE_URL } from "@lending/server/config.ts";
import { generate, IdentifierNode, PostgresDialect } from "kysely-codegen";
import { createMigratedDatabase, dropDatabase, generateScratchUrl } from "../databases.ts";

/** The TypeScript type of each SQL type or domain, given the parsers in server/db/database.ts. */
const TYPE_NAMES = {
  account_card: "AccountCard",
  centavos: "Centavos",
  date: "Day",
  due: "Due",
  int8: "number",
  movement_totals: "MovementTotals",
  notification_event: "NotificationEvent",
  rate: "Rate",
  timestamptz: "Date",
};

const TYPE_MODULES = {
  AccountCard: "@lending/core/api/ledger.ts",
  Centavos: "@lending/core/money.ts",
  Day: "@lending/core/day.ts",
  Due: "@lending/core/account.ts",
  MovementTotals: "@lending/core/movement.ts",
  NotificationEvent: "@lending/core/api/notifications.ts",
  Rate: "@lending/core/rate.ts",
};

// The typeMapping option ignores domains, and needs a compiler API that TypeScript 7 lacks.
const dialect = new PostgresDialect({ domains: false });
for (const [sqlType, typeName] of Object.entries(TYPE_NAMES)) {
  Object.assign(dialect.adapter.scalars, { [sqlType]: new IdentifierNode(typeName) });
}

const databaseUrl = generateScratchUrl(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
try {
  await createMigratedDatabase(databaseUrl);
  await using db = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
  await generate({
    db,
    dialect,
    camelCase: true,
    customImports: TYPE_MODULES,
    outFile: fileURLToPath(import.meta.resolve("@lending/server/db/schema.generated.ts")),
    verify: process.argv.includes("--verify"),
  }).catch((error: unknown) => {
    throw new Error("schema.generated.ts does not match the migrations. Run: npm run db:types", {
      cause: error,
    });
  });
} finally {
  await dropDatabase(databaseUrl);
}

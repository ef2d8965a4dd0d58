// The operator's command line: npm run ops -- COMMAND.
import { DEFAULT_DATABASE_URL, type Environment, environmentSchema, parseEnvironment } from "../config.ts";
import { assertConnected, connectDatabase, type Database } from "../db/database.ts";
import { exitWithError } from "../exit-with-error.ts";
import { runAudit, runImportStores, runKycPhotos, runMigrate } from "./commands.ts";

interface Command {
  name: string;
  parameters: string[];
  /** Resolves to the text to print. */
  run: (db: Database, args: string[], environment: Environment) => Promise<string>;
}

const COMMANDS: Command[] = [
  { name: "migrate", parameters: [], run: runMigrate },
  { name: "import-stores", parameters: ["FILE"], run: runImportStores },
  { name: "kyc-photos", parameters: ["USER_ID", "DIRECTORY"], run: runKycPhotos },
  { name: "audit", parameters: [], run: runAudit },
];

async function runCommand([commandName, ...args]: string[]): Promise<void> {
  const command = COMMANDS.find(
    ({ name, parameters }) => name === commandName && parameters.length === args.length,
  );
  if (!command) {
    const usageLines = COMMANDS.map(({ name, parameters }) =>
      ["  npm run ops --", name, ...parameters].join(" "),
    );
    throw new Error(["Usage:", ...usageLines].join("\n"));
  }
  const { DATABASE_URL = DEFAULT_DATABASE_URL } = parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true }).partial(),
    process.env,
  );
  await using db = connectDatabase(DATABASE_URL, 1);
  await assertConnected(db);
  console.log(await command.run(db, args, process.env));
}

await runCommand(process.argv.slice(2)).catch(exitWithError);

import { execFile } from "node:child_process";
import { symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { fromPesos } from "@lending/core/money.ts";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { openDeposit } from "../support/deposits.ts";
import { extractCodeBlocks, readDoc } from "../support/docs.ts";
import { createBorrower } from "../support/loans.ts";
import { runOpsCommand } from "../support/server-process.ts";
import {
  createTestDatabase,
  createTestDirectory,
  createTestOperator,
  createTestWorld,
} from "../support/test-world.ts";

const sampleCsv = readDoc("stores.csv");

async function importCsv({ databaseUrl }: { databaseUrl: string }, csv: string) {
  const filePath = join(await createTestDirectory(), "stores.csv");
  await writeFile(filePath, csv);
  return runOpsCommand({ DATABASE_URL: databaseUrl }, "import-stores", filePath);
}

/** Runs the deployment guide's shell block that starts with `command`. */
function runGuideSteps(command: string, cwd: string, environment: Record<string, string>) {
  const script = extractCodeBlocks(readDoc("deployment.md"), "sh").find((block) => block.startsWith(command));
  return promisify(execFile)("sh", ["-ec", script!], {
    cwd,
    env: { PATH: process.env.PATH, ...environment },
  });
}

/** A scratch directory in which `npm run ops` works. */
async function createScratchCheckout() {
  const directory = await createTestDirectory();
  for (const name of ["package.json", "server"]) {
    await symlink(new URL(`../../${name}`, import.meta.url), join(directory, name));
  }
  return directory;
}

test("a second import matches on the code in any case, and changes only what differs", async () => {
  const world = await createTestWorld();
  await importCsv(world.config, sampleCsv);
  const { output } = await importCsv(
    world.config,
    sampleCsv.replaceAll("SAMPLE", "sample").replace("Baguio", "Tabuk"),
  );
  expect(output).toContain("Stores read: 5. New or changed: 1.");
  expect(await world.runSql("select count(*) from ops.stores")).toEqual([{ count: 5 }]);
});

test("one bad row imports nothing", async () => {
  const world = await createTestWorld();
  const result = await importCsv(world.config, sampleCsv.replace("Baguio", ""));
  expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining("Line 5: city") });
  expect(await world.runSql("select * from ops.stores")).toEqual([]);
});

test("an import under an operator's login is logged with that login", async () => {
  const operator = await createTestOperator(await createTestWorld());
  await importCsv(operator, sampleCsv);
  expect(await operator.runSql("select * from ops.audit_log where actor = session_user")).toHaveLength(5);
});

test("audit exits 1 and names the account when the books disagree", async () => {
  const world = await createTestWorld();
  const { loan } = await createBorrower(world);
  await world.runSql("update accounts set balance = 1");
  const result = await runOpsCommand({ DATABASE_URL: world.config.databaseUrl }, "audit");
  expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining(loan.id) });
});

test("a command with a missing argument prints the usage", async () => {
  const result = await runOpsCommand({}, "import-stores");
  expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining("import-stores FILE") });
});

test("a dump restored by the guide's steps passes the audit and opens its photos", async () => {
  const world = await createTestWorld();
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(2120));
  await (await createLineHolder(world, { customer })).makePurchase(fromPesos(5000));
  await openDeposit(world, customer);
  await world.setClock("2027-04-01");

  const { databaseUrl, fileStoreDirectory, photoKeys } = world.config;
  const directory = await createScratchCheckout();
  const restored = {
    DATABASE_URL: await createTestDatabase(),
    FILE_STORE_DIRECTORY: join(directory, "files"),
  };
  await runGuideSteps("pg_dump", directory, {
    DATABASE_URL: databaseUrl,
    FILE_STORE_DIRECTORY: fileStoreDirectory,
  });
  const { stdout } = await runGuideSteps("pg_restore", directory, restored);
  expect(stdout).toContain("The books agree.");

  const PHOTO_KEYS = `${photoKeys[0].id}:${photoKeys[0].secret}`;
  await runOpsCommand({ ...restored, PHOTO_KEYS }, "kyc-photos", customer.id, directory);
  const photo = await sharp(join(directory, `${customer.id}-selfie.jpg`)).metadata();
  expect(photo).toMatchObject({ format: "jpeg", width: 64 });
});

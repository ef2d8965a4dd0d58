import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createDatabase, createMigratedDatabase } from "@lending/dev-server/databases.ts";
import { seedOffers } from "@lending/dev-server/demo/offers.ts";
import { parseDevConfig } from "@lending/dev-server/dev-config.ts";
import { prepareDemoDatabase } from "@lending/dev-server/launcher/demo-database.ts";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { createApiClient } from "../support/api-client.ts";
import { generatePhone, requestOtp, uploadPhotos } from "../support/customers.ts";
import { createDevSandbox } from "../support/dev-commands.ts";

let sandbox;

beforeEach(async () => {
  sandbox = await createDevSandbox();
  return sandbox.close;
});

/** Quicker than the whole demo. */
function seedOffersOnly(server) {
  return seedOffers(server.context.db);
}

function prepareDemo(seedData) {
  return prepareDemoDatabase(parseDevConfig(sandbox.environment), seedData);
}

async function createDemo() {
  await createDatabase(sandbox.environment.DATABASE_URL);
  await prepareDemo(seedOffersOnly);
}

async function listStoredFiles() {
  const entries = await readdir(sandbox.environment.FILE_STORE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

describe("dev:server", () => {
  test("creates, migrates and seeds a missing database", async () => {
    await sandbox.startServer();
    expect(await sandbox.runSql("select * from ops.product_plans")).toHaveLength(6);
  });

  test("exits cleanly on Ctrl-C", async () => {
    await createDemo();
    const server = await sandbox.startServer();
    expect(await server.stop("SIGINT")).toMatchObject({ exitCode: 0 });
  });

  test("prints the dev desk's address", async () => {
    await createDemo();
    const server = await sandbox.startServer();
    await expect.poll(server.getOutput).toContain(`${server.url}/dev`);
  });
});

describe("seeding", () => {
  beforeEach(() => createDatabase(sandbox.environment.DATABASE_URL));

  test("does not run again on the next start", async () => {
    const seedData = vi.fn(seedOffersOnly);
    await prepareDemo(seedData);
    await prepareDemo(seedData);
    expect(seedData).toHaveBeenCalledOnce();
  });

  test("runs once when two servers start together", async () => {
    const seedData = vi.fn(seedOffersOnly);
    await Promise.all([prepareDemo(seedData), prepareDemo(seedData)]);
    expect(seedData).toHaveBeenCalledOnce();
  });

  test("starts again from an empty database after an interruption", async () => {
    const interruptedSeeding = prepareDemo(async (server) => {
      await seedOffersOnly(server);
      throw new Error("interrupted");
    });
    await expect(interruptedSeeding).rejects.toThrow("interrupted");
    const seedData = vi.fn(seedOffersOnly);
    await prepareDemo(seedData);
    expect(seedData).toHaveBeenCalledOnce();
    expect(await sandbox.runSql("select * from ops.issuers")).toHaveLength(2);
  });
});

describe("dev:reset", () => {
  test("empties the database and the clock", async () => {
    await createDemo();
    expect(await sandbox.runCommand("reset")).toMatchObject({ exitCode: 0 });
    expect(
      await sandbox.runSql("select * from pg_tables where schemaname in ('public', 'ops', 'dev')"),
    ).toEqual([]);
  });

  test("deletes the demo's photos and no other file", async () => {
    await createDemo();
    const server = await sandbox.startServer();
    const phone = generatePhone();
    const { accessToken } = await server.api.post("/auth/verify-otp", {
      phone,
      code: await requestOtp(server, phone),
    });
    await uploadPhotos({ api: createApiClient(server.url, () => accessToken) });
    await server.stop();
    await writeFile(join(sandbox.environment.FILE_STORE_DIRECTORY, "unrelated.txt"), "");
    expect(await listStoredFiles()).toHaveLength(3);

    await sandbox.runCommand("reset");
    expect(await listStoredFiles()).toEqual(["unrelated.txt"]);
  });

  test("succeeds when the database does not exist", async () => {
    expect(await sandbox.runCommand("reset")).toMatchObject({ exitCode: 0 });
  });

  test("refuses while the server is running", async () => {
    await createDemo();
    await sandbox.startServer();
    expect(await sandbox.runCommand("reset")).toEqual({
      exitCode: 1,
      output: expect.stringContaining("Stop it with Ctrl-C"),
    });
  });
});

describe.each(["server", "reset"])("the %s command", (command) => {
  test("refuses a database that production has used", async () => {
    await createMigratedDatabase(sandbox.environment.DATABASE_URL);
    await sandbox.runSql("insert into database_usage (usage) values ('production')");
    expect(await sandbox.runCommand(command)).toEqual({
      exitCode: 1,
      output: expect.stringContaining("used by production"),
    });
    expect(await sandbox.runSql("select usage, to_regnamespace('dev') as dev from database_usage")).toEqual([
      { usage: "production", dev: null },
    ]);
  });

  test("refuses a database that an operator is preparing for production", async () => {
    await createMigratedDatabase(sandbox.environment.DATABASE_URL);
    await sandbox.runSql(`
      insert into ops.issuers (name, registration_number, authority_number, complaints_contact)
      values ('Example Lender', 'EXAMPLE-1', 'EXAMPLE-2', 'help@lender.example')`);
    expect(await sandbox.runCommand(command)).toEqual({
      exitCode: 1,
      output: expect.stringContaining("not the demo's"),
    });
  });

  test("refuses another program's database", async () => {
    await createDatabase(sandbox.environment.DATABASE_URL);
    await sandbox.runSql("create table recipes as select 'adobo' as name");
    expect(await sandbox.runCommand(command)).toEqual({
      exitCode: 1,
      output: expect.stringContaining("not the demo's"),
    });
    expect(await sandbox.runSql("select name from recipes")).toEqual([{ name: "adobo" }]);
  });
});

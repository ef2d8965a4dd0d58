import { once } from "node:events";
import { createServer } from "node:net";
import { createDatabase, generateScratchUrl, getDatabaseName } from "@lending/dev-server/databases.ts";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { createDevSandbox } from "../support/dev-commands.ts";
import { findFreePort } from "../support/server-process.ts";

let sandbox;

beforeEach(async () => {
  sandbox = await createDevSandbox();
  return sandbox.close;
});

async function readFailureLines(command, overrides) {
  const { exitCode, output } = await sandbox.runCommand(command, overrides);
  expect(exitCode).toBe(1);
  return output.trimEnd().split("\n");
}

async function occupyPort() {
  const listener = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  return listener.address().port;
}

test("says how to start or address a PostgreSQL that cannot be reached", async () => {
  const host = `127.0.0.1:${await findFreePort()}`;
  expect(await readFailureLines("browser", { DATABASE_URL: `postgres://postgres@${host}/demo` })).toEqual([
    `Cannot connect to PostgreSQL at ${host}.`,
    expect.stringMatching(/service postgresql start.*DATABASE_URL=/),
  ]);
});

test("says where to put a login when PostgreSQL refuses one", async () => {
  const url = new URL(sandbox.environment.DATABASE_URL);
  url.username = "lending_missing_role";
  expect(await readFailureLines("browser", { DATABASE_URL: url.href })).toEqual([
    `PostgreSQL at ${url.host} refused the login of the role "lending_missing_role".`,
    `Put a working login in .env: DATABASE_URL=postgres://USER:PASSWORD@${url.host}${url.pathname}`,
  ]);
});

test("gives the grant that lets a role create the database", async () => {
  const url = new URL(generateScratchUrl(sandbox.environment.DATABASE_URL));
  const name = getDatabaseName(url.href);
  url.username = url.password = name;
  await createDatabase(sandbox.environment.DATABASE_URL);
  await sandbox.runSql(`create role ${name} login password '${name}'`);
  try {
    expect(await readFailureLines("browser", { DATABASE_URL: url.href })).toEqual([
      `PostgreSQL does not let the role "${name}" create the database "${name}".`,
      `As a PostgreSQL superuser, run: ALTER ROLE "${name}" CREATEDB CREATEROLE;`,
    ]);
  } finally {
    await sandbox.runSql(`drop role ${name}`);
  }
});

test.each(["PORT", "APP_PORT"])("names %s when that port is taken", async (variableName) => {
  const port = await occupyPort();
  expect(await readFailureLines("browser", { [variableName]: String(port) })).toEqual([
    `Port ${port} is already in use.`,
    expect.stringContaining(` ${variableName}=${port + 1} in .env`),
  ]);
});

test("names DATABASE_URL when it is not a URL", async () => {
  expect(await readFailureLines("browser", { DATABASE_URL: "lending_savings" })).toEqual([
    expect.stringContaining("Invalid configuration"),
    expect.stringContaining("DATABASE_URL"),
  ]);
});

import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { seedOffers } from "@lending/dev-server/demo/offers.ts";
import { claimDatabase } from "@lending/server/db/database-usage.ts";
import { connectDatabase } from "@lending/server/db/database.ts";
import { migrateDatabase } from "@lending/server/db/migrate.ts";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "../support/api-client.ts";
import { PRODUCT_LOAN_REQUEST } from "../support/applications.ts";
import { submitKyc } from "../support/customers.ts";
import { findFreePort, PRODUCTION_ENTRY, startServerProcess } from "../support/server-process.ts";
import { createStore } from "../support/stores.ts";
import { createTestDatabase, createTestDirectory } from "../support/test-world.ts";

const PHONE = "+639171234567";
const WEBHOOK_TOKEN = "callback-token";
const PROVIDERS_URL = new URL("../support/production-providers.ts", import.meta.url);
const WAIT_TIMEOUT_MS = 20_000;

/** A migrated database with offers, which no server has used yet. */
async function createDeployment() {
  const directory = await createTestDirectory();
  const smsFile = join(directory, "sms.txt");
  const databaseUrl = await createTestDatabase();
  const db = connectDatabase(databaseUrl, 1);
  onTestFinished(() => db.destroy());
  await migrateDatabase(db);
  await seedOffers(db);

  async function startServer(overrides: Record<string, string> = {}) {
    const server = await startServerProcess(PRODUCTION_ENTRY, {
      DATABASE_URL: databaseUrl,
      PROVIDERS: fileURLToPath(PROVIDERS_URL),
      TOKEN_SECRET: randomBytes(32).toString("hex"),
      PHOTO_KEYS: `first:${randomBytes(32).toString("hex")}`,
      FILE_STORE_DIRECTORY: directory,
      SMS_FILE: smsFile,
      WEBHOOK_TOKEN,
      ...overrides,
    });
    onTestFinished(() => server.stop("SIGKILL"));
    return server;
  }

  async function signIn({ api, url }) {
    await api.post("/auth/request-otp", { phone: PHONE });
    const [code] = /\d{6}/.exec(await readFile(smsFile, "utf8"))!;
    const { accessToken, user } = await api.post("/auth/verify-otp", { phone: PHONE, code });
    return { id: user.id, accessToken, api: createApiClient(url, () => accessToken) };
  }
  return { db, directory, smsFile, startServer, signIn };
}

test("a customer signs in, borrows and repays through the deployer's providers", async () => {
  const { db, startServer, signIn } = await createDeployment();
  const server = await startServer();
  const store = await createStore({ db, url: server.url });
  const { id, api } = await signIn(server);
  await submitKyc({ api });
  await sql`select ops.verify_kyc(${id})`.execute(db);
  const application = await api.post("/applications", { ...PRODUCT_LOAN_REQUEST, storeId: store.id });
  await sql`select ops.approve_application(${application.id})`.execute(db);
  const code = await vi.waitUntil(
    async () => (await api.get(`/applications/${application.id}`)).purchaseCode,
    WAIT_TIMEOUT_MS,
  );
  const { loanId } = await store.api.post("/pos/confirmations", { code, amount: application.amount });

  const [{ id: targetId, amountDue: amount }] = (await api.get(`/loans/${loanId}`)).installments;
  const { providerRef } = await api.post("/repayments", { targetType: "installment", targetId, amount });
  await server.api.post(
    "/webhooks/payments",
    { reference: providerRef, amount },
    { "x-callback-token": WEBHOOK_TOKEN },
  );
  expect((await api.get(`/loans/${loanId}`)).installments[0].status).toBe("paid");
});

test.each([
  [{ TOKEN_SECRET: "a".repeat(64) }, "TOKEN_SECRET: The secret is weak"],
  [{ PROVIDERS: "missing.ts" }, "Cannot import the PROVIDERS module missing.ts"],
  [{ FILE_STORE_DIRECTORY: "" }, "Set FILE_STORE_DIRECTORY"],
])("the server refuses to start with %j", async (overrides, message) => {
  const { startServer } = await createDeployment();
  await expect(startServer(overrides)).rejects.toThrow(message);
});

test("the server refuses a PROVIDERS module that lacks a provider", async () => {
  const { directory, startServer } = await createDeployment();
  const PROVIDERS = join(directory, "providers.mjs");
  await writeFile(PROVIDERS, `export { smsSender } from "${PROVIDERS_URL}";`);
  await expect(startServer({ PROVIDERS })).rejects.toThrow("must export paymentProvider");
});

test("photos go to the file store that PROVIDERS exports", async () => {
  const { directory, startServer, signIn } = await createDeployment();
  const PROVIDERS = join(directory, "providers.mjs");
  await writeFile(
    PROVIDERS,
    `export * from "${PROVIDERS_URL}";
    export const fileStore = { put: async () => console.log("fileStore.put"), getBytes() {}, delete() {} };`,
  );
  const server = await startServer({ PROVIDERS, FILE_STORE_DIRECTORY: "" });
  await submitKyc(await signIn(server));
  expect((await server.stop()).output).toContain("fileStore.put");
});

test("the server refuses an unmigrated database", async () => {
  const { startServer } = await createDeployment();
  await expect(startServer({ DATABASE_URL: await createTestDatabase() })).rejects.toThrow(
    "npm run ops -- migrate",
  );
});

test("the server refuses a demo database", async () => {
  const { db, startServer } = await createDeployment();
  await claimDatabase(db, "demo");
  await expect(startServer()).rejects.toThrow("names a demo database");
});

test("the server marks its database as production's", async () => {
  const { db, startServer } = await createDeployment();
  await startServer();
  expect(await claimDatabase(db, "demo")).toBe("production");
});

test("the public port has no dev route and no metrics", async () => {
  const { startServer } = await createDeployment();
  const { api } = await startServer({ METRICS_PORT: await findFreePort() });
  for (const path of ["/dev", "/dev/clock", "/dev/sms", "/metrics"]) {
    expect((await api.send("GET", path)).status, path).toBe(404);
  }
});

test("logs have request ids and no personal data", async () => {
  const { startServer, signIn } = await createDeployment();
  const server = await startServer({ SMS_FAILING_PHONE: "+639177654321" });
  const customer = await signIn(server);
  await submitKyc(customer, { fullName: "Luz Halimbawa" });
  const search = await customer.api.send("GET", "/stores?q=Halimbawa");
  await customer.api.send("GET", "/Halimbawa");
  await server.api.send("POST", "/auth/request-otp", { phone: "+639177654321" });

  const { output } = await server.stop();
  const lines = output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ requestId: search.headers.get("x-request-id"), route: "/stores" }),
  );
  expect(lines).toContainEqual(expect.objectContaining({ level: "error" }));
  for (const text of ["9171234567", "9177654321", "Halimbawa", customer.accessToken])
    expect(output).not.toContain(text);
});

test("SIGTERM lets a request in progress finish", async () => {
  const { smsFile, startServer } = await createDeployment();
  const server = await startServer({ SMS_DELAY_MS: "1000" });
  const response = server.api.send("POST", "/auth/request-otp", { phone: PHONE });
  await vi.waitUntil(() => existsSync(smsFile), WAIT_TIMEOUT_MS);
  const { exitCode } = await server.stop("SIGTERM");
  expect((await response).status).toBe(200);
  expect(exitCode).toBe(0);
});

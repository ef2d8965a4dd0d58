import { MINUTE_MS } from "@lending/core/day.ts";
import { createDatabase } from "@lending/dev-server/databases.ts";
import { DEMO_CUSTOMERS } from "@lending/dev-server/demo/customers.ts";
import { seedDemo } from "@lending/dev-server/demo/seed-demo.ts";
import { parseDevConfig } from "@lending/dev-server/dev-config.ts";
import { buildDevServer } from "@lending/dev-server/dev-server.ts";
import { prepareDemoDatabase } from "@lending/dev-server/launcher/demo-database.ts";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createApiClient } from "../support/api-client.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { signIn } from "../support/customers.ts";
import { createDevSandbox } from "../support/dev-commands.ts";
import { parseManilaTime } from "../support/world.ts";

/** Seeds and serves the demo as `npm run dev` would at `manilaTime`. */
async function startDemoAt(environment, manilaTime) {
  const config = parseDevConfig(environment);
  await createDatabase(config.databaseUrl);
  await prepareDemoDatabase(config, async (seedingServer) => {
    await seedingServer.clock.setTime(parseManilaTime(manilaTime));
    await seedDemo(seedingServer);
  });
  const server = await buildDevServer(config);
  const url = await server.http.listen({ host: "127.0.0.1", port: 0 });
  return { server, url, api: createApiClient(url) };
}

// The history counts back from the day of seeding, so the second instant puts it across February and a leap day.
describe.each([
  { startAt: "2027-01-15 23:30", statementCount: 7 },
  { startAt: "2028-03-31 00:01", statementCount: 8 },
])("the demo seeded at $startAt", ({ startAt, statementCount }) => {
  let sandbox;
  let world;

  beforeAll(async () => {
    sandbox = await createDevSandbox();
    world = await startDemoAt(sandbox.environment, startAt);
  });

  afterAll(async () => {
    await world?.server.http.close();
    await sandbox.close();
  });

  async function readAs(phone, path) {
    return (await signIn(world, phone)).api.get(path);
  }

  async function listAccountStates(phone) {
    const { accounts } = await readAs(phone, "/home");
    return accounts.map(({ card }) => `${card.product} ${card.status}`).toSorted();
  }

  test("has 10,500 stores", async () => {
    expect(await sandbox.runSql("select count(*) from ops.stores")).toEqual([{ count: 10_500 }]);
  });

  test("finds an appliance store in Parañaque", async () => {
    const { items } = await readAs("0900 333 3333", "/stores?q=paranaque+appliance&accepts=product");
    expect(items).toContainEqual(
      expect.objectContaining({ name: "Halimbawa Appliance Center", city: "Parañaque City" }),
    );
  });

  test("has a motorcycle dealer in each of the 18 regions", async () => {
    expect(
      await sandbox.runSql(
        "select count(distinct region) from ops.stores where 'motorcycle' = any(categories)",
      ),
    ).toEqual([{ count: 18 }]);
  });

  test("has a customer with all four products in good standing", async () => {
    expect(await listAccountStates("0900 111 1111")).toEqual([
      "credit active",
      "deposit active",
      "moto active",
      "product active",
    ]);
  });

  test("has paid off that customer's first loan", async () => {
    const { items } = await readAs("0900 111 1111", "/loans");
    expect(items.at(-1)).toMatchObject({ status: "paid", termMonths: 6 });
  });

  test("has issued that customer months of statements, none with interest", async () => {
    const { items } = await readAs("0900 111 1111", "/credit-line/statements");
    expect(items.map((statement) => statement.interest)).toEqual(Array(statementCount).fill(0));
  });

  test("has an overdue customer", async () => {
    expect(await listAccountStates("0900 222 2222")).toEqual(["credit frozen", "product overdue"]);
  });

  test("has a verified customer who holds nothing", async () => {
    expect(await readAs("0900 333 3333", "/home")).toMatchObject({ kycStatus: "verified", accounts: [] });
  });

  test("has one customer in the KYC queue", async () => {
    expect(await sandbox.runSql("select phone from ops.kyc_queue")).toEqual([{ phone: "+639004444444" }]);
  });

  test("has a raffle running", async () => {
    expect(await readAs("0900 444 4444", "/home")).toMatchObject({ raffle: { entryCount: 1 } });
  });

  test("lists every demo number on the desk", async () => {
    const page = await world.api.get("/dev");
    for (const { phone } of DEMO_CUSTOMERS) expect(page).toContain(phone);
  });

  test("leaves the clock at the present", () => {
    expect(Math.abs(world.server.clock.now() - parseManilaTime(startAt))).toBeLessThan(10 * MINUTE_MS);
  });

  test("passes the audit", async () => {
    expect(await findDiscrepancies(world)).toEqual([]);
  });
});

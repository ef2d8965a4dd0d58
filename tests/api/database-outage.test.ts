import { fromPesos } from "@lending/core/money.ts";
import { expect, onTestFinished, test, vi } from "vitest";
import { startDatabaseProxy } from "../support/database-proxy.ts";
import { createBorrower } from "../support/loans.ts";
import { startDevServerProcess } from "../support/server-process.ts";
import { createTestWorld } from "../support/test-world.ts";

const UNAVAILABLE = { status: 503, code: "service_unavailable" };
const RECOVERY_TIMEOUT_MS = 20_000;

async function startProxiedServer(config, environment = {}) {
  const proxy = await startDatabaseProxy(config.databaseUrl);
  onTestFinished(proxy.stop);
  const { api, stop } = await startDevServerProcess(
    { ...config, databaseUrl: proxy.databaseUrl },
    environment,
  );
  onTestFinished(() => stop());
  return { api, proxy };
}

test("a server answers 503 while its database is down, and recovers by itself", async () => {
  const { config } = await createTestWorld();
  const { api, proxy } = await startProxiedServer(config);

  proxy.stop();
  expect((await api.send("GET", "/health")).body).toMatchObject(UNAVAILABLE);
  expect((await api.send("POST", "/auth/request-otp", { phone: "09171234567" })).body).toMatchObject(
    UNAVAILABLE,
  );
  await proxy.start();
  expect(await api.get("/health")).toEqual({ status: "ok" });
});

test("a server whose connections stop answering times out with 503, and replaces them", async () => {
  const { config } = await createTestWorld();
  const { api, proxy } = await startProxiedServer(config, {
    STATEMENT_TIMEOUT_MS: "1000",
    DATABASE_POOL_SIZE: "2",
  });
  // Opens both connections, so that the next request cannot get a new one.
  await Promise.all(Array.from({ length: 10 }, () => api.get("/health")));

  proxy.stallConnections();
  expect((await api.send("GET", "/health")).body).toMatchObject(UNAVAILABLE);
  await vi.waitFor(() => api.get("/health"), RECOVERY_TIMEOUT_MS);
});

test("a request that times out waiting for a lock answers 503 and changes nothing", async () => {
  const world = await createTestWorld({ environment: { STATEMENT_TIMEOUT_MS: "2000", LOG_LEVEL: "silent" } });
  const { customer, target } = await createBorrower(world);
  const response = await world.server.devDb.transaction().execute(async (lockHolder) => {
    await lockHolder.selectFrom("users").select("id").forUpdate().execute();
    return customer.api.send("POST", "/repayments", { ...target, amount: fromPesos(500) });
  });
  expect(response.body).toMatchObject(UNAVAILABLE);
  expect(await world.runSql("select id from repayments")).toEqual([]);
});

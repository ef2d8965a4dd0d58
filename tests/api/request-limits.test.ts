import { expect, test } from "vitest";
import type { ApiClient } from "../support/api-client.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Sends one request for each X-Forwarded-For value, and returns the statuses. */
async function sendForwardedRequests(api: ApiClient, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await api.send("GET", "/health", undefined, { "x-forwarded-for": address })).status);
  }
  return statuses;
}

test("an address over its limit is told when to retry, even if its requests were unauthorized", async () => {
  const { api } = await createTestWorld({ environment: { RATE_LIMIT_PER_ADDRESS: "1" } });
  await api.send("GET", "/me");
  const { body, headers } = await api.send("GET", "/me");
  expect(body).toMatchObject({ status: 429, code: "rate_limited", retryAfterSeconds: expect.any(Number) });
  expect(headers.get("retry-after")).toBe(String(body.retryAfterSeconds));
});

test("one credential's flood does not limit another at the same address", async () => {
  const world = await createTestWorld({ environment: { RATE_LIMIT_PER_CREDENTIAL: "1" } });
  const [floodingStore, otherStore] = [await createStore(world), await createStore(world)];
  await floodingStore.api.get("/pos/confirmations");
  expect((await floodingStore.api.send("GET", "/pos/confirmations")).status).toBe(429);
  expect((await otherStore.api.send("GET", "/pos/confirmations")).status).toBe(200);
});

test("requests with no credential do not share a credential limit", async () => {
  const { api } = await createTestWorld({ environment: { RATE_LIMIT_PER_CREDENTIAL: "1" } });
  await api.get("/health");
  expect((await api.send("GET", "/health")).status).toBe(200);
});

test("X-Forwarded-For is ignored without TRUST_PROXY", async () => {
  const { api } = await createTestWorld({ environment: { RATE_LIMIT_PER_ADDRESS: "1" } });
  expect(await sendForwardedRequests(api, ["192.0.2.1", "192.0.2.2"])).toEqual([200, 429]);
});

test("with TRUST_PROXY, only the address that the proxy appended counts", async () => {
  const { api } = await createTestWorld({
    environment: { RATE_LIMIT_PER_ADDRESS: "1", TRUST_PROXY: "127.0.0.0/8" },
  });
  expect(await sendForwardedRequests(api, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"])).toEqual([
    200, 200, 429,
  ]);
});

test("an app older than MIN_APP_VERSION is asked to update", async () => {
  const { api } = await createTestWorld({ environment: { MIN_APP_VERSION: "1.10.0" } });
  const { body } = await api.send("GET", "/home", undefined, { "x-app-version": "1.9.5" });
  expect(body).toMatchObject({ status: 426, code: "app_update_required", minVersion: "1.10.0" });
});

test.each([{ "x-app-version": "1.10.0" }, { "x-app-version": "2.0.0" }, {}])(
  "MIN_APP_VERSION 1.10.0 allows the headers %j",
  async (headers) => {
    const { api } = await createTestWorld({ environment: { MIN_APP_VERSION: "1.10.0" } });
    expect((await api.send("GET", "/health", undefined, headers)).status).toBe(200);
  },
);

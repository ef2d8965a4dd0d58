import { beforeEach, expect, test, vi } from "vitest";
import { openCustomerStorage } from "../runtime/customer-storage.ts";
import { MAX_CACHE_LENGTH } from "./cache-serialization.ts";
import { persistCache } from "./persist-cache.ts";
import { createQueryClient } from "./query-client.ts";

const HOME = { balance: 848_000 };

const CODE_HOLDERS = [
  { id: "application-1", purchaseCode: "K7MP4XQ9" },
  { id: "code-1", code: "K7MP4XQ9", expiresAt: "2027-01-15T02:15:00Z" },
];

let plainStorage;
let secrets;

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
    getAllKeys: async () => [...items.keys()],
    getContents: () => [...items.values()].join(),
  };
}

async function startApp() {
  const queryClient = createQueryClient(() => {});
  const storage = openCustomerStorage(plainStorage, secrets);
  await persistCache({ queryClient, storage, onRestoreError: expect.unreachable });
  return { queryClient, storage };
}

function waitForSave() {
  return vi.advanceTimersByTimeAsync(3000);
}

async function readAfterRestart(queryKey) {
  await waitForSave();
  return (await startApp()).queryClient.getQueryData(queryKey);
}

beforeEach(() => {
  plainStorage = createMemoryStorage();
  secrets = createMemoryStorage();
  vi.useFakeTimers({ now: new Date("2027-01-15") });
  return () => vi.useRealTimers();
});

test("a response survives restarts years apart", async () => {
  (await startApp()).queryClient.setQueryData(["home"], HOME);
  await waitForSave();
  for (const day of ["2028-01-15", "2031-01-15"]) {
    vi.setSystemTime(day);
    expect(await readAfterRestart(["home"])).toEqual(HOME);
  }
});

test("a cache saved by the first release is restored", async () => {
  const query = {
    queryKey: ["home"],
    queryHash: '["home"]',
    state: { data: HOME, dataUpdatedAt: 1, status: "success" },
  };
  const cache = { buster: "1", timestamp: 1, clientState: { mutations: [], queries: [query] } };
  await plainStorage.setItem("customer.cache", JSON.stringify(cache));
  expect(await readAfterRestart(["home"])).toEqual(HOME);
});

test("a failed refetch keeps the cached response", async () => {
  const { queryClient } = await startApp();
  queryClient.setQueryData(["home"], HOME);
  const refetch = queryClient.fetchQuery({
    queryKey: ["home"],
    queryFn: () => Promise.reject(new Error("Server down")),
    staleTime: 0,
  });
  await expect(refetch).rejects.toThrow("Server down");
  expect(await readAfterRestart(["home"])).toEqual(HOME);
});

test.each(CODE_HOLDERS)("the code of $id is saved in the secure store alone", async (holder) => {
  (await startApp()).queryClient.setQueryData(["holder"], holder);
  await waitForSave();
  expect(plainStorage.getContents()).not.toContain("K7MP4XQ9");
  expect(secrets.getContents()).toContain("K7MP4XQ9");
});

test.each(CODE_HOLDERS)("the code of $id is restored after a restart", async (holder) => {
  (await startApp()).queryClient.setQueryData(["holder"], holder);
  expect(await readAfterRestart(["holder"])).toEqual(holder);
});

test("a long list keeps its first two pages", async () => {
  (await startApp()).queryClient.setQueryData(["activity"], { pages: [1, 2, 3], pageParams: ["", "a", "b"] });
  expect(await readAfterRestart(["activity"])).toEqual({ pages: [1, 2], pageParams: ["", "a"] });
});

test("a full cache drops the oldest details, and never Home", async () => {
  const { queryClient } = await startApp();
  const largeResponse = "x".repeat(MAX_CACHE_LENGTH * 0.4);
  for (const [index, queryKey] of [["home"], ["loans", "old"], ["loans", "new"]].entries()) {
    queryClient.setQueryData(queryKey, largeResponse, { updatedAt: index + 1 });
  }
  await waitForSave();
  const restoredQueries = (await startApp()).queryClient.getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([["home"], ["loans", "new"]]);
});

test("a save that was waiting at sign-out writes nothing", async () => {
  const { queryClient, storage } = await startApp();
  queryClient.setQueryData(["home"], HOME);
  queryClient.setQueryData(["holder"], CODE_HOLDERS[0]);
  await storage.wipeData();
  await waitForSave();
  expect(plainStorage.getContents() + secrets.getContents()).toBe("");
});

import { expect, test } from "vitest";
import { createApiClient } from "../support/api-client.ts";
import { signIn } from "../support/customers.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createStoreSearch() {
  const world = await createTestWorld();
  await createStore(world, { name: "Bahay Depot", city: "Parañaque", acceptsCreditLine: false });
  await createStore(world, {
    name: "Peña’s Mart",
    city: "Cebu City",
    categories: [],
    acceptsProductLoan: false,
  });
  await createStore(world, {
    name: "Arangkada",
    city: "Parañaque",
    categories: ["Motorcycle"],
    acceptsProductLoan: false,
    acceptsCreditLine: false,
  });
  const { api } = await signIn(world);
  async function searchNames(query: Record<string, string>) {
    const { items } = await api.get(`/stores?${new URLSearchParams(query)}`);
    return items.map((store) => store.name);
  }
  return { world, api, searchNames };
}

test.each([
  ["paranaque appliance", ["Bahay Depot"]],
  ["APPLIANCE, PARAÑAQUE", ["Bahay Depot"]],
  ["par", ["Arangkada", "Bahay Depot"]],
  ["pena's", ["Peña’s Mart"]],
  ["penas", ["Peña’s Mart"]],
  ["cebu depot", []],
  ["!cebu:* | (", ["Peña’s Mart"]],
  ["", ["Arangkada", "Bahay Depot", "Peña’s Mart"]],
])("a search for %j finds %j", async (q, expectedNames) => {
  const { searchNames } = await createStoreSearch();
  expect(await searchNames({ q })).toEqual(expectedNames);
});

test.each([
  ["product", "Bahay Depot"],
  ["credit", "Peña’s Mart"],
  ["moto", "Arangkada"],
])("accepts=%s finds only %s", async (accepts, expectedName) => {
  const { searchNames } = await createStoreSearch();
  expect(await searchNames({ accepts })).toEqual([expectedName]);
});

test("the search follows the operator's edit", async () => {
  const { world, searchNames } = await createStoreSearch();
  await world.runSql("update ops.stores set name = 'Harurot' where name = 'Arangkada'");
  expect(await searchNames({ q: "arangkada" })).toEqual([]);
  expect(await searchNames({ q: "harurot" })).toEqual(["Harurot"]);
});

test("pages hold each match once", async () => {
  const { world, api } = await createStoreSearch();
  await world.runSql(`
    insert into ops.stores (code, name, city, region)
    select number, 'Branch ' || number, 'Baguio', 'CAR' from generate_series(1, 60) as number`);
  const firstPage = await api.get("/stores?q=branch");
  const lastPage = await api.get(`/stores?q=branch&cursor=${firstPage.nextCursor}`);
  expect(new Set([...firstPage.items, ...lastPage.items].map((store) => store.id)).size).toBe(60);
  expect(lastPage.nextCursor).toBeNull();
});

test("the order of names continues from page to page", async () => {
  const { world, api } = await createStoreSearch();
  const names = "7abcdefghijklmnopqrstuvwxyz"
    .split("")
    .flatMap((initial) => [`${initial}a Shop`, `${initial}b Shop`]);
  for (const name of names.toReversed()) await createStore(world, { name });
  const firstPage = await api.get("/stores?q=shop");
  const lastPage = await api.get(`/stores?q=shop&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...lastPage.items].map((store) => store.name)).toEqual(names);
});

test("the order ignores case and accents", async () => {
  const { world, searchNames } = await createStoreSearch();
  for (const name of ["Zeta Shop", "Ñino Shop", "eBike Shop", "Nova Shop"])
    await createStore(world, { name });
  expect(await searchNames({ q: "shop" })).toEqual(["eBike Shop", "Ñino Shop", "Nova Shop", "Zeta Shop"]);
});

test("a store with no name is refused, with what to give", async () => {
  await expect(createStore(await createTestWorld(), { name: " " })).rejects.toThrow(
    "Give the store a code, a name",
  );
});

test("a new store key voids the previous one", async () => {
  const world = await createTestWorld();
  const store = await createStore(world);
  const [{ key }] = await world.runSql("select ops.issue_store_key($1) as key", [store.id]);
  expect((await store.api.send("GET", "/pos/confirmations")).status).toBe(401);
  expect((await createApiClient(world.url, () => key).send("GET", "/pos/confirmations")).status).toBe(200);
});

test("a store key is kept only as a hash, and is not in the audit log", async () => {
  const world = await createTestWorld();
  const { key } = await createStore(world);
  const rows = await world.runSql(
    "select encode(key_hash, 'escape') from store_keys union all select details::text from ops.audit_log",
  );
  expect(JSON.stringify(rows)).not.toContain(key);
});

test("a key for an unknown store is refused", async () => {
  const world = await createTestWorld();
  await expect(world.runSql("select ops.issue_store_key(gen_random_uuid())")).rejects.toThrow(
    "No store has the id",
  );
});

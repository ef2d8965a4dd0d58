import { expect, test } from "vitest";
import { createTestWorld } from "../support/test-world.ts";

async function listAreas(world, path: string) {
  return (await world.api.get(`/addresses/${path}`)).items;
}

test("all 42,011 barangays are reachable from the regions, each once", async () => {
  const world = await createTestWorld();
  const barangayCodes = [];
  for (const region of await listAreas(world, "regions")) {
    for (const city of await listAreas(world, `regions/${region.code}/cities`)) {
      const barangays = await listAreas(world, `cities/${city.code}/barangays`);
      barangayCodes.push(...barangays.map(({ code }) => code));
    }
  }
  expect(barangayCodes).toHaveLength(42_011);
  expect(new Set(barangayCodes).size).toBe(42_011);
});

test("the province tells apart towns of the same name", async () => {
  const cities = await listAreas(await createTestWorld(), "regions/0400000000/cities");
  const provinces = cities.filter(({ name }) => name === "Rosario").map(({ province }) => province);
  expect(provinces).toEqual(["Batangas", "Cavite"]);
});

test("Manila is listed by its 14 districts", async () => {
  const cities = await listAreas(await createTestWorld(), "regions/1300000000/cities");
  expect(cities.filter(({ name }) => name.startsWith("Manila City"))).toHaveLength(14);
  expect(cities).toContainEqual({
    code: "1380602000",
    name: "Manila City (Binondo)",
    province: "Metro Manila",
  });
});

test("a list carries the server time, without which the app treats a response as a captive portal's", async () => {
  const world = await createTestWorld();
  const { headers } = await world.api.send("GET", "/addresses/regions");
  expect(headers.has("x-server-time")).toBe(true);
});

test("an unknown city is a 404", async () => {
  const world = await createTestWorld();
  expect((await world.api.send("GET", "/addresses/cities/9999999000/barangays")).status).toBe(404);
});

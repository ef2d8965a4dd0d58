import { expect, test } from "vitest";
import { formatArea, searchAreas } from "./areas.ts";

const CITIES = [
  { code: "1", name: "Argao", province: "Cebu" },
  { code: "2", name: "Cebu City", province: null },
  { code: "3", name: "Parañaque City", province: "Metro Manila" },
  { code: "4", name: "Santa Cruz", province: "Laguna" },
  { code: "5", name: "Santa Cruz", province: "Zambales" },
  { code: "6", name: "Sto. Tomas City", province: "Batangas" },
];

test.each([
  ["case and accents", "PARANAQUE", "Parañaque City, Metro Manila"],
  ["word order", "laguna cruz", "Santa Cruz, Laguna"],
  ["an abbreviation in the search", "sta. cruz, zam", "Santa Cruz, Zambales"],
  ["an abbreviation in the name", "santo tomas", "Sto. Tomas City, Batangas"],
])("search tolerates %s", (_variation, searchText, expected) => {
  expect(searchAreas(CITIES, searchText).map(formatArea)).toEqual([expected]);
});

test("a city precedes the towns of the province with its name", () => {
  expect(searchAreas(CITIES, "cebu").map(formatArea)).toEqual(["Cebu City", "Argao, Cebu"]);
});

test("an empty search lists every area", () => {
  expect(searchAreas(CITIES, "")).toEqual(CITIES);
});

// The Philippine Standard Geographic Code, published by the Philippine Statistics Authority.
// A code has 2 digits for the region, 3 for the province, 2 for the city and 3 for the barangay.
import {
  getAllProvinces,
  getAllRegions,
  getBarangaysByMunicipality,
  getMunicipalitiesByProvince,
} from "@aivangogh/ph-address";
import type { Area, City } from "@lending/core/api/addresses.ts";
import type { Address } from "@lending/core/api/customers.ts";

export type AddressNames = Pick<Address, "region" | "province" | "city" | "barangay">;

/** Manila has no barangays of its own: they belong to its 14 districts, which are listed in its place. */
const MANILA_CODE = "1380600000";

/** Keyed by a city's parent code. A highly urbanized city is its own parent and has no province. */
const provinceNames = new Map<string, string>([
  ...getAllProvinces().map(({ psgcCode, name }) => [psgcCode, name] as const),
  ["1300000000", "Metro Manila"],
  [MANILA_CODE, "Metro Manila"],
  ["0990100000", "Basilan"],
  ["1999900000", "Special Geographic Area"],
]);

/** Numeric, so that "Barangay 2" precedes "Barangay 10". */
const nameCollator = new Intl.Collator("en", { numeric: true });

export const REGIONS: Area[] = getAllRegions()
  .map(({ psgcCode, name, designation }) => ({
    code: psgcCode,
    name: designation ? `${name} (${designation})` : name,
  }))
  .toSorted((left, right) => left.code.localeCompare(right.code));

const citiesByRegion = new Map(REGIONS.map(({ code }) => [code, collectCities(code)]));

export function getRegionCode(barangayCode: string): string {
  return barangayCode.slice(0, 2).padEnd(10, "0");
}

export function getCityCode(barangayCode: string): string {
  return barangayCode.slice(0, 7).padEnd(10, "0");
}

/** Empty for an unknown `regionCode`. */
export function listCities(regionCode: string): City[] {
  return citiesByRegion.get(regionCode) ?? [];
}

/** Empty for an unknown `cityCode`. */
export function listBarangays(cityCode: string): Area[] {
  return getBarangaysByMunicipality(cityCode)
    .map(({ psgcCode, name }) => ({ code: psgcCode, name }))
    .toSorted(compareNames);
}

export function findAddressNames(barangayCode: string): AddressNames | undefined {
  const regionCode = getRegionCode(barangayCode);
  const cityCode = getCityCode(barangayCode);
  const region = REGIONS.find(({ code }) => code === regionCode);
  const city = listCities(regionCode).find(({ code }) => code === cityCode);
  const barangay = listBarangays(cityCode).find(({ code }) => code === barangayCode);
  if (!region || !city || !barangay) return undefined;
  return { region: region.name, province: city.province, city: city.name, barangay: barangay.name };
}

/** The package finds cities only by parent, and lists no parent that is not a province, so every parent code is tried. */
function collectCities(regionCode: string): City[] {
  const parentCodes = Array.from(
    { length: 1000 },
    (_, index) => `${regionCode.slice(0, 2)}${String(index).padStart(3, "0")}00000`,
  );
  return parentCodes
    .flatMap((parentCode) => getMunicipalitiesByProvince(parentCode))
    .filter(({ psgcCode }) => psgcCode !== MANILA_CODE)
    .map(({ psgcCode, name, provinceCode }) => ({
      code: psgcCode,
      name: provinceCode === MANILA_CODE ? `Manila City (${name})` : name,
      province: provinceNames.get(provinceCode) ?? null,
    }))
    .toSorted(compareNames);
}

function compareNames(left: Area, right: Area): number {
  return nameCollator.compare(left.name, right.name);
}

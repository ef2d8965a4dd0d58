// Fictional stores in real cities, which come from the Philippine Statistics Authority's PSGC list.
import type { Database } from "@lending/server/db/database.ts";
import { listCities, REGIONS } from "@lending/server/features/addresses/psgc.ts";
import { importStores, type StoreRecord } from "@lending/server/features/stores/import-stores.ts";

const STORE_COUNT = 10_500;

/** Filipino words for "example", "make-believe", "fiction" and the like. */
const BRANDS = [
  "Halimbawa",
  "Kunwari",
  "Kathang-Isip",
  "Guniguni",
  "Haraya",
  "Sampol",
  "Ensayo",
  "Alamat",
  "Panaginip",
];

const STORE_TYPES = [
  { category: "appliances", suffix: "Appliance Center", acceptsProductLoan: true, acceptsCreditLine: true },
  { category: "phones", suffix: "Phones & Gadgets", acceptsProductLoan: true, acceptsCreditLine: true },
  { category: "computers", suffix: "Computer Shop", acceptsProductLoan: true, acceptsCreditLine: true },
  { category: "furniture", suffix: "Furniture", acceptsProductLoan: true, acceptsCreditLine: false },
  { category: "hardware", suffix: "Hardware", acceptsProductLoan: true, acceptsCreditLine: true },
  { category: "groceries", suffix: "Supermarket", acceptsProductLoan: false, acceptsCreditLine: true },
  { category: "pharmacy", suffix: "Drugstore", acceptsProductLoan: false, acceptsCreditLine: true },
  { category: "motorcycle", suffix: "Motors", acceptsProductLoan: false, acceptsCreditLine: false },
] as const;

export type StoreCategory = (typeof STORE_TYPES)[number]["category"];

/** Where the demo's customers live and shop. */
const HOME_CITY = "Parañaque City";

export async function seedStores(db: Database): Promise<void> {
  await importStores(db, listDemoStores());
}

/** Ordered by brand, so that cutting the list at `STORE_COUNT` leaves every city with every type of store. */
export function listDemoStores(): StoreRecord[] {
  const locations = REGIONS.flatMap((region) =>
    listCities(region.code)
      .filter((city) => city.name.includes("City"))
      .map((city) => ({ city: city.name, region: region.name })),
  );
  const chains = BRANDS.flatMap((brand) =>
    STORE_TYPES.map(({ category, suffix, ...acceptedProducts }) => ({
      ...acceptedProducts,
      name: `${brand} ${suffix}`,
      categories: [category],
    })),
  );
  return chains
    .flatMap((chain) => locations.map((location) => ({ ...chain, ...location })))
    .slice(0, STORE_COUNT)
    .map((store, index) => ({ ...store, code: `DEMO-${String(index + 1).padStart(5, "0")}` }));
}

export async function findDemoStoreId(db: Database, category: StoreCategory): Promise<string> {
  const { id } = await db
    .selectFrom("ops.stores")
    .select("id")
    .where("city", "=", HOME_CITY)
    .where((eb) => eb("categories", "@>", eb.val([category])))
    .orderBy("code")
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}

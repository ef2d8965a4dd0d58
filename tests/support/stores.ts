import { randomUUID } from "node:crypto";
import type { OpsStores } from "@lending/server/db/schema.generated.ts";
import { type Insertable, sql } from "kysely";
import { createApiClient } from "./api-client.ts";
import type { World } from "./world.ts";

export type Store = Awaited<ReturnType<typeof createStore>>;

/** A store that accepts product loans and the credit line. Its `api` sends its key. */
export async function createStore(
  world: Pick<World, "db" | "url">,
  overrides: Partial<Insertable<OpsStores>> = {},
) {
  const { id, name } = await world.db
    .insertInto("ops.stores")
    .values({
      code: randomUUID(),
      name: "Halimbawa Appliance Center",
      city: "Parañaque",
      region: "NCR",
      categories: ["appliances"],
      acceptsProductLoan: true,
      acceptsCreditLine: true,
      ...overrides,
    })
    .returning(["id", "name"])
    .executeTakeFirstOrThrow();
  const { key } = await world.db
    .selectNoFrom(sql<string>`ops.issue_store_key(${id})`.as("key"))
    .executeTakeFirstOrThrow();
  return { id, name, key, api: createApiClient(world.url, () => key) };
}

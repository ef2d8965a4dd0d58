import type { Page } from "@lending/core/api/schemas.ts";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../../http/route.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { listBarangays, listCities, REGIONS } from "./psgc.ts";

export function addAddressRoutes(server: FastifyInstance): void {
  addRoute(server, "GET /addresses/regions", () => toSinglePage(REGIONS));

  addRoute(server, "GET /addresses/regions/:code/cities", ({ params }) =>
    toSinglePage(listCities(params.code)),
  );

  addRoute(server, "GET /addresses/cities/:code/barangays", ({ params }) =>
    toSinglePage(listBarangays(params.code)),
  );
}

function toSinglePage<Item>(items: Item[]): Page<Item> {
  if (items.length === 0) throw createNotFoundError();
  return { items, nextCursor: null };
}

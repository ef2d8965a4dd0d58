import type { Page } from "@lending/core/api/schemas.ts";
import type { FastifyInstance, FastifyReply } from "fastify";
import { addRoute } from "../../http/route.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { listBarangays, listCities, REGIONS } from "./psgc.ts";

const CACHE_SECONDS = 7 * 24 * 60 * 60;

export function addAddressRoutes(server: FastifyInstance): void {
  addRoute(server, "GET /addresses/regions", ({ reply }) => toCacheablePage(reply, REGIONS));

  addRoute(server, "GET /addresses/regions/:code/cities", ({ params, reply }) =>
    toCacheablePage(reply, listCities(params.code)),
  );

  addRoute(server, "GET /addresses/cities/:code/barangays", ({ params, reply }) =>
    toCacheablePage(reply, listBarangays(params.code)),
  );
}

function toCacheablePage<Item>(reply: FastifyReply, items: Item[]): Page<Item> {
  if (items.length === 0) throw createNotFoundError();
  reply.header("cache-control", `public, max-age=${CACHE_SECONDS}`);
  // A cached copy would set the app's clock back.
  reply.removeHeader("x-server-time");
  return { items, nextCursor: null };
}

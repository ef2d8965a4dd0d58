import { afterAll } from "vitest";
import { createApiClient } from "./api-client.ts";
import { listExamples } from "./example-requests.ts";
import type { Operation } from "./openapi.ts";
import { createPortfolio, type Portfolio } from "./portfolio.ts";
import { startRaffle } from "./raffle.ts";
import { startWorld } from "./world.ts";

/** One world for a whole test file, with example requests to every operation. They name the rows of `owner`. */
export async function startApiWalk() {
  const world = await startWorld();
  afterAll(world.close);
  await startRaffle(world, { drawAt: "2028-01-01" });
  const owner = await createPortfolio(world);
  return { world, owner, examples: await listExamples(world.api, owner) };
}

/** A client of the server at `url` that sends whichever of the portfolio's credentials the operation requires. */
export function createClientFor(
  { url }: { url: string },
  { customer, store }: Portfolio,
  { auth }: Operation,
) {
  if (auth === "none") return createApiClient(url);
  return createApiClient(url, auth === "store" ? () => store.key : customer.getAccessToken);
}

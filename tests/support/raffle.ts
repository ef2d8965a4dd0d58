import { DAY_MS } from "@lending/core/day.ts";
import type { Customer } from "./customers.ts";
import { parseManilaTime, type World } from "./world.ts";

export const PRIZES = ["₱100,000 cash jackpot", "A phone", "₱1,000 cash"];
export const PERMIT_NUMBER = "DEMO-PERMIT-0001";

/** Starts a raffle as the operator would, and returns its id. Times are Manila's. */
export async function startRaffle(
  world: World,
  { startsAt = "2027-01-01 00:00", drawAt = "2027-03-31 18:00", prizes = PRIZES } = {},
) {
  const [{ id }] = await world.runSql("select ops.start_raffle($1, $2, $3, $4) as id", [
    parseManilaTime(startsAt),
    parseManilaTime(drawAt),
    prizes,
    PERMIT_NUMBER,
  ]);
  return id;
}

/** Draws a raffle as the operator would, and returns its rows of `ops.raffle_winners`. */
export async function drawRaffle(world: World, raffleId: string, seed = "04-11-23-35-42-58") {
  await world.runSql("select ops.draw_raffle($1, $2)", [raffleId, seed]);
  return world.runSql("select * from ops.raffle_winners where raffle_id = $1", [raffleId]);
}

/** Opens the app once on each of the next `dayCount` days. */
export async function visitDaily(world: World, customer: Customer, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await world.advanceClock(DAY_MS);
    await customer.api.post("/raffle/visits");
  }
}

/** The customer's entries in the latest raffle, by reason. */
export async function countEntries(customer: Customer) {
  return (await customer.api.get("/raffle")).entryCountByReason;
}

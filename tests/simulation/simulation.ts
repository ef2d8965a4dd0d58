import { HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import type { Database } from "@lending/server/db/database.ts";
import type { EventCounter } from "../support/event-counter.ts";
import type { Random } from "../support/random.ts";
import { toDayNumber } from "./model/arithmetic.ts";
import type { Checkout, Customer, Store } from "./model/records.ts";
import type { ServerHost } from "./server-host.ts";
import type { Timeline } from "./timeline.ts";

export interface Simulation extends EventCounter {
  random: Random;
  timeline: Timeline;
  host: ServerHost;
  /** For the checks. It stays open while the server is off. */
  db: Database;
  /** Has only the operator's role. */
  operatorDb: Database;
  latestSmsByPhone: Map<string, string>;
  checkoutsByReference: Map<string, Checkout>;
  stores: Store[];
  customers: Customer[];
  /** As the operator last set it. */
  cashbackRate: string;
  /** When the server restarts. Undefined while it is running. */
  restartAtMs?: number;
  /** When customers, stores and the operator stop. The provider and due work continue. */
  activityEndMs: number;
}

export function getToday({ timeline }: Simulation) {
  return toDayNumber(timeline.getTime());
}

/** Resumes some minutes after a restart, by when the model has the operator's changes from the outage. */
export async function waitForServer(simulation: Simulation) {
  const { timeline, random } = simulation;
  while (simulation.restartAtMs) {
    await timeline.sleepUntil(simulation.restartAtMs + random.drawInteger(MINUTE_MS, HOUR_MS));
  }
}

/** How a customer or a store waits: it resumes with the server running, and never after the activity has ended. */
export async function waitUntil(simulation: Simulation, timeMs: number) {
  await simulation.timeline.sleepUntil(timeMs < simulation.activityEndMs ? timeMs : Infinity);
  await waitForServer(simulation);
}

/** An instant from `minMs` to `maxMs` ahead. Short delays are the most common. */
export function drawFutureTime({ timeline, random }: Simulation, minMs: number, maxMs: number) {
  return timeline.getTime() + random.drawLogUniform(minMs, maxMs);
}

export function waitBetween(simulation: Simulation, minMs: number, maxMs: number) {
  return waitUntil(simulation, drawFutureTime(simulation, minMs, maxMs));
}

export function spawnWithProbability(
  simulation: Simulation,
  probability: number,
  runTask: () => Promise<unknown>,
) {
  if (simulation.random.drawBoolean(probability)) simulation.timeline.spawnTask(runTask);
}

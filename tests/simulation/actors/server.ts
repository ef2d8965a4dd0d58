import { DAY_MS, HOUR_MS } from "@lending/core/day.ts";
import { type Simulation, waitUntil } from "../simulation.ts";

/**
 * Far longer than in production. That saves CPU, makes requests meet positions that due work has yet to reach,
 * and moves each run to another hour of the day.
 */
const DUE_WORK_INTERVAL_MS = 77 * HOUR_MS;

export function getNextDueWorkTime(afterMs: number) {
  return (Math.floor(afterMs / DUE_WORK_INTERVAL_MS) + 1) * DUE_WORK_INTERVAL_MS;
}

export async function runPeriodicDueWork(simulation: Simulation) {
  const { timeline, host } = simulation;
  for (;;) {
    await timeline.sleepUntil(getNextDueWorkTime(timeline.getTime()));
    if (!simulation.restartAtMs) await host.runDueWork();
  }
}

/** Closes the server for days at a time, then builds a new one. The provider and the operator keep working. */
export async function runOutages(simulation: Simulation) {
  const { timeline, random, host, countEvent } = simulation;
  for (;;) {
    await waitUntil(simulation, timeline.getTime() + random.drawInteger(30 * DAY_MS, 200 * DAY_MS));
    const dayCount = random.drawInteger(2, 9);
    await host.stop();
    simulation.restartAtMs = timeline.getTime() + dayCount * DAY_MS;
    await timeline.sleepUntil(simulation.restartAtMs);
    simulation.restartAtMs = undefined;
    await host.start();
    await host.runDueWork();
    countEvent("server outages");
    countEvent("server outage days", dayCount);
  }
}

import { MINUTE_MS } from "@lending/core/day.ts";
import { CompiledQuery } from "kysely";
import { drawFutureTime, type Simulation } from "../simulation.ts";
import { getNextDueWorkTime } from "./server.ts";

/** The operator works in batches, just before due work. They need only the database, so an outage does not stop them. */
export function waitForOperator(simulation: Simulation, minMs: number, maxMs: number) {
  const timeMs = getNextDueWorkTime(drawFutureTime(simulation, minMs, maxMs)) - 1;
  return simulation.timeline.sleepUntil(timeMs < simulation.activityEndMs ? timeMs : Infinity);
}

/** Returns the rows, with camelCase keys. */
export async function runOperatorSql(
  { operatorDb }: Simulation,
  statement: string,
  parameters: unknown[] = [],
) {
  const { rows } = await operatorDb.executeQuery(CompiledQuery.raw(statement, parameters));
  return rows;
}

/**
 * Call it after `waitForOperator`. Runs `select ops.CALL`, and returns its result once due work has applied the change,
 * which is when the server dates it.
 */
export async function callOpsFunction(simulation: Simulation, call: string, parameters: unknown[]) {
  const { timeline, restartAtMs, countEvent } = simulation;
  const [{ result }] = await runOperatorSql(simulation, `select ops.${call} as result`, parameters);
  countEvent(`ops.${call.split("(")[0]}`);
  if (restartAtMs) countEvent("ops calls while the server was off");
  // Queued right behind that due work, so that no check runs before the caller has updated the model.
  await timeline.sleepUntil(restartAtMs ?? getNextDueWorkTime(timeline.getTime() - MINUTE_MS));
  return result;
}

/** A rate from zero to `maxRate`, with 3 or 12 decimal places. */
export function drawRate({ random }: Simulation, maxRate: number) {
  const decimalCount = random.drawItem([3, 12]);
  const digits = random.drawInteger(0, Math.floor(maxRate * 10 ** decimalCount));
  return `0.${String(digits).padStart(decimalCount, "0")}`;
}

export function toPesoText(amount: number) {
  return (amount / 100).toFixed(2);
}

import { instantSchema } from "@lending/core/api/schemas.ts";
import { formatInstant } from "@lending/core/day-text.ts";
import { DAY_MS, MINUTE_MS } from "@lending/core/day.ts";
import { createFieldError } from "@lending/server/refusal-error.ts";
import { z } from "zod";
import { addAction, postToRoute } from "../action.ts";
import type { DeskServer } from "../desk-server.ts";

export const CLOCK_JUMPS = [
  { action: "advance_15_minutes", label: "+15 min", durationMs: 15 * MINUTE_MS },
  { action: "advance_1_day", label: "+1 day", durationMs: DAY_MS },
  { action: "advance_7_days", label: "+7 days", durationMs: 7 * DAY_MS },
  { action: "advance_30_days", label: "+30 days", durationMs: 30 * DAY_MS },
];

/** Longer than any term. It catches a mistyped year, which only a reset could undo. */
const MAX_JUMP_YEARS = 6;

const manilaTimeSchema = z
  .string("Expected a date and a time")
  .transform((text) => `${text}:00+08:00`)
  .pipe(instantSchema);

export function addCalendarActions(server: DeskServer): void {
  const { http, context } = server;
  for (const { action, durationMs } of CLOCK_JUMPS) {
    addAction(http, action, z.object({}), () =>
      moveClock(server, new Date(context.clock.now().getTime() + durationMs)),
    );
  }
  addAction(http, "set_clock", z.object({ instant: instantSchema }), ({ instant }) =>
    moveClock(server, new Date(instant)),
  );
  addAction(http, "set_manila_time", z.object({ manilaTime: manilaTimeSchema }), ({ manilaTime }) =>
    moveClock(server, new Date(manilaTime)),
  );
}

async function moveClock({ http, context }: DeskServer, instant: Date): Promise<string> {
  if (instant.getTime() - context.clock.now().getTime() > MAX_JUMP_YEARS * 366 * DAY_MS) {
    throw createFieldError("now", `The clock moves at most ${MAX_JUMP_YEARS} years at a time`);
  }
  await postToRoute(http, "/dev/clock", { now: instant });
  return `It is now ${formatInstant(instant, "en")} for everyone.`;
}

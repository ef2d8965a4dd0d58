import type { Context } from "@lending/server/context.ts";
import type { DevDatabase } from "../../dev-database.ts";

/** The context in which the demo and the desk's scenarios call use cases as one customer. */
export interface StepContext extends Context {
  userId: string;
  devDb: DevDatabase;
}

/** Replaces the clock with one that ticks from `startAt`, so that steps write history without moving the shared clock. */
export function backdateContext<Base extends Context>(context: Base, startAt: Date): Base {
  const offsetMs = startAt.getTime() - context.clock.now().getTime();
  return { ...context, clock: { now: () => new Date(context.clock.now().getTime() + offsetMs) } };
}

import { onTestFinished } from "vitest";
import { startWorld, type WorldOptions } from "./world.ts";

/** A world that closes when the current Vitest test ends. */
export async function createTestWorld(options?: WorldOptions) {
  const world = await startWorld(options);
  onTestFinished(world.close);
  return world;
}

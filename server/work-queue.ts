import pLimit from "p-limit";
import { createBusyError } from "./refusal-error.ts";

type RunQueued = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs one task at a time, and refuses a task while `maxQueuedCount` others wait. */
export function createWorkQueue(maxQueuedCount: number): RunQueued {
  const limitConcurrency = pLimit(1);
  return async (task) => {
    if (limitConcurrency.pendingCount >= maxQueuedCount) throw createBusyError();
    return limitConcurrency(task);
  };
}

import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { expect, test } from "vitest";
import { createBatcher } from "./batcher.ts";

function createRecordingBatcher(maxConcurrency = 1) {
  const batches: string[][] = [];
  const submitItem = createBatcher<string, void>({
    maxBatchSize: 3,
    maxConcurrency,
    processBatch: async (items) => {
      batches.push(items);
      if (items.includes("invalid")) throw new Error("invalid item");
      if (items.includes("stalled")) await new Promise(() => {});
    },
  });
  return { batches, submitItem };
}

test("a lone item starts without delay", async () => {
  const { batches, submitItem } = createRecordingBatcher();
  const completion = submitItem("a");
  expect(batches).toEqual([["a"]]);
  await completion;
});

test("items that arrive during a batch share the next, up to maxBatchSize", async () => {
  const { batches, submitItem } = createRecordingBatcher();
  await Promise.all(["a", "b", "c", "d", "e"].map(submitItem));
  expect(batches).toEqual([["a"], ["b", "c", "d"], ["e"]]);
});

test("a failing item fails no other item of its batch", async () => {
  const { submitItem } = createRecordingBatcher();
  const results = await Promise.allSettled(["a", "b", "invalid", "c"].map(submitItem));
  expect(results.map((result) => result.status)).toEqual(["fulfilled", "fulfilled", "rejected", "fulfilled"]);
});

test("a lone item starts beside a larger batch that has stalled", async () => {
  const { batches, submitItem } = createRecordingBatcher(2);
  for (const item of ["a", "b", "c", "d", "stalled"]) void submitItem(item);
  await yieldToEventLoop();

  void submitItem("lone");

  expect(batches.slice(-2)).toEqual([["c", "d", "stalled"], ["lone"]]);
});

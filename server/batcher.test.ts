import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { expect, test } from "vitest";
import { createBatcher } from "./batcher.ts";

function createRecordingBatcher() {
  const batches: string[][] = [];
  const submitItem = createBatcher<string, void>({
    maxBatchSize: 3,
    maxConcurrency: 1,
    processBatch: async (items) => {
      batches.push(items);
      if (items.includes("invalid")) throw new Error("invalid item");
    },
  });
  return { batches, submitItem };
}

/** Each item is a letter, and each batch runs until `finishBatch` is called with its letters. */
function createConcurrentBatcher() {
  const resolversByBatch = new Map<string, () => void>();
  const submitItem = createBatcher<string, void>({
    maxBatchSize: 3,
    maxConcurrency: 2,
    processBatch: (items) => new Promise((resolve) => resolversByBatch.set(items.join(""), resolve)),
  });
  return {
    submitItems: (...items: string[]) => items.forEach((item) => void submitItem(item)),
    listRunningBatches: () => [...resolversByBatch.keys()],
    finishBatch: async (batch: string) => {
      resolversByBatch.get(batch)?.();
      resolversByBatch.delete(batch);
      await yieldToEventLoop();
    },
  };
}

async function startBatchOfThree() {
  const batcher = createConcurrentBatcher();
  batcher.submitItems("a", "b", "c", "d", "e");
  await batcher.finishBatch("a");
  await batcher.finishBatch("b");
  return batcher;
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

test("single items run concurrently, up to maxConcurrency", () => {
  const batcher = createConcurrentBatcher();
  batcher.submitItems("a", "b", "c", "d", "e");
  expect(batcher.listRunningBatches()).toEqual(["a", "b"]);
});

test("a small batch does not start beside a larger one", async () => {
  const batcher = await startBatchOfThree();
  batcher.submitItems("f", "g");
  expect(batcher.listRunningBatches()).toEqual(["cde"]);
});

test("a batch starts beside one of its own size", async () => {
  const batcher = await startBatchOfThree();
  batcher.submitItems("f", "g", "h");
  expect(batcher.listRunningBatches()).toEqual(["cde", "fgh"]);
});

test("a small batch starts as soon as the larger one ends", async () => {
  const batcher = await startBatchOfThree();
  batcher.submitItems("f");
  await batcher.finishBatch("cde");
  expect(batcher.listRunningBatches()).toEqual(["f"]);
});

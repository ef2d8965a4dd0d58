interface BatcherOptions<Item, Result> {
  maxBatchSize: number;
  maxConcurrency: number;
  /** Must be atomic: a failed batch is retried one item at a time. */
  processBatch: (items: Item[]) => Promise<Result>;
}

interface QueueEntry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that submits one item and resolves to the result of its batch.
 * There is no delay: batches form only from items that arrive while another batch runs.
 */
export function createBatcher<Item, Result>(
  options: BatcherOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const queue: QueueEntry<Item, Result>[] = [];
  let runningBatchCount = 0;
  let runningItemCount = 0;

  async function processEntries(entries: QueueEntry<Item, Result>[]): Promise<void> {
    try {
      const result = await options.processBatch(entries.map((entry) => entry.item));
      for (const entry of entries) entry.resolve(result);
    } catch (error) {
      for (const entry of entries) {
        if (entries.length === 1) entry.reject(error);
        else await processEntries([entry]);
      }
    }
  }

  /** Each batch has a fixed cost, so a small one does not start beside a larger one. */
  function canStartBatch(): boolean {
    if (queue.length === 0 || runningBatchCount === options.maxConcurrency) return false;
    return queue.length >= Math.min(runningItemCount, options.maxBatchSize);
  }

  function startBatches(): void {
    while (canStartBatch()) void runBatch(queue.splice(0, options.maxBatchSize));
  }

  async function runBatch(entries: QueueEntry<Item, Result>[]): Promise<void> {
    runningBatchCount += 1;
    runningItemCount += entries.length;
    await processEntries(entries);
    runningBatchCount -= 1;
    runningItemCount -= entries.length;
    startBatches();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      startBatches();
    });
}

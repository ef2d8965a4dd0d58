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
 * There is no delay: batches form only from items that arrive while every worker is busy.
 */
export function createBatcher<Item, Result>(
  options: BatcherOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const queue: QueueEntry<Item, Result>[] = [];
  let workerCount = 0;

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

  async function drainQueue(): Promise<void> {
    workerCount += 1;
    while (queue.length > 0) await processEntries(queue.splice(0, options.maxBatchSize));
    workerCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (workerCount < options.maxConcurrency) void drainQueue();
    });
}

interface BatcherOptions<Item> {
  maxBatchSize: number;
  maxConcurrency: number;
  /** Must be atomic: a failed batch is retried one item at a time. */
  processBatch: (items: Item[]) => Promise<void>;
}

interface QueueEntry<Item> {
  item: Item;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that submits one item and resolves when its batch is done.
 * There is no delay: batches form only from items that arrive while every worker is busy.
 */
export function createBatcher<Item>(options: BatcherOptions<Item>): (item: Item) => Promise<void> {
  const queue: QueueEntry<Item>[] = [];
  let workerCount = 0;

  async function processEntries(entries: QueueEntry<Item>[]): Promise<void> {
    try {
      await options.processBatch(entries.map((entry) => entry.item));
      for (const entry of entries) entry.resolve();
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

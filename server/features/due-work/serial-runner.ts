export interface SerialRunner {
  /** Resolves after a run that started later than this call. */
  queueRun(): Promise<void>;
  /** Resolves once the runs queued so far have ended, even if they fail. */
  waitUntilIdle(): Promise<void>;
}

/** Runs of `runTask` never overlap, and callers that arrive during one share the next. */
export function createSerialRunner(
  runTask: () => Promise<void>,
  logError: (error: unknown) => void,
): SerialRunner {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  return {
    queueRun: () => {
      if (queuedRun) return queuedRun;
      queuedRun = lastRun.then(() => {
        queuedRun = undefined;
        return runTask();
      });
      lastRun = queuedRun.catch(logError);
      return queuedRun;
    },
    waitUntilIdle: () => lastRun,
  };
}

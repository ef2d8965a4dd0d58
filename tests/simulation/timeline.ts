export type Timeline = ReturnType<typeof createTimeline>;

/**
 * A deterministic scheduler for async tasks. One task runs at a time, until it sleeps or ends: that is a turn.
 * The clock stands still during a turn, and each turn is at least a millisecond later than the last.
 */
export function createTimeline(startMs: number) {
  const queue: { timeMs: number; resume: () => void }[] = [];
  let nowMs = startMs;
  let turn = Promise.withResolvers<void>();

  function enqueueTurn(timeMs: number, resume: () => void) {
    queue.splice(queue.findLastIndex((entry) => entry.timeMs <= timeMs) + 1, 0, { timeMs, resume });
  }

  return {
    getTime: () => nowMs,

    spawnTask: (runTask: () => Promise<unknown>) =>
      enqueueTurn(nowMs, () => {
        runTask().then(
          () => turn.resolve(),
          (cause) =>
            turn.reject(new Error(`The simulation failed at ${new Date(nowMs).toISOString()}`, { cause })),
        );
      }),

    sleepUntil: (timeMs: number) =>
      new Promise<void>((resume) => {
        enqueueTurn(timeMs, resume);
        turn.resolve();
      }),

    /** Rejects as soon as any task does. */
    runUntil: async (endMs: number) => {
      while (queue[0] && queue[0].timeMs <= endMs) {
        const { timeMs, resume } = queue.shift()!;
        nowMs = Math.max(nowMs + 1, timeMs);
        turn = Promise.withResolvers();
        resume();
        await turn.promise;
      }
    },
  };
}

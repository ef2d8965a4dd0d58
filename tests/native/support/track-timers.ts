/** Records each timer started from now on. The returned function cancels them, as the end of a process would. */
export function trackTimers() {
  const { setTimeout, setInterval } = globalThis;
  const timers: NodeJS.Timeout[] = [];

  function addTracking(startTimer: typeof setTimeout) {
    return (...args: Parameters<typeof setTimeout>) => {
      const timer = startTimer(...args);
      timers.push(timer);
      return timer;
    };
  }

  Object.assign(globalThis, { setTimeout: addTracking(setTimeout), setInterval: addTracking(setInterval) });
  return () => {
    Object.assign(globalThis, { setTimeout, setInterval });
    for (const timer of timers) clearTimeout(timer);
  };
}

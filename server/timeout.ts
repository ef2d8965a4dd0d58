/** Rejects after `timeoutMs`, even if `operation` ignores its signal. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(() => {
    const error = new Error(`Operation timed out after ${timeoutMs} ms`);
    timeout.reject(error);
    controller.abort(error);
  }, timeoutMs);
  try {
    return await Promise.race([operation(controller.signal), timeout.promise]);
  } finally {
    clearTimeout(timer);
  }
}

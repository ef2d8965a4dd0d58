/** An error that prints as two lines: what is wrong, then the exact fix. */
export function createStartupError(problem: string, fix: string): Error {
  return new Error(`${problem}\n${fix}`);
}

export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && "code" in error ? error.code : undefined;
}

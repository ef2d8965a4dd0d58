/** Prints the error and its causes for a person at a terminal, then exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

function describeError(error: unknown): string {
  // Connecting to a host with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}

import { DatabaseError } from "pg";
import { type Logger, pino, stdTimeFunctions } from "pino";

export function createLogger(level: string): Logger {
  return pino({
    level,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    // @fastify/websocket logs the URL of a refused upgrade as `path`, and a URL can hold search text.
    redact: { paths: ["path"], remove: true },
    serializers: { err: serializeError },
  });
}

/** Omits the message and details: those of PostgreSQL and of providers can quote a phone number, name or code. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = "", message } = error;
  const frames = stack.split("\n").slice(message.split("\n").length);
  return {
    type: error.constructor.name,
    ...("code" in error && { code: error.code }),
    ...(error instanceof DatabaseError && { table: error.table, constraint: error.constraint }),
    stack: frames.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
    ...(error.cause !== undefined && { cause: serializeError(error.cause) }),
  };
}

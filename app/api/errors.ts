import type { Refusal } from "@lending/core/api/refusal.ts";

/** The server answered with problem JSON. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly refusal: Refusal;

  constructor(status: number, refusal: Refusal) {
    super(`The server answered ${status} ${refusal.code}`);
    this.status = status;
    this.refusal = refusal;
  }
}

/** No answer came from the server. The request may or may not have been processed. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

/** The refusal with this `code` and its figures, if `error` is one. */
export function findRefusal<Code extends Refusal["code"]>(
  error: unknown,
  code: Code,
): (Refusal & { code: Code }) | undefined {
  const hasCode = (refusal: Refusal): refusal is Refusal & { code: Code } => refusal.code === code;
  return error instanceof ApiError && hasCode(error.refusal) ? error.refusal : undefined;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 500;
}

/** Whether the same request may succeed when it is sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || isServerError(error);
}

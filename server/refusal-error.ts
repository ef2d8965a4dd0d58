import type { Refusal } from "@lending/core/api/refusal.ts";

/** Carries a refusal out of a use case, rolling back its transaction, to become problem JSON. */
export class RefusalError extends Error {
  readonly refusal: Refusal;
  readonly statusCode: number;

  constructor(refusal: Refusal, statusCode: number = 422) {
    super(refusal.code);
    this.refusal = refusal;
    this.statusCode = statusCode;
  }
}

export function throwIfRefused(refusal: Refusal | undefined): void {
  if (refusal) throw new RefusalError(refusal);
}

/** Also the answer for another customer's row, so that ids cannot be probed. */
export function createNotFoundError(): RefusalError {
  return new RefusalError({ code: "not_found" }, 404);
}

export function createUnauthorizedError(): RefusalError {
  return new RefusalError({ code: "unauthorized" }, 401);
}

/** The server has no capacity for the request at this moment. */
export function createBusyError(): RefusalError {
  return new RefusalError({ code: "rate_limited", retryAfterSeconds: 5 }, 429);
}

export function createFieldError(field: string, message: string): RefusalError {
  return new RefusalError({ code: "invalid_request", errors: [{ field, message }] }, 400);
}

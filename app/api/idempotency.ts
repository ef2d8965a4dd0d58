import { findRefusal } from "./errors.ts";
import type { SendRequest } from "./route-types.ts";

/**
 * Adds an Idempotency-Key to each POST. Sending the same input again reuses the key until one attempt
 * succeeds, so a retry after a lost response, or a double tap, cannot create a second resource.
 */
export function addIdempotencyKeys(sendRequest: SendRequest, generateKey: () => string): SendRequest {
  const keysBySubmission = new Map<string, string>();
  return async (route, input) => {
    if (!route.startsWith("POST ")) return sendRequest(route, input);
    const submission = JSON.stringify([route, input]);
    const idempotencyKey = keysBySubmission.get(submission) ?? generateKey();
    keysBySubmission.set(submission, idempotencyKey);
    try {
      const response = await sendRequest(route, { ...input, idempotencyKey });
      keysBySubmission.delete(submission);
      return response;
    } catch (error) {
      // This refusal leaves a failed repayment under the key, which a retry would only read back.
      if (findRefusal(error, "payment_provider_unavailable")) keysBySubmission.delete(submission);
      throw error;
    }
  };
}

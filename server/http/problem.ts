import { STATUS_CODES } from "node:http";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseUnavailable } from "../db/unavailable.ts";
import { RefusalError } from "../refusal-error.ts";

/** Answers any error as RFC 9457 problem JSON. An unexpected error is logged, and its message is not sent. */
export function sendProblem(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { refusal, statusCode } = error instanceof RefusalError ? error : toRefusalError(error);
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  if (statusCode === 401) reply.header("www-authenticate", "Bearer");
  if ("retryAfterSeconds" in refusal) reply.header("retry-after", refusal.retryAfterSeconds);
  reply
    .code(statusCode)
    .type("application/problem+json")
    .send({ type: "about:blank", title: STATUS_CODES[statusCode], ...refusal, status: statusCode });
}

function toRefusalError(error: FastifyError): RefusalError {
  if (error.validation) {
    const errors = error.validation.map(({ instancePath, message = "Invalid value" }) => ({
      field: instancePath.slice(1).replaceAll("/", ".") || (error.validationContext ?? "body"),
      message,
    }));
    return new RefusalError({ code: "invalid_request", errors }, 400);
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new RefusalError({ code: "request_too_large" }, 413);
  if (statusCode >= 500 && isDatabaseUnavailable(error))
    return new RefusalError({ code: "service_unavailable" }, 503);
  if (statusCode >= 500) return new RefusalError({ code: "internal_error" }, 500);
  const field = error.code === "FST_ERR_BAD_URL" ? "url" : "body";
  return new RefusalError({ code: "invalid_request", errors: [{ field, message }] }, statusCode);
}

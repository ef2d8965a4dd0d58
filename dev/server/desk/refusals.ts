import { STATUS_CODES } from "node:http";
import type { Refusal } from "@lending/core/api/refusal.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { sendProblem } from "@lending/server/http/problem.ts";
import { RefusalError } from "@lending/server/refusal-error.ts";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { formatIdentifier } from "./format.ts";

/** The SQLSTATE of `raise exception`, with which an `ops` function refuses. */
const RAISE_EXCEPTION = "P0001";

/** Answers with problem JSON whose `detail` is the sentence that the desk shows. */
export function sendRefusal(
  reply: FastifyReply,
  status: number,
  refusal: { code: string; detail: string },
): FastifyReply {
  return reply
    .code(status)
    .type("application/problem+json")
    .send({ type: "about:blank", title: STATUS_CODES[status], status, ...refusal });
}

export function handleActionError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof RefusalError) {
    const { code } = error.refusal;
    sendRefusal(reply, error.statusCode, { code, detail: `${describeRefusal(error.refusal)} (${code})` });
  } else if (error.code === RAISE_EXCEPTION) {
    sendRefusal(reply, 422, { code: "operator_mistake", detail: error.message });
  } else if (error.validation) {
    const sentences = error.validation.map(
      ({ instancePath, message }) => `${formatIdentifier(instancePath.slice(1) || "body")}: ${message}.`,
    );
    sendRefusal(reply, 400, { code: "invalid_request", detail: sentences.join(" ") });
  } else {
    sendProblem(error, request, reply);
  }
}

function describeRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case "invalid_request":
      return refusal.errors.map(({ message }) => `${message}.`).join(" ");
    case "amount_mismatch":
    case "loan_refund_not_whole":
      return `The amount must be ${formatMoney(refusal.expectedAmount)}.`;
    case "over_code_amount":
      return `The code covers up to ${formatMoney(refusal.maxAmount)}.`;
    case "over_available":
      return `The credit line has ${formatMoney(refusal.available)} available.`;
    case "over_refundable":
      return `Up to ${formatMoney(refusal.refundable)} can be refunded.`;
    default:
      return `${formatIdentifier(refusal.code)}.`;
  }
}

import type { ApiClient } from "./api-client.ts";
import { parseManilaTime, type World } from "./world.ts";

interface PaymentRequest {
  targetType: string;
  targetId: string;
  amount: number;
}

interface OutcomeOptions {
  /** Manila time. */
  paidAt?: string;
  amount?: number;
  /** False drops the webhook. */
  deliver?: boolean;
}

/** Plays the payment provider. Resolves once the webhook has answered. */
export function reportOutcome(
  world: World,
  repayment: { providerRef: string },
  outcome: "succeeded" | "failed",
  { paidAt, ...options }: OutcomeOptions = {},
) {
  const body = { outcome, paidAt: paidAt && parseManilaTime(paidAt), ...options };
  return world.api.post(`/dev/payments/${repayment.providerRef}`, body);
}

export function readRepayment({ api }: { api: ApiClient }, repayment: { id: string }) {
  return api.get(`/repayments/${repayment.id}`);
}

/** Starts a repayment and has it succeed. Returns the succeeded repayment. */
export async function completePayment(world: World, customer: { api: ApiClient }, request: PaymentRequest) {
  const repayment = await customer.api.post("/repayments", request);
  await reportOutcome(world, repayment, "succeeded");
  return readRepayment(customer, repayment);
}

/** Starts the same repayment twice, then has both succeed in order. Returns them as they were when started. */
export async function completeDuplicatePayments(
  world: World,
  customer: { api: ApiClient },
  request: PaymentRequest,
) {
  const repayments = [
    await customer.api.post("/repayments", request),
    await customer.api.post("/repayments", request),
  ];
  for (const repayment of repayments) await reportOutcome(world, repayment, "succeeded");
  return repayments;
}

export function reversePayment(world: World, repayment: { id: string }) {
  return world.runSql("select ops.reverse_payment($1, 'Charged back by the provider')", [repayment.id]);
}

import type { ApiClient } from "./api-client.ts";
import { parseManilaTime, type World } from "./world.ts";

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

/** Starts a repayment and has it succeed. Returns the succeeded repayment. */
export async function completePayment(
  world: World,
  customer: { api: ApiClient },
  request: { targetType: string; targetId: string; amount: number },
) {
  const repayment = await customer.api.post("/repayments", request);
  await reportOutcome(world, repayment, "succeeded");
  return customer.api.get(`/repayments/${repayment.id}`);
}

import { fromPesos } from "@lending/core/money.ts";
import type { ApiClient } from "./api-client.ts";
import { completeDuplicatePayments, completePayment } from "./payments.ts";
import type { World } from "./world.ts";

/** Nets ₱400.00 over 365 days. */
export const DEPOSIT_TERMS = { principal: fromPesos(10_000), termMonths: 12, annualRate: "0.05" };

export const PAYOUT_DESTINATION = { institution: "Halimbawa Bank", accountNumber: "001234567890" };

export function createDeposit({ api }: { api: ApiClient }, overrides: Partial<typeof DEPOSIT_TERMS> = {}) {
  return api.post("/deposits", { ...DEPOSIT_TERMS, ...overrides });
}

/** The body of the POST /repayments that funds `deposit`. */
export function toFundingRequest(deposit: { id: string; principal: number }) {
  return { targetType: "deposit_funding", targetId: deposit.id, amount: deposit.principal };
}

/** Creates and funds a deposit. Returns it with `funding`, its succeeded repayment. */
export async function openDeposit(
  world: World,
  customer: { api: ApiClient },
  overrides?: Partial<typeof DEPOSIT_TERMS>,
) {
  const deposit = await createDeposit(customer, overrides);
  const funding = await completePayment(world, customer, toFundingRequest(deposit));
  return { ...(await customer.api.get(`/deposits/${deposit.id}`)), funding };
}

/** Pays for a new deposit twice, which leaves its principal owed back. Returns it with both repayments. */
export async function overfundDeposit(
  world: World,
  customer: { api: ApiClient },
  overrides?: Partial<typeof DEPOSIT_TERMS>,
) {
  const deposit = await createDeposit(customer, overrides);
  const [funding, duplicate] = await completeDuplicatePayments(world, customer, toFundingRequest(deposit));
  return { ...deposit, funding, duplicate };
}

/** Requests a payout of the deposit `depositId`, or without it of the money owed. */
export function requestPayout({ api }: { api: ApiClient }, depositId?: string) {
  return api.post("/payouts", { ...PAYOUT_DESTINATION, depositId });
}

export function recordPayout(world: World, payout: { id: string }) {
  return world.runSql("select ops.record_payout($1, 'TRANSFER-0001')", [payout.id]);
}

export function declinePayout(world: World, payout: { id: string }) {
  return world.runSql("select ops.decline_payout($1, 'The account name does not match.')", [payout.id]);
}

import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { probeOwnership } from "../checks/ownership.ts";
import { assertRefusal, assertSuccess } from "../client.ts";
import { applyRate, scaleRate } from "../model/arithmetic.ts";
import type { Customer } from "../model/records.ts";
import { type Simulation, waitBetween } from "../simulation.ts";
import { callOpsFunction, drawRate, waitForOperator } from "./operator.ts";
import { type Sale, sendConfirmation } from "./store.ts";

export type LoanProduct = "product" | "moto";

const MAX_PRODUCT_PRINCIPAL = 60_000_00;

/** Takes an application as far as the till. Returns undefined if it is rejected or its code expires. */
export async function applyForLoan(simulation: Simulation, customer: Customer, product: LoanProduct) {
  const { timeline, random } = simulation;
  const store = random.drawItem(simulation.stores);
  const offer = (await customer.client.get("/offers"))[product];
  const terms = product === "moto" ? drawMotoTerms(simulation, offer) : drawProductTerms(simulation, offer);
  const request = { product, storeId: store.id, ...terms };
  if (product === "product" && random.drawBoolean(0.1)) await assertPrincipalIsCapped(customer, request);
  const { id } = await customer.client.post("/applications", request);

  await waitForOperator(simulation, HOUR_MS, 3 * DAY_MS);
  if (random.drawBoolean(0.05)) {
    await callOpsFunction(simulation, "reject_application($1, 'Income is too low')", [id]);
    return undefined;
  }
  const monthlyRate = random.drawBoolean(0.15) ? drawRate(simulation, 0.06) : request.monthlyRate;
  await callOpsFunction(simulation, "approve_application($1, $2)", [id, monthlyRate]);
  const codeExpiresAtMs = timeline.getTime() + DAY_MS;
  await probeOwnership(simulation, customer, "GET", `/applications/${id}`);
  const application = await customer.client.get(`/applications/${id}`);
  assert.equal(scaleRate(application.monthlyRate), scaleRate(monthlyRate));

  await waitBetween(simulation, 10 * MINUTE_MS, 32 * HOUR_MS);
  const response = await sendConfirmation(simulation, store, application.purchaseCode, request.amount);
  if (timeline.getTime() >= codeExpiresAtMs) {
    assertRefusal(response, "purchase_code_expired");
    simulation.countEvent("loan codes expired");
    return undefined;
  }
  const { id: confirmationId, loanId } = assertSuccess(response);
  const sale: Sale = { store, confirmationId, refundable: request.amount };
  return { loanId, sale, offer, quote: application.quote, principal: request.amount - request.downPayment };
}

/** The shorter of two plans, because short loans reach more endings for the same number of payments. */
function drawProductTerms({ random }: Simulation, { plans }) {
  const [first, second] = [random.drawItem(plans), random.drawItem(plans)];
  const { termMonths, monthlyRate, downPaymentRate } = first.termMonths < second.termMonths ? first : second;
  const amount = random.drawLogUniform(1_300_00, MAX_PRODUCT_PRINCIPAL);
  return { amount, downPayment: applyRate(amount, downPaymentRate), termMonths, monthlyRate };
}

function drawMotoTerms({ random }: Simulation, { monthlyRate }) {
  const amount = random.drawInteger(40_000_00, 200_000_00);
  const downPayment = Math.ceil(amount / random.drawInteger(2, 10));
  return { amount, downPayment, termMonths: random.drawInteger(12, 36), monthlyRate };
}

async function assertPrincipalIsCapped({ client }: Customer, request: object) {
  const downPayment = MAX_PRODUCT_PRINCIPAL;
  const overCap = { ...request, downPayment, amount: downPayment + MAX_PRODUCT_PRINCIPAL + 1 };
  assertRefusal(await client.send("POST", "/applications", overCap), "financed_over_maximum");
}

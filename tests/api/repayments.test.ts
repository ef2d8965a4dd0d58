import { expect, test } from "vitest";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { startRaffle } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

const IDEMPOTENCY_HEADERS = { "idempotency-key": "first-tap" };

test("a pending repayment leaves the balance unchanged", async () => {
  const luz = await createBorrower(await createTestWorld());
  expect(await luz.startPayment(2_120_00)).toMatchObject({ status: "pending", receipt: null });
  expect(await luz.getLoan()).toEqual(luz.loan);
});

test("a declined payment leaves the balance unchanged", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  const repayment = await luz.startPayment(2_120_00);
  await reportOutcome(world, repayment, "failed");
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({
    status: "failed",
    failureReason: "declined",
  });
  expect(await luz.getLoan()).toEqual(luz.loan);
});

test("a receipt shows what the payment covered and the next due", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await world.setClock("2027-02-16");
  expect((await luz.payLoan(2_226_00)).receipt).toEqual({
    effectiveDate: "2027-02-16",
    covered: { penalty: 106_00, interest: 202_88, principal: 1_917_12, excess: 0 },
    lifted: { penalty: 0, interest: 0 },
    nextDue: { dueDate: "2027-03-15", amount: 2_120_00 },
  });
});

test.each([
  [99_99, { code: "payment_below_minimum", minimum: 100_00 }],
  [12_000_01, { code: "payment_over_payoff", payoff: 12_000_00 }],
])("a payment of %i centavos is refused", async (amount, expected) => {
  const { customer, target } = await createBorrower(await createTestWorld());
  const response = await customer.api.send("POST", "/repayments", { ...target, amount });
  expect(response.body).toMatchObject(expected);
});

test("cancelling fails a pending repayment", async () => {
  const luz = await createBorrower(await createTestWorld());
  const { id } = await luz.startPayment(2_120_00);
  expect(await luz.customer.api.post(`/repayments/${id}/cancel`)).toMatchObject({
    status: "failed",
    failureReason: "cancelled",
  });
});

test("cancelling does not undo a success", async () => {
  const luz = await createBorrower(await createTestWorld());
  const { id } = await luz.payLoan(2_120_00);
  expect(await luz.customer.api.post(`/repayments/${id}/cancel`)).toMatchObject({ status: "succeeded" });
});

test("eight requests at once with one idempotency key start one repayment", async () => {
  const { customer, target } = await createBorrower(await createTestWorld());
  const repayments = await Promise.all(
    Array.from({ length: 8 }, () =>
      customer.api.post("/repayments", { ...target, amount: 500_00 }, IDEMPOTENCY_HEADERS),
    ),
  );
  expect(new Set(repayments.map((repayment) => repayment.id)).size).toBe(1);
  expect((await customer.api.get("/home")).pendingRepayments).toHaveLength(1);
});

test("an idempotency key reused with another amount is refused", async () => {
  const { customer, target } = await createBorrower(await createTestWorld());
  await customer.api.post("/repayments", { ...target, amount: 500_00 }, IDEMPOTENCY_HEADERS);
  const retry = customer.api.post("/repayments", { ...target, amount: 600_00 }, IDEMPOTENCY_HEADERS);
  await expect(retry).rejects.toThrow("idempotency_key_reused");
});

test("another customer's repayment or installment is a 404", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  const { id } = await luz.startPayment(500_00);
  const { api } = await createVerifiedCustomer(world);
  const responses = await Promise.all([
    api.send("GET", `/repayments/${id}`),
    api.send("POST", `/repayments/${id}/cancel`),
    api.send("POST", "/repayments", { ...luz.target, amount: 500_00 }),
  ]);
  expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
});

test("payments on one loan earn one raffle entry a day", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await startRaffle(world);
  await luz.payLoan(100_00);
  await luz.payLoan(100_00);
  await world.setClock("2027-01-16");
  await luz.payLoan(100_00);
  expect((await luz.customer.api.get("/raffle")).entryCountByReason.repayment).toBe(2);
});

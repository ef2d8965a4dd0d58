import { createSignedWebhook } from "@lending/dev-server/payments/webhook.ts";
import { settlePayments } from "@lending/server/features/repayments/settle-payments.ts";
import { createSettlementQueue } from "@lending/server/features/repayments/settlement-queue.ts";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createBorrower } from "../support/loans.ts";
import { readNotifications } from "../support/notifications.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Luz owes ₱12,720 and has started a payment of ₱2,120. */
async function createPendingPayment() {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  const repayment = await luz.startPayment(2_120_00);
  return { world, luz, repayment };
}

function toSuccess({ providerRef, amount, createdAt }) {
  return { reference: providerRef, status: "succeeded", amount, paidAt: new Date(createdAt) };
}

function sendWebhook(world, webhook) {
  return fetch(`${world.url}/webhooks/payments`, { method: "POST", ...webhook });
}

test("one success delivered 12 times at once is credited once", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  await Promise.all(Array.from({ length: 12 }, () => reportOutcome(world, repayment, "succeeded")));
  expect((await luz.getLoan()).outstanding).toBe(10_600_00);
  expect(await readNotifications(luz.customer, "payment_result")).toHaveLength(1);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("two payments on one loan delivered at once both count", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  const repayments = [repayment, await luz.startPayment(600_00)];
  await Promise.all(repayments.map((pending) => reportOutcome(world, pending, "succeeded")));
  expect((await luz.getLoan()).outstanding).toBe(10_000_00);
  expect(await findDiscrepancies(world)).toEqual([]);
});

// One server batches its webhooks, so this calls the use case directly, as separate servers would.
test("six payments, each settled by two concurrent transactions, are credited once each", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  const repayments = await Promise.all(Array.from({ length: 6 }, () => luz.startPayment(1_000_00)));
  const results = [...repayments, ...repayments].map(toSuccess);
  await Promise.all(results.map((result) => settlePayments(world.server.context, [result])));
  expect(await readLedgerBalances(world)).toMatchObject({ cash: 6_000_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test.each([
  ["failed", "succeeded"],
  ["succeeded", "failed"],
])("a payment reported as %s and then %s is credited", async (...outcomes) => {
  const { world, luz, repayment } = await createPendingPayment();
  for (const outcome of outcomes) await reportOutcome(world, repayment, outcome);
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({
    status: "succeeded",
    failureReason: null,
  });
  expect((await luz.getLoan()).outstanding).toBe(10_600_00);
});

test("a success after a cancellation is credited", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  await luz.customer.api.post(`/repayments/${repayment.id}/cancel`);
  await reportOutcome(world, repayment, "succeeded");
  expect((await luz.getLoan()).outstanding).toBe(10_600_00);
});

test("the amount that the provider really took is credited", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  await reportOutcome(world, repayment, "succeeded", { amount: 720_00 });
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({ amount: 720_00 });
  expect((await luz.getLoan()).outstanding).toBe(12_000_00);
});

test("with ₱500 left, two payments of ₱500 close the loan and leave ₱500 owed", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await luz.payLoan(11_500_00);
  const repayments = [await luz.startPayment(500_00), await luz.startPayment(500_00)];
  await Promise.all(repayments.map((repayment) => reportOutcome(world, repayment, "succeeded")));
  expect((await luz.getLoan()).status).toBe("paid");
  expect(await luz.customer.api.get("/home")).toMatchObject({
    owedToYou: 500_00,
    owedCauses: [{ accountId: luz.loan.id, product: "product", cause: "overpayment" }],
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a webhook whose body does not match its signature is refused and changes nothing", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  const { headers } = createSignedWebhook({ reference: repayment.providerRef, status: "failed" });
  const response = await sendWebhook(world, { headers, body: JSON.stringify(toSuccess(repayment)) });
  expect(response.status).toBe(401);
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({ status: "pending" });
});

test("a signed webhook for an unknown reference is acknowledged and credits nothing", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  const response = await sendWebhook(
    world,
    createSignedWebhook({ ...toSuccess(repayment), reference: "UNKNOWN" }),
  );
  expect(response.status).toBe(204);
  expect(await luz.getLoan()).toEqual(luz.loan);
});

/** Runs `operation` while another transaction holds the lock of the repayment's customer. */
function runWithPayerLocked(world, repayment, operation) {
  return world.db.transaction().execute(async (db) => {
    await db.selectFrom("users").select("id").where("id", "=", repayment.userId).forNoKeyUpdate().execute();
    await operation();
  });
}

test("payments of a locked customer do not delay another customer's", async () => {
  const { world, repayment } = await createPendingPayment();
  const ben = await createBorrower(world);
  const otherRepayment = await ben.startPayment(2_120_00);
  const settlePayment = createSettlementQueue(world.server.context);
  let blockedSettlements;
  await runWithPayerLocked(world, repayment, async () => {
    blockedSettlements = Array.from({ length: 5 }, () => settlePayment(toSuccess(repayment)));
    await settlePayment(toSuccess(otherRepayment));
    expect((await ben.getLoan()).outstanding).toBe(10_600_00);
  });
  await Promise.all(blockedSettlements);
});

test("a locked customer's payment is credited once the lock is released", async () => {
  const { world, luz, repayment } = await createPendingPayment();
  const lockWaitsSql = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let settlement = Promise.resolve();
  await runWithPayerLocked(world, repayment, async () => {
    settlement = createSettlementQueue(world.server.context)(toSuccess(repayment));
    await expect
      .poll(async () => (await lockWaitsSql.execute(world.db)).rows, { timeout: 10_000 })
      .toHaveLength(1);
  });
  await settlement;
  expect((await luz.getLoan()).outstanding).toBe(10_600_00);
});

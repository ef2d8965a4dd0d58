import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import {
  createDeposit,
  declinePayout,
  openDeposit,
  overfundDeposit,
  recordPayout,
  requestPayout,
  toFundingRequest,
} from "../support/deposits.ts";
import { completePayment, reportOutcome, reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createCustomerWith(createFundedDeposit) {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  return { world, luz, deposit: await createFundedDeposit(world, luz) };
}

test("reversing its funding leaves a deposit unfunded", async () => {
  const { world, luz, deposit } = await createCustomerWith(openDeposit);
  await world.setClock("2028-02-01");
  await reversePayment(world, deposit.funding);
  expect(await luz.api.get(`/deposits/${deposit.id}`)).toMatchObject({
    status: "awaiting_funding",
    balance: 0,
  });
  expect(await readLedgerBalances(world)).toEqual({});
});

test("a duplicate payment replaces reversed funding", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  await reversePayment(world, deposit.funding);
  expect(await luz.api.get("/home")).toMatchObject({
    accounts: [{ card: { status: "active" } }],
    owedToYou: 0,
  });
});

test("funding cannot be reversed while its withdrawal is requested", async () => {
  const { world, luz, deposit } = await createCustomerWith(openDeposit);
  const payout = await requestPayout(luz, deposit.id);
  await expect(reversePayment(world, deposit.funding)).rejects.toThrow(`Payout ${payout.id} may include`);
});

test("a payment can be reversed only once the payout of its excess is decided", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  const payout = await requestPayout(luz);
  await expect(reversePayment(world, deposit.duplicate)).rejects.toThrow("ops.decline_payout");
  await declinePayout(world, payout);
  await reversePayment(world, deposit.duplicate);
  expect(await luz.api.get("/home")).toMatchObject({ owedToYou: 0, owedCauses: [] });
});

test("a reversed excess cannot be requested before due work has run", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  await world.server.scheduler.stop();
  await reversePayment(world, deposit.duplicate);
  await expect(requestPayout(luz)).rejects.toThrow("nothing_owed");
});

test("an overpaid payout is deducted from a request made before due work has run", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  await recordPayout(world, await requestPayout(luz));
  await overfundDeposit(world, luz, { principal: 25_000_00 });
  await world.server.scheduler.stop();
  await reversePayment(world, deposit.duplicate);
  expect((await requestPayout(luz)).amount).toBe(15_000_00);
});

test("a deleted customer's reversed payment cannot be paid out before due work has run", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const repayment = await luz.api.post("/repayments", toFundingRequest(await createDeposit(luz)));
  await luz.api.post(`/repayments/${repayment.id}/cancel`);
  await luz.api.delete("/me");
  await reportOutcome(world, repayment, "succeeded");
  await world.server.scheduler.stop();
  await reversePayment(world, repayment);
  await expect(recordPayout(world, { id: luz.id })).rejects.toThrow("No payout has the id");
});

test("reversed funding cannot be withdrawn before due work has run", async () => {
  const { world, luz, deposit } = await createCustomerWith(openDeposit);
  await world.server.scheduler.stop();
  await reversePayment(world, deposit.funding);
  await expect(requestPayout(luz, deposit.id)).rejects.toThrow("nothing_to_withdraw");
});

test("an excess reversed after its payout is booked as owed by the customer", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  await recordPayout(world, await requestPayout(luz));
  await reversePayment(world, deposit.duplicate);
  expect(await readLedgerBalances(world)).toEqual({ owed_by_customers: 10_000_00, deposits: -10_000_00 });
  expect(await world.runSql("select * from ops.overpaid_payouts")).toMatchObject([
    { userId: luz.id, amount: "10000" },
  ]);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("funding reversed after the withdrawal leaves the whole payout owed by the customer", async () => {
  const { world, luz, deposit } = await createCustomerWith(openDeposit);
  await world.setClock("2028-01-15");
  await recordPayout(world, await requestPayout(luz, deposit.id));
  await reversePayment(world, deposit.funding);
  expect(await readLedgerBalances(world)).toEqual({ owed_by_customers: 10_400_00, cash: -10_400_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("an overpaid payout is deducted from the next money owed", async () => {
  const { world, luz, deposit } = await createCustomerWith(overfundDeposit);
  await recordPayout(world, await requestPayout(luz));
  await reversePayment(world, deposit.duplicate);
  await overfundDeposit(world, luz, { principal: 12_000_00 });
  expect(await luz.api.get("/home")).toMatchObject({
    owedToYou: 2_000_00,
    owedCauses: [
      { cause: "extra_deposit_money", amount: 12_000_00 },
      { cause: "reversed_payment", amount: -10_000_00 },
    ],
  });
  await recordPayout(world, await requestPayout(luz));
  expect(await readLedgerBalances(world)).toEqual({ cash: 22_000_00, deposits: -22_000_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("late money for a reversed deposit of a deleted customer joins the payout queue", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const request = toFundingRequest(await createDeposit(luz));
  const cancelled = await luz.api.post("/repayments", request);
  await luz.api.post(`/repayments/${cancelled.id}/cancel`);
  await reversePayment(world, await completePayment(world, luz, request));
  await luz.api.delete("/me");
  await reportOutcome(world, cancelled, "succeeded");
  expect(await world.runSql("select amount from ops.payout_queue")).toEqual([{ amount: "10000" }]);
});

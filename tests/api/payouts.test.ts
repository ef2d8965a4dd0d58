import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createVerifiedCustomer, PROFILE } from "../support/customers.ts";
import {
  createDeposit,
  declinePayout,
  overfundDeposit,
  PAYOUT_DESTINATION,
  recordPayout,
  requestPayout,
  toFundingRequest,
} from "../support/deposits.ts";
import { readNotifications } from "../support/notifications.ts";
import { reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Luz is owed ₱10,000. */
async function createOwedCustomer() {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  await overfundDeposit(world, luz);
  return { world, luz };
}

/** A cancelled payment of ₱10,000 succeeds after its customer has deleted their account. */
async function createDeletedOwedCustomer() {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const repayment = await luz.api.post("/repayments", toFundingRequest(await createDeposit(luz)));
  await luz.api.post(`/repayments/${repayment.id}/cancel`);
  await luz.api.delete("/me");
  await reportOutcome(world, repayment, "succeeded");
  const [queueRow] = await world.runSql("select * from ops.payout_queue");
  return { world, luz, queueRow };
}

test("a payout joins the operator's queue in the customer's verified name", async () => {
  const { world, luz } = await createOwedCustomer();
  const { id } = await requestPayout(luz);
  expect(await world.runSql("select * from ops.payout_queue")).toMatchObject([
    { id, kind: "money_owed", amount: "10000", accountName: PROFILE.fullName, ...PAYOUT_DESTINATION },
  ]);
});

test("a request moves the money owed to Home's pending payout", async () => {
  const { luz } = await createOwedCustomer();
  const { id } = await requestPayout(luz);
  expect(await luz.api.get("/home")).toMatchObject({
    owedToYou: 0,
    owedCauses: [],
    pendingPayout: { id, amount: 10_000_00 },
  });
});

test("a recorded payout clears the money owed from the books", async () => {
  const { world, luz } = await createOwedCustomer();
  await recordPayout(world, await requestPayout(luz));
  expect(await readLedgerBalances(world)).toEqual({ cash: 10_000_00, deposits: -10_000_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("the customer is told of a recorded payout and its reference", async () => {
  const { world, luz } = await createOwedCustomer();
  await recordPayout(world, await requestPayout(luz));
  const [{ payoutId }] = await readNotifications(luz, "payout_result");
  expect(await luz.api.get(`/payouts/${payoutId}`)).toMatchObject({
    status: "paid",
    reference: "TRANSFER-0001",
  });
});

test("a declined payout's money can be requested again", async () => {
  const { world, luz } = await createOwedCustomer();
  await declinePayout(world, await requestPayout(luz));
  await requestPayout(luz);
  expect((await luz.api.get("/payouts")).items).toMatchObject([
    { status: "requested", amount: 10_000_00 },
    { status: "declined", note: "The account name does not match." },
  ]);
});

test("of eight requests at once for the money owed, one is accepted", async () => {
  const { luz } = await createOwedCustomer();
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => luz.api.send("POST", "/payouts", PAYOUT_DESTINATION)),
  );
  expect(responses.filter(({ body }) => body.code === "payout_already_requested")).toHaveLength(7);
  expect((await luz.api.get("/payouts")).items).toHaveLength(1);
});

test("money that was paid out cannot be requested again", async () => {
  const { world, luz } = await createOwedCustomer();
  await recordPayout(world, await requestPayout(luz));
  await expect(requestPayout(luz)).rejects.toThrow("nothing_owed");
});

test("money that becomes owed during a payout is left for the next", async () => {
  const { world, luz } = await createOwedCustomer();
  const payout = await requestPayout(luz);
  await overfundDeposit(world, luz, { principal: 6_000_00 });
  await recordPayout(world, payout);
  expect(await requestPayout(luz)).toMatchObject({ amount: 6_000_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a reply holds only the ending of the account number", async () => {
  const { luz } = await createOwedCustomer();
  const payout = await requestPayout(luz);
  expect(payout.accountNumberEnding).toBe("7890");
  expect(JSON.stringify(payout)).not.toContain(PAYOUT_DESTINATION.accountNumber);
});

test("a malformed destination is refused, naming each field", async () => {
  const { luz } = await createOwedCustomer();
  const response = await luz.api.send("POST", "/payouts", { institution: " ", accountNumber: "12-AB" });
  expect(response.body.errors).toMatchObject([{ field: "institution" }, { field: "accountNumber" }]);
});

test("another customer's payout is a 404", async () => {
  const { world, luz } = await createOwedCustomer();
  const payout = await requestPayout(luz);
  const { api } = await createVerifiedCustomer(world);
  expect((await api.send("GET", `/payouts/${payout.id}`)).status).toBe(404);
});

test.each([
  ["ops.record_payout(id, ' ')", "reference is empty"],
  ["ops.decline_payout(id, null)", "note is empty"],
  ["ops.record_payout(user_id, 'TRANSFER-0001')", "Copy the id from ops.payout_queue"],
])("%s says what to do instead", async (call, expectedMessage) => {
  const { world, luz } = await createOwedCustomer();
  await requestPayout(luz);
  await expect(world.runSql(`select ${call} from ops.payout_queue`)).rejects.toThrow(expectedMessage);
});

test("money owed to a deleted customer joins the queue with their number", async () => {
  const { luz, queueRow } = await createDeletedOwedCustomer();
  expect(queueRow).toMatchObject({ kind: "deleted_customer", amount: "10000", phone: luz.phone });
});

test("the operator records paying a deleted customer", async () => {
  const { world, queueRow } = await createDeletedOwedCustomer();
  await recordPayout(world, queueRow);
  expect(await world.runSql("select * from ops.payout_queue")).toEqual([]);
  expect(await readLedgerBalances(world)).toEqual({});
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("money owed to a deleted customer cannot be declined", async () => {
  const { world, queueRow } = await createDeletedOwedCustomer();
  await expect(declinePayout(world, queueRow)).rejects.toThrow("cannot be declined");
});

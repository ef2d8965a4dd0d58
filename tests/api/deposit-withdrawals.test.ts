import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import {
  createDeposit,
  declinePayout,
  openDeposit,
  recordPayout,
  requestPayout,
} from "../support/deposits.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Luz has held ₱10,000 at 5% for 100 days. It matures on 2028-01-15. */
async function createSaver() {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz);
  await world.setClock("2027-04-25");
  return { world, luz, deposit, readDeposit: () => luz.api.get(`/deposits/${deposit.id}`) };
}

function countFulfilled(results) {
  return results.filter((result) => result.status === "fulfilled").length;
}

test("a deposit shows what an early withdrawal gives up", async () => {
  const { readDeposit } = await createSaver();
  expect((await readDeposit()).withdrawal).toMatchObject({
    isEarly: true,
    total: 10_021_92,
    forgoneInterest: 378_08,
  });
});

test("a deposit keeps the early withdrawal rate that it was created with", async () => {
  const { world, luz, deposit } = await createSaver();
  await world.runSql("update ops.settings set early_withdrawal_rate = 0");
  expect(await requestPayout(luz, deposit.id)).toMatchObject({ amount: 10_021_92 });
});

test("an early withdrawal pays interest until the day of its request", async () => {
  const { world, luz, deposit, readDeposit } = await createSaver();
  const payout = await requestPayout(luz, deposit.id);
  await world.setClock("2027-04-28");
  await recordPayout(world, payout);
  expect(await readDeposit()).toMatchObject({
    status: "withdrawn",
    paidOut: 10_021_92,
    paidOutOn: "2027-04-28",
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a matured deposit's payout leaves only its cost and tax on the books", async () => {
  const { world, luz, deposit } = await createSaver();
  await world.setClock("2028-06-01");
  await recordPayout(world, await requestPayout(luz, deposit.id));
  expect(await readLedgerBalances(world)).toEqual({
    cash: -400_00,
    deposit_interest_expense: 500_00,
    withholding_tax_payable: -100_00,
  });
});

test("a request still unpaid at maturity pays the matured amount", async () => {
  const { world, luz, deposit } = await createSaver();
  await requestPayout(luz, deposit.id);
  await world.setClock("2028-01-15");
  expect(await world.runSql("select amount from ops.payout_queue")).toEqual([{ amount: "10400" }]);
});

test("recording the early amount after maturity tells the operator the new amount", async () => {
  const { world, luz, deposit } = await createSaver();
  const payout = await requestPayout(luz, deposit.id);
  await world.setClock("2028-01-15");
  const recording = world.runSql("select ops.record_payout($1, 'TRANSFER-0001', amount => 10021.92)", [
    payout.id,
  ]);
  await expect(recording).rejects.toThrow("is for 10400.00 pesos");
});

test("a declined request leaves the deposit unchanged", async () => {
  const { world, luz, deposit, readDeposit } = await createSaver();
  const expected = await readDeposit();
  await declinePayout(world, await requestPayout(luz, deposit.id));
  expect(await readDeposit()).toEqual(expected);
});

test("of eight requests at once for one deposit, one is accepted", async () => {
  const { luz, deposit } = await createSaver();
  const results = await Promise.allSettled(Array.from({ length: 8 }, () => requestPayout(luz, deposit.id)));
  const refusals = results.filter((result) => result.reason?.message.includes("payout_already_requested"));
  expect([countFulfilled(results), refusals.length]).toEqual([1, 7]);
});

test("of four operators recording one payout at once, one succeeds", async () => {
  const { world, luz, deposit } = await createSaver();
  const payout = await requestPayout(luz, deposit.id);
  const results = await Promise.allSettled(Array.from({ length: 4 }, () => recordPayout(world, payout)));
  expect(countFulfilled(results)).toBe(1);
  expect(await readLedgerBalances(world)).toMatchObject({ cash: -21_92 });
});

test("a withdrawn deposit cannot be withdrawn again", async () => {
  const { world, luz, deposit } = await createSaver();
  await recordPayout(world, await requestPayout(luz, deposit.id));
  await expect(requestPayout(luz, deposit.id)).rejects.toThrow("nothing_to_withdraw");
});

test("an unfunded deposit cannot be withdrawn", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  const deposit = await createDeposit(luz);
  await expect(requestPayout(luz, deposit.id)).rejects.toThrow("nothing_to_withdraw");
});

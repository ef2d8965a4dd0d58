import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createBorrower } from "../support/loans.ts";
import { readNotifications } from "../support/notifications.ts";
import { readRepayment, reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Luz starts paying her first installment two minutes before it is late. */
async function createLastMinutePayment() {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await world.setClock("2027-02-15 23:58");
  const readPenalty = async () => (await luz.getLoan()).installments[0].penalty;
  return { world, luz, readPenalty, repayment: await luz.startPayment(2_120_00) };
}

test("paid at 23:58 and confirmed at 00:20, a payment lifts the penalty", async () => {
  const { world, repayment, readPenalty } = await createLastMinutePayment();
  await world.setClock("2027-02-16 00:20");
  expect(await readPenalty()).toBe(106_00);
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-02-15 23:58" });
  expect(await readPenalty()).toBe(0);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("the receipt and the feed say that a penalty was lifted", async () => {
  const { world, luz, repayment } = await createLastMinutePayment();
  await world.setClock("2027-02-16 00:20");
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-02-15 23:58" });
  expect((await readRepayment(luz.customer, repayment)).receipt.lifted).toEqual({
    penalty: 106_00,
    interest: 0,
  });
  expect(await readNotifications(luz.customer, "charges_lifted")).toMatchObject([
    { repaymentId: repayment.id, penalty: 106_00 },
  ]);
});

test.each([
  ["00:57", 0],
  ["00:59", 106_00],
])("started at 23:58 and paid at %s, a payment leaves a penalty of %i centavos", async (time, expected) => {
  const { world, repayment, readPenalty } = await createLastMinutePayment();
  await world.setClock("2027-02-16");
  await reportOutcome(world, repayment, "succeeded", { paidAt: `2027-02-16 ${time}` });
  expect(await readPenalty()).toBe(expected);
});

test("a payment that the provider dates in the future counts from today", async () => {
  const { world, luz, repayment } = await createLastMinutePayment();
  await world.setClock("2027-02-16");
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-03-01" });
  expect((await readRepayment(luz.customer, repayment)).receipt.effectiveDate).toBe("2027-02-16");
});

test("the order in which webhooks arrive changes no balance", async () => {
  const world = await createTestWorld();
  const payments = [
    { paidAt: "2027-02-15", amount: 1_500_00 },
    { paidAt: "2027-03-20", amount: 7_000_00 },
    { paidAt: "2027-04-10", amount: 900_00 },
  ];
  const orders = [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ];
  const promptBorrower = await createBorrower(world);
  const delayedCases = await Promise.all(
    orders.map(async (order) => ({ order, borrower: await createBorrower(world), repayments: [] })),
  );
  for (const { paidAt, amount } of payments) {
    await world.setClock(paidAt);
    await promptBorrower.payLoan(amount);
    for (const { borrower, repayments } of delayedCases) repayments.push(await borrower.startPayment(amount));
  }
  await world.setClock("2027-05-20");

  const { status, outstanding, payoff, installments } = await promptBorrower.getLoan();
  const expectedInstallments = installments.map(({ penalty, amountPaid }) => ({ penalty, amountPaid }));
  for (const { order, borrower, repayments } of delayedCases) {
    for (const index of order) await reportOutcome(world, repayments[index], "succeeded", payments[index]);
    expect(await borrower.getLoan()).toMatchObject({
      status,
      outstanding,
      payoff,
      installments: expectedInstallments,
    });
  }
  expect(await findDiscrepancies(world)).toEqual([]);
});

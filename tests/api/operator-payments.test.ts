import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createDeposit } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { readNotifications } from "../support/notifications.ts";
import { readRepayment, reportOutcome, reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

/** On 2027-02-20, Luz is five days late on ₱2,120. */
async function createLateBorrower() {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await world.setClock("2027-02-20");
  return { world, luz };
}

async function recordPayment(
  world,
  account,
  { pesos = "2120", paidOn = "2027-02-15", reference = "OR-0001" } = {},
) {
  const [payment] = await world.runSql("select ops.record_payment($1, $2, $3, $4) as id", [
    account.id,
    pesos,
    paidOn,
    reference,
  ]);
  return payment;
}

test("a recorded payment counts from the day that the operator gives", async () => {
  const { world, luz } = await createLateBorrower();
  const payment = await recordPayment(world, luz.loan);
  expect(await readRepayment(luz.customer, payment)).toMatchObject({
    status: "succeeded",
    providerRef: "OR-0001",
    receipt: { effectiveDate: "2027-02-15", lifted: { penalty: 106_00 } },
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a payment recorded with a future date counts from today", async () => {
  const { world, luz } = await createLateBorrower();
  const payment = await recordPayment(world, luz.loan, { paidOn: "2072-02-15" });
  expect((await readRepayment(luz.customer, payment)).receipt.effectiveDate).toBe("2027-02-20");
});

test("a recorded payment can fund a deposit", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  await recordPayment(world, deposit, { pesos: "10000", paidOn: "2027-01-15" });
  expect(await luz.api.get(`/deposits/${deposit.id}`)).toMatchObject({ status: "active" });
});

test("one reference cannot be recorded twice", async () => {
  const { world, luz } = await createLateBorrower();
  await recordPayment(world, luz.loan);
  await expect(recordPayment(world, luz.loan)).rejects.toThrow("already has the reference OR-0001");
});

test.each([
  [{ pesos: "0" }, "amount cannot be 0"],
  [{ pesos: "100.001" }, "at most two decimals"],
  [{ paidOn: "2026-02-15" }, "on or after 2027-01-15"],
  [{ paidOn: null }, "Give the day of the payment"],
  [{ reference: null }, "reference is empty"],
])("recording a payment with %j says what to do instead", async (mistake, expectedMessage) => {
  const { world, luz } = await createLateBorrower();
  await expect(recordPayment(world, luz.loan, mistake)).rejects.toThrow(expectedMessage);
});

test("after a reversal, the loan and the books are as if the payment had never been made", async () => {
  const { world, luz } = await createLateBorrower();
  const expectedLoan = await luz.getLoan();
  const expectedBalances = await readLedgerBalances(world);
  await reversePayment(world, await luz.payLoan(expectedLoan.payoff));
  expect(await luz.getLoan()).toEqual(expectedLoan);
  expect(await readLedgerBalances(world)).toEqual(expectedBalances);
});

test("the customer is told of a reversal", async () => {
  const { world, luz } = await createLateBorrower();
  await reversePayment(world, await luz.payLoan(500_00));
  expect(await readNotifications(luz.customer, "payment_result")).toMatchObject([
    { status: "reversed" },
    { status: "succeeded" },
  ]);
});

test("a repeated webhook does not credit a reversed payment again", async () => {
  const { world, luz } = await createLateBorrower();
  const repayment = await luz.payLoan(500_00);
  await reversePayment(world, repayment);
  await reportOutcome(world, repayment, "succeeded");
  expect(await readRepayment(luz.customer, repayment)).toMatchObject({ status: "reversed" });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a pending payment cannot be reversed", async () => {
  const { world, luz } = await createLateBorrower();
  await expect(reversePayment(world, await luz.startPayment(500_00))).rejects.toThrow("is pending");
});

test("a payment reversed before due work reaches it is never credited", async () => {
  const { world, luz } = await createLateBorrower();
  const expectedLoan = await luz.getLoan();
  await world.runSql(
    "select ops.reverse_payment(ops.record_payment($1, 500, '2027-02-15', 'OR-0001'), 'Wrong loan')",
    [luz.loan.id],
  );
  expect(await luz.getLoan()).toEqual(expectedLoan);
  expect(await findDiscrepancies(world)).toEqual([]);
});

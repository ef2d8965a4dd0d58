import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { openDeposit, toFundingRequest } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { completePayment, reportOutcome, reversePayment } from "../support/payments.ts";
import { countEntries, startRaffle } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createRaffleWorld() {
  const world = await createTestWorld();
  await startRaffle(world, { drawAt: "2027-01-31 18:00" });
  return world;
}

test("a loan, a credit line and a funded deposit each earn one entry", async () => {
  const world = await createRaffleWorld();
  const { customer } = await createBorrower(world);
  await createLineHolder(world, { customer });
  await openDeposit(world, customer);

  expect(await countEntries(customer)).toEqual({ login: 1, repayment: 0, new_product: 3 });
});

test("a deposit funded again after a reversal earns no second entry", async () => {
  const world = await createRaffleWorld();
  const customer = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, customer);
  await reversePayment(world, deposit.funding);
  await world.setClock("2027-01-20");

  await completePayment(world, customer, toFundingRequest(deposit));

  expect(await countEntries(customer)).toMatchObject({ new_product: 1 });
});

test("five payments at once on one loan earn one entry", async () => {
  const { customer, payLoan } = await createBorrower(await createRaffleWorld());

  await Promise.all(Array.from({ length: 5 }, () => payLoan(fromPesos(100))));

  expect(await countEntries(customer)).toMatchObject({ repayment: 1 });
});

test("a loan and a line paid on the same day each earn an entry", async () => {
  const world = await createRaffleWorld();
  const { customer, payLoan } = await createBorrower(world);
  const { makePurchase, payLine } = await createLineHolder(world, { customer });
  await makePurchase(fromPesos(1000));

  await payLoan(fromPesos(100));
  await payLine(fromPesos(100));

  expect(await countEntries(customer)).toMatchObject({ repayment: 2 });
});

test("a failed payment earns nothing", async () => {
  const world = await createRaffleWorld();
  const { customer, startPayment } = await createBorrower(world);

  await reportOutcome(world, await startPayment(fromPesos(100)), "failed");

  expect(await countEntries(customer)).toMatchObject({ repayment: 0 });
});

test("a payment confirmed after midnight leaves the new day's entry to be earned", async () => {
  const world = await createRaffleWorld();
  const { customer, startPayment, payLoan } = await createBorrower(world);
  await world.setClock("2027-01-20 23:58");
  const repayment = await startPayment(fromPesos(100));
  await world.setClock("2027-01-21 00:20");
  await reportOutcome(world, repayment, "succeeded");

  await payLoan(fromPesos(100));

  expect(await countEntries(customer)).toMatchObject({ repayment: 2 });
});

test("late confirmation of a payment adds no entry to a closed raffle", async () => {
  const world = await createRaffleWorld();
  const { customer, startPayment } = await createBorrower(world);
  await world.setClock("2027-01-31 17:58");
  const repayment = await startPayment(fromPesos(100));
  await world.setClock("2027-01-31 18:20");

  await reportOutcome(world, repayment, "succeeded");

  expect(await countEntries(customer)).toMatchObject({ repayment: 0 });
});

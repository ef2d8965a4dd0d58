import { ACTIVITY_TYPES } from "@lending/core/activity.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { readAllPages } from "../support/pages.ts";
import { reportOutcome } from "../support/payments.ts";
import { startRaffle } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

async function readActivity(customer, query = "") {
  return (await customer.api.get(`/activity${query}`)).items;
}

/** Gives one customer exactly one item of each type. */
async function createHistory(world) {
  const raffleId = await startRaffle(world, { drawAt: "2027-01-16" });
  const customer = await createVerifiedCustomer(world);
  await world.setClock("2027-01-17");
  const { store, loan, confirmation, payLoan } = await createBorrower(world, { customer });
  const repayment = await payLoan(fromPesos(2120));
  const { line, makePurchase } = await createLineHolder(world, { customer, store });
  const { creditTxnId } = await makePurchase(fromPesos(2500));
  await store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount: loan.principal });
  const payout = await requestPayout(customer);
  return { customer, raffleId, store, loan, repayment, line, creditTxnId, payout };
}

test("lists every type newest first, with the ids that open its detail", async () => {
  const { customer, raffleId, store, loan, repayment, line, creditTxnId, payout } = await createHistory(
    await createTestWorld(),
  );

  expect(await readActivity(customer)).toMatchObject([
    { type: "payout", payoutId: payout.id, amount: fromPesos(2120), status: "requested" },
    { type: "refund", accountId: loan.id, product: "product", amount: fromPesos(12_000) },
    { type: "cashback", creditLineId: line.id, creditTxnId, amount: fromPesos(25) },
    { type: "purchase", creditTxnId, storeName: store.name, amount: fromPesos(2500) },
    { type: "repayment", repaymentId: repayment.id, amount: fromPesos(2120), status: "succeeded" },
    { type: "disbursement", loanId: loan.id, storeName: store.name, amount: fromPesos(12_000) },
    { type: "raffle_entry", raffleId, reason: "login" },
  ]);
});

test("each filter lists only its own type", async () => {
  const { customer } = await createHistory(await createTestWorld());

  for (const type of ACTIVITY_TYPES) {
    expect(await readActivity(customer, `?kind=${type}`)).toMatchObject([{ type }]);
  }
});

test("lists nothing of another customer's", async () => {
  const world = await createTestWorld();
  await createHistory(world);

  expect(await readActivity(await signIn(world))).toEqual([]);
});

test("a repayment is one item, whose status follows the payment", async () => {
  const world = await createTestWorld();
  const { customer, startPayment } = await createBorrower(world);
  const repayment = await startPayment(fromPesos(2120));
  expect(await readActivity(customer, "?kind=repayment")).toMatchObject([{ status: "pending" }]);

  await reportOutcome(world, repayment, "failed");

  expect(await readActivity(customer, "?kind=repayment")).toMatchObject([{ status: "failed" }]);
});

test("a purchase beyond the month's cap has no cashback item", async () => {
  const { customer, makePurchase } = await createLineHolder(await createTestWorld(), {
    creditLimit: 250_000,
  });
  await makePurchase(fromPesos(125_000));
  await makePurchase(fromPesos(1000));

  expect(await readActivity(customer, "?kind=cashback")).toMatchObject([{ amount: fromPesos(1250) }]);
});

test("a cashback item shows what a refund left of it", async () => {
  const { customer, makePurchase, refundPurchase } = await createLineHolder(await createTestWorld());
  await refundPurchase(await makePurchase(fromPesos(1000)), fromPesos(400));

  expect(await readActivity(customer, "?kind=cashback")).toMatchObject([
    { amount: fromPesos(10), amountAfterRefunds: fromPesos(6) },
  ]);
});

test("pages of mixed types neither repeat nor skip an item", async () => {
  const { customer, makePurchase, payLine } = await createLineHolder(await createTestWorld());
  const expectedItems = [];
  for (let index = 1; index <= 40; index++) {
    const amount = fromPesos(100 * index);
    await makePurchase(amount);
    expectedItems.unshift({ type: "cashback", amount: amount / 100 }, { type: "purchase", amount });
    await payLine(amount - amount / 100);
    expectedItems.unshift({ type: "repayment", amount: amount - amount / 100 });
  }

  const pages = await readAllPages(customer.api, "/activity");

  expect(pages).toHaveLength(3);
  expect(pages.flat()).toMatchObject(expectedItems);
  expect(new Set(pages.flat().map((item) => item.id)).size).toBe(expectedItems.length);
});

test("an unknown kind is refused by name", async () => {
  const customer = await signIn(await createTestWorld());

  expect(await customer.api.send("GET", "/activity?kind=lottery")).toMatchObject({
    status: 400,
    body: { errors: [{ field: "kind" }] },
  });
});

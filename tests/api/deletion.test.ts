import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createApprovedApplication } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import {
  createDeposit,
  openDeposit,
  overfundDeposit,
  recordPayout,
  requestPayout,
  toFundingRequest,
} from "../support/deposits.ts";
import { connectLive } from "../support/live.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { createTestWorld } from "../support/test-world.ts";

function sendDeletion(customer) {
  return customer.api.send("DELETE", "/me");
}

test("deletion is refused while a loan has a balance", async () => {
  const { customer } = await createBorrower(await createTestWorld());
  const { body } = await sendDeletion(customer);
  expect(body).toMatchObject({ status: 409, code: "deletion_loan_balance", amount: fromPesos(12_000) });
});

test("deletion is refused while a written-off loan has a balance", async () => {
  const world = await createTestWorld();
  const { customer, loan } = await createBorrower(world);
  await world.setClock("2027-09-01");
  await world.runSql("select ops.write_off_loan($1, 'Unpaid for six months')", [loan.id]);
  expect((await sendDeletion(customer)).body).toMatchObject({ code: "deletion_loan_balance" });
});

test("deletion is refused while the credit line has a balance", async () => {
  const { customer, makePurchase } = await createLineHolder(await createTestWorld());
  await makePurchase(fromPesos(1000));
  const { body } = await sendDeletion(customer);
  expect(body).toMatchObject({ code: "deletion_credit_balance", amount: fromPesos(990) });
});

test("deletion is refused while a deposit holds money", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await openDeposit(world, customer);
  const { body } = await sendDeletion(customer);
  expect(body).toMatchObject({ code: "deletion_deposit_balance", amount: fromPesos(10_000) });
});

test("deletion is refused while money is owed to the customer", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  const deposit = await overfundDeposit(world, customer);
  await recordPayout(world, await requestPayout(customer, deposit.id));
  const { body } = await sendDeletion(customer);
  expect(body).toMatchObject({ code: "deletion_money_owed", amount: fromPesos(10_000) });
});

test("deletion is refused while a payment is pending", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());
  await customer.api.post("/repayments", toFundingRequest(await createDeposit(customer)));
  expect((await sendDeletion(customer)).body).toMatchObject({ code: "deletion_payment_pending" });
});

test("deletion is refused while a payout is pending", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await requestPayout(customer, (await openDeposit(world, customer)).id);
  expect((await sendDeletion(customer)).body).toMatchObject({ code: "deletion_payout_pending" });
});

test("a customer who has paid off their loan can delete their account", async () => {
  const world = await createTestWorld();
  const { customer, loan, payLoan } = await createBorrower(world);
  await payLoan(loan.payoff);
  expect((await sendDeletion(customer)).status).toBe(204);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("deletion ends every sign-in", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const otherPhone = await signIn(world, customer.phone);
  const live = await connectLive(world, otherPhone);
  await customer.api.delete("/me");
  expect(await live.closed).toBe(4401);
  for (const { refreshToken } of [customer, otherPhone]) {
    expect((await world.api.send("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
  }
});

test("deletion cancels open applications and an unfunded deposit", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await customer.api.post("/applications", { product: "credit" });
  await createDeposit(customer);
  await customer.api.delete("/me");
  expect(await world.runSql("select status from applications")).toEqual([
    { status: "cancelled" },
    { status: "cancelled" },
  ]);
});

test("deletion voids a purchase code and a credit code", async () => {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world);
  const { purchaseCode } = await createApprovedApplication(world, customer, request);
  const { createCode } = await createLineHolder(world, { customer, store });
  const { code: creditCode } = await createCode(fromPesos(500));
  await customer.api.delete("/me");
  for (const code of [purchaseCode, creditCode]) {
    expect((await store.api.send("POST", "/pos/lookups", { code })).body).toMatchObject({
      code: "purchase_code_void",
    });
  }
});

test("deletion closes the credit line", async () => {
  const world = await createTestWorld();
  const { customer } = await createLineHolder(world);
  await customer.api.delete("/me");
  expect(await world.runSql("select status from credit_lines")).toEqual([{ status: "closed" }]);
});

test("of a deletion and a purchase at once, exactly one succeeds", async () => {
  const world = await createTestWorld();
  const amount = fromPesos(500);
  for (let round = 0; round < 5; round += 1) {
    const { customer, store, createCode } = await createLineHolder(world);
    const { code } = await createCode(amount);
    const responses = await Promise.all([
      store.api.send("POST", "/pos/confirmations", { code, amount }),
      sendDeletion(customer),
    ]);
    expect(responses.filter(({ status }) => status < 300)).toHaveLength(1);
  }
});

test("deletion frees the number for a new, empty account", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await customer.api.delete("/me");
  const { user } = await signIn(world, customer.phone);
  expect(user.id).not.toBe(customer.id);
  expect(user).toMatchObject({ fullName: null, kycStatus: "none" });
});

import { createHomeLoader } from "@lending/server/features/home/stored-home.ts";
import { expect, test } from "vitest";
import { createApprovedApplication } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, PROFILE, signIn } from "../support/customers.ts";
import { openDeposit } from "../support/deposits.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { PRIZES, startRaffle } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

async function setClockWithoutDueWork(world, manilaTime) {
  await world.server.scheduler.stop();
  await world.server.clock.setTime(parseManilaTime(manilaTime));
}

test("a newly verified customer has the four offers and no balances", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  expect(await luz.api.get("/home")).toEqual({
    fullName: PROFILE.fullName,
    kycStatus: "verified",
    accounts: [],
    applications: [],
    pendingRepayments: [],
    owedToYou: 0,
    owedCauses: [],
    pendingPayout: null,
    offeredProducts: ["product", "credit", "moto", "deposit"],
    raffle: null,
    unreadCount: 1,
  });
});

test("accounts are listed most urgent first", async () => {
  const world = await createTestWorld();
  const { customer, loan } = await createBorrower(world);
  await world.setClock("2027-01-20");
  const laterBorrowing = await createBorrower(world, { customer });
  const deposit = await openDeposit(world, customer);
  expect((await customer.api.get("/home")).accounts).toMatchObject([
    { id: loan.id, balance: 12_720_00, nextDue: { dueDate: "2027-02-15", amount: 2_120_00 } },
    { id: laterBorrowing.loan.id, nextDue: { dueDate: "2027-02-20" } },
    { id: deposit.id, balance: 10_000_00, nextDue: null },
  ]);
});

test("a late loan's next due covers every late installment and penalty", async () => {
  const world = await createTestWorld();
  const { customer } = await createBorrower(world);
  await world.setClock("2027-03-16");
  const [account] = (await customer.api.get("/home")).accounts;
  expect(account.nextDue).toMatchObject({ dueDate: "2027-02-15", amount: 4_452_00 });
});

test("a paid loan leaves Home", async () => {
  const luz = await createBorrower(await createTestWorld());
  await luz.payLoan(luz.loan.payoff);
  expect((await luz.customer.api.get("/home")).accounts).toEqual([]);
});

test("Home refreshes a position that due work has not reached", async () => {
  const world = await createTestWorld();
  const { customer } = await createBorrower(world);
  await setClockWithoutDueWork(world, "2027-02-16 00:01");
  const [account] = (await customer.api.get("/home")).accounts;
  expect(account.card).toMatchObject({ status: "overdue", unpaidPenalty: 106_00 });
});

test("an approved application is listed without its purchase code", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const application = await createApprovedApplication(world, customer, request);
  const home = await customer.api.get("/home");
  expect(home.applications).toMatchObject([{ id: application.id, status: "approved" }]);
  expect(new Date(home.applications[0].codeExpiresAt)).toEqual(new Date(application.codeExpiresAt));
  expect(JSON.stringify(home)).not.toContain(application.purchaseCode);
});

test("an application leaves Home when its code expires, even before due work runs", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  await createApprovedApplication(world, customer, request);
  await setClockWithoutDueWork(world, "2027-01-16 10:05");
  expect((await customer.api.get("/home")).applications).toEqual([]);
});

test("a pending repayment is listed with its account", async () => {
  const luz = await createBorrower(await createTestWorld());
  const { id } = await luz.startPayment(500_00);
  expect((await luz.customer.api.get("/home")).pendingRepayments).toEqual([
    { id, accountId: luz.loan.id, amount: 500_00 },
  ]);
});

test("what was paid on a refunded loan is owed, with the refund as its cause", async () => {
  const luz = await createBorrower(await createTestWorld());
  await luz.payLoan(500_00);
  await luz.store.api.post("/pos/refunds", { confirmationId: luz.confirmation.id, amount: 12_000_00 });
  expect(await luz.customer.api.get("/home")).toMatchObject({
    owedToYou: 500_00,
    owedCauses: [{ cause: "refund" }],
  });
});

test.each([
  ["update ops.settings set credit_issuer_id = null", ["product", "moto", "deposit"]],
  ["delete from ops.product_plans", ["credit", "moto", "deposit"]],
  ["delete from ops.deposit_rates", ["product", "credit", "moto"]],
])("after %j, Home offers %j", async (statement, expected) => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await world.runSql(statement);
  expect((await luz.api.get("/home")).offeredProducts).toEqual(expected);
});

test("the raffle shows until its draw", async () => {
  const world = await createTestWorld();
  const id = await startRaffle(world, { drawAt: "2027-03-31 18:00" });
  const luz = await signIn(world);
  expect((await luz.api.get("/home")).raffle).toMatchObject({ id, topPrize: PRIZES[0], entryCount: 1 });
  await world.setClock("2027-03-31 18:00");
  expect((await luz.api.get("/home")).raffle).toBeNull();
});

test("dues cover every product, oldest first, and omit what is paid", async () => {
  const world = await createTestWorld();
  const { customer, loan, store, payLoan } = await createBorrower(world);
  const { line, makePurchase } = await createLineHolder(world, { customer, statementDay: 20 });
  await makePurchase(500_00);
  await payLoan(2_240_00);
  await world.setClock("2027-01-21");
  const { dues } = await customer.api.get("/dues");
  expect(dues.slice(0, 3)).toMatchObject([
    { accountId: line.id, product: "credit", dueDate: "2027-02-20", amount: 495_00, storeName: null },
    {
      accountId: loan.id,
      product: "product",
      dueDate: "2027-03-15",
      amount: 2_000_00,
      storeName: store.name,
    },
    { accountId: loan.id, dueDate: "2027-04-15", amount: 2_120_00 },
  ]);
});

test("Home and dues hold nothing of another customer's", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await luz.startPayment(500_00);
  await luz.customer.api.post("/applications", { product: "credit" });
  const { api } = await signIn(world);
  expect(await api.get("/home")).toMatchObject({
    accounts: [],
    applications: [],
    pendingRepayments: [],
    unreadCount: 0,
  });
  expect(await api.get("/dues")).toEqual({ dues: [] });
});

test("reads that share a statement each get their own customer's Home", async () => {
  const world = await createTestWorld();
  const ana = await createVerifiedCustomer(world, { fullName: "Ana Sampol" });
  const ben = await createVerifiedCustomer(world, { fullName: "Ben Kunwari" });
  const homes = await createHomeLoader(world.server.context).loadMany([ben.id, ana.id, ben.id, ben.id]);
  expect(homes.map((home) => home.fullName)).toEqual([
    "Ben Kunwari",
    "Ana Sampol",
    "Ben Kunwari",
    "Ben Kunwari",
  ]);
});

import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { createDeposit, openDeposit, requestPayout, toFundingRequest } from "../support/deposits.ts";
import { readNotifications } from "../support/notifications.ts";
import { reportOutcome } from "../support/payments.ts";
import { startRaffle } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

test("a new deposit awaits funding and shows its projected interest", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  expect(await createDeposit(luz)).toMatchObject({
    status: "awaiting_funding",
    openedAt: null,
    grossInterest: 500_00,
    tax: 100_00,
    netInterest: 400_00,
  });
});

test("funding opens the deposit", async () => {
  const world = await createTestWorld();
  const deposit = await openDeposit(world, await createVerifiedCustomer(world));
  expect(deposit).toMatchObject({ status: "active", openedAt: "2027-01-15", maturesAt: "2028-01-15" });
  expect(await readLedgerBalances(world)).toEqual({ cash: 10_000_00, deposits: -10_000_00 });
});

test("a deposit's application is approved at once and converted by its funding", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  expect(await luz.api.get(`/applications/${deposit.id}`)).toMatchObject({ status: "approved" });
  await reportOutcome(world, await luz.api.post("/repayments", toFundingRequest(deposit)), "succeeded");
  expect(await luz.api.get(`/applications/${deposit.id}`)).toMatchObject({ status: "converted" });
});

test("funding confirmed the next day opens the deposit on the payment's day", async () => {
  const world = await createTestWorld({ startAt: "2027-01-15 23:50" });
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  const repayment = await luz.api.post("/repayments", toFundingRequest(deposit));
  await world.setClock("2027-01-16");
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-01-16 00:05" });
  expect(await luz.api.get(`/deposits/${deposit.id}`)).toMatchObject({ openedAt: "2027-01-15" });
});

test("funding that started before the rate changed keeps the old rate", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  const repayment = await luz.api.post("/repayments", toFundingRequest(deposit));
  await world.runSql("update ops.deposit_rates set annual_rate = 0.04");
  await reportOutcome(world, repayment, "succeeded");
  expect(await luz.api.get(`/deposits/${deposit.id}`)).toMatchObject({
    status: "active",
    annualRate: "0.05",
  });
});

test("of six fundings that succeed at once, one opens the deposit and five are owed back", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const request = toFundingRequest(await createDeposit(luz));
  const repayments = await Promise.all(Array.from({ length: 6 }, () => luz.api.post("/repayments", request)));
  await Promise.all(repayments.map((repayment) => reportOutcome(world, repayment, "succeeded")));
  expect(await luz.api.get("/home")).toMatchObject({
    accounts: [{ balance: 10_000_00 }],
    owedToYou: 50_000_00,
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("funding earns a new_product raffle entry and no repayment entry", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  await startRaffle(world);
  await openDeposit(world, luz);
  expect((await luz.api.get("/raffle/entries")).items).toMatchObject([{ reason: "new_product" }]);
});

test("maturity books the interest and its tax at 00:00 in Manila", async () => {
  const world = await createTestWorld();
  await openDeposit(world, await createVerifiedCustomer(world));
  await world.setClock("2028-01-14 23:59");
  expect(await readLedgerBalances(world)).toEqual({ cash: 10_000_00, deposits: -10_000_00 });
  await world.setClock("2028-01-15 00:01");
  expect(await readLedgerBalances(world)).toEqual({
    cash: 10_000_00,
    deposits: -10_400_00,
    deposit_interest_expense: 500_00,
    withholding_tax_payable: -100_00,
  });
});

test("maturity is announced once", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz);
  await world.setClock("2028-01-15");
  await requestPayout(luz, deposit.id);
  expect(await readNotifications(luz, "deposit_matured")).toMatchObject([
    { depositId: deposit.id, amount: 10_400_00 },
  ]);
});

test("discarding an unfunded deposit allows another", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  const discarded = await createDeposit(luz);
  await luz.api.delete(`/deposits/${discarded.id}`);
  await createDeposit(luz);
  expect((await luz.api.get("/deposits")).items).toMatchObject([
    { status: "awaiting_funding" },
    { status: "discarded" },
  ]);
});

test("money that arrives for a discarded deposit is owed back", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  const repayment = await luz.api.post("/repayments", toFundingRequest(deposit));
  await luz.api.delete(`/deposits/${deposit.id}`);
  await reportOutcome(world, repayment, "succeeded");
  expect(await luz.api.get("/home")).toMatchObject({
    accounts: [],
    owedCauses: [{ accountId: deposit.id, cause: "extra_deposit_money", amount: 10_000_00 }],
  });
});

import { expect, test } from "vitest";
import { blockByLocation, createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import {
  createDeposit,
  DEPOSIT_TERMS,
  openDeposit,
  PAYOUT_DESTINATION,
  toFundingRequest,
} from "../support/deposits.ts";
import { createTestWorld } from "../support/test-world.ts";

test.each([
  [{ principal: 4_999_00 }, { code: "deposit_below_minimum", minimum: 5_000_00 }],
  [{ principal: 50_000_000_01 }, { code: "deposit_over_maximum", maximum: 50_000_000_00 }],
  [{ annualRate: "0.06" }, { code: "rate_changed", offeredRate: "0.05" }],
  [{ termMonths: 7 }, { code: "term_not_offered" }],
  [{ termMonths: 61 }, { code: "invalid_request", errors: [{ field: "termMonths" }] }],
])("a deposit with %j is refused", async (overrides, expected) => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  const response = await luz.api.send("POST", "/deposits", { ...DEPOSIT_TERMS, ...overrides });
  expect(response.body).toMatchObject(expected);
});

test("a deposit needs verified KYC", async () => {
  const luz = await signIn(await createTestWorld());
  await submitKyc(luz);
  await expect(createDeposit(luz)).rejects.toThrow("kyc_not_verified");
});

test("a customer blocked by location cannot create a deposit", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  await blockByLocation(world, luz);
  await expect(createDeposit(luz)).rejects.toThrow("location_blocked");
});

test("a second unfunded deposit is refused, naming the first", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  const deposit = await createDeposit(luz);
  const response = await luz.api.send("POST", "/deposits", DEPOSIT_TERMS);
  expect(response.body).toMatchObject({ code: "application_already_open", applicationId: deposit.id });
});

test("funding must be the whole principal", async () => {
  const luz = await createVerifiedCustomer(await createTestWorld());
  const request = { ...toFundingRequest(await createDeposit(luz)), amount: 5_000_00 };
  const response = await luz.api.send("POST", "/repayments", request);
  expect(response.body).toMatchObject({ code: "funding_amount_mismatch", principal: 10_000_00 });
});

test("funding cannot start once the rate has changed", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await createDeposit(luz);
  await world.runSql("update ops.deposit_rates set annual_rate = 0.04");
  const response = await luz.api.send("POST", "/repayments", toFundingRequest(deposit));
  expect(response.body).toMatchObject({ code: "rate_changed", offeredRate: "0.04" });
});

test("a funded deposit takes no further payment", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const request = toFundingRequest(await openDeposit(world, luz));
  await expect(luz.api.post("/repayments", request)).rejects.toThrow("nothing_to_pay");
});

test("a funded deposit cannot be discarded", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz);
  await expect(luz.api.delete(`/deposits/${deposit.id}`)).rejects.toThrow("deposit_already_funded");
});

test("another customer's deposit is a 404", async () => {
  const world = await createTestWorld();
  const deposit = await openDeposit(world, await createVerifiedCustomer(world));
  const { api } = await createVerifiedCustomer(world);
  const responses = await Promise.all([
    api.send("GET", `/deposits/${deposit.id}`),
    api.send("DELETE", `/deposits/${deposit.id}`),
    api.send("POST", "/repayments", toFundingRequest(deposit)),
    api.send("POST", "/payouts", { ...PAYOUT_DESTINATION, depositId: deposit.id }),
  ]);
  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { blockByLocation, DUBAI, MANILA, requestOtp, signIn } from "../support/customers.ts";
import { DEPOSIT_TERMS } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { PHONE } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Signs in from each location in turn, and returns the last session. `undefined` is an unknown location. */
async function signInFrom(world, locations) {
  let session;
  for (const location of locations) session = await signIn(world, PHONE, { location });
  return session!;
}

async function signInWithForeignAddress(world) {
  const body = { phone: PHONE, code: await requestOtp(world, PHONE) };
  return world.api.post("/auth/verify-otp", body, { "x-forwarded-for": "8.8.8.8" });
}

test.each([
  ["one sign-in abroad does not block", [DUBAI], false],
  ["two sign-ins abroad in a row block", [DUBAI, DUBAI], true],
  ["a sign-in in the Philippines resets the count", [DUBAI, MANILA, DUBAI], false],
  ["a sign-in in the Philippines lifts the block", [DUBAI, DUBAI, MANILA], false],
  ["an unknown location does not count as abroad", [DUBAI, undefined], false],
  ["an unknown location does not reset the count", [DUBAI, undefined, DUBAI], true],
  ["an unknown location does not lift the block", [DUBAI, DUBAI, undefined], true],
])("%s", async (_name, locations, isLocationBlocked) => {
  const { user } = await signInFrom(await createTestWorld(), locations);
  expect(user).toMatchObject({ isLocationBlocked });
});

test("with no position, the IP address from a trusted proxy decides", async () => {
  const world = await createTestWorld({ environment: { TRUST_PROXY: "127.0.0.1" } });
  await signInWithForeignAddress(world);
  expect((await signInWithForeignAddress(world)).user.isLocationBlocked).toBe(true);
});

test("a forwarded IP address is ignored when no proxy is trusted", async () => {
  const world = await createTestWorld();
  await signInWithForeignAddress(world);
  expect((await signInWithForeignAddress(world)).user.isLocationBlocked).toBe(false);
});

test.each([
  ["in the Philippines lifts the block", MANILA, false],
  ["abroad keeps the block", DUBAI, true],
  ["with an unknown location keeps the block", undefined, true],
])("checking again %s", async (_name, location, isLocationBlocked) => {
  const customer = await signInFrom(await createTestWorld(), [DUBAI, DUBAI]);
  expect(await customer.api.post("/auth/check-location", { location })).toMatchObject({ isLocationBlocked });
});

test("checking again abroad does not count as a second sign-in", async () => {
  const customer = await signInFrom(await createTestWorld(), [DUBAI]);
  expect(await customer.api.post("/auth/check-location", { location: DUBAI })).toMatchObject({
    isLocationBlocked: false,
  });
});

test("the block refuses applications, deposits and payment codes", async () => {
  const world = await createTestWorld();
  const { customer } = await createLineHolder(world);
  await blockByLocation(world, customer);
  const requests = {
    "/applications": MOTO_LOAN_REQUEST,
    "/deposits": DEPOSIT_TERMS,
    "/credit-line/codes": { amount: fromPesos(500) },
  };
  for (const [path, request] of Object.entries(requests)) {
    expect((await customer.api.send("POST", path, request)).body).toMatchObject({
      status: 403,
      code: "location_blocked",
    });
  }
});

test("a blocked customer can still repay and view a loan", async () => {
  const world = await createTestWorld();
  const borrower = await createBorrower(world);
  await blockByLocation(world, borrower.customer);
  await borrower.payLoan(fromPesos(2120));
  expect(await borrower.getLoan()).toMatchObject({ outstanding: fromPesos(10_600) });
});

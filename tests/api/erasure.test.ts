import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createVerifiedCustomer, listPhotoFiles, PROFILE } from "../support/customers.ts";
import { readDatabaseContents } from "../support/database-contents.ts";
import { openDeposit, PAYOUT_DESTINATION, recordPayout, requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { PHONE } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

const PERSONAL_DETAILS = [
  PHONE,
  PROFILE.fullName,
  PROFILE.birthDate,
  PROFILE.street,
  PROFILE.barangayCode,
  PAYOUT_DESTINATION.accountNumber,
];

/** On 2027-01-15 a customer borrows, repays, saves, withdraws and deletes their account. */
async function createWorldWithDeletedCustomer() {
  const world = await createTestWorld({ startAt: "2027-01-15" });
  const customer = await createVerifiedCustomer(world, { phone: PHONE });
  const { loan, payLoan } = await createBorrower(world, { customer });
  await payLoan(loan.payoff);
  const deposit = await openDeposit(world, customer);
  await recordPayout(world, await requestPayout(customer, deposit.id));
  await customer.api.delete("/me");
  return world;
}

/** Searches every table of the product, so that a new copy of a detail cannot escape erasure. */
async function findStoredDetails(world) {
  const contents = JSON.stringify(await readDatabaseContents(world));
  return PERSONAL_DETAILS.filter((detail) => contents.includes(detail));
}

test("personal details and photos are retained for five years", async () => {
  const world = await createWorldWithDeletedCustomer();
  await world.setClock("2032-01-15 23:59");
  expect(await findStoredDetails(world)).toEqual(PERSONAL_DETAILS);
  expect(await listPhotoFiles(world)).toHaveLength(2);
});

test("personal details and photos are erased when retention ends", async () => {
  const world = await createWorldWithDeletedCustomer();
  await world.setClock("2032-01-16 00:01");
  expect(await findStoredDetails(world)).toEqual([]);
  expect(await listPhotoFiles(world)).toEqual([]);
});

test("the books agree after erasure", async () => {
  const world = await createWorldWithDeletedCustomer();
  await world.setClock("2032-01-16 00:01");
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("erasure leaves a newer account on the same number alone", async () => {
  const world = await createWorldWithDeletedCustomer();
  const newCustomer = await createVerifiedCustomer(world, { phone: PHONE });
  const user = await newCustomer.api.get("/me");
  await world.setClock("2032-01-16 00:01");
  expect(await newCustomer.api.get("/me")).toEqual(user);
  expect(await listPhotoFiles(world)).toHaveLength(2);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, type Customer } from "../support/customers.ts";
import { openDeposit, overfundDeposit, recordPayout, requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import type { World } from "../support/world.ts";
import type { AppDriver } from "./support/app-driver.ts";
import { test } from "./support/fixtures.ts";

interface RefusalCase {
  cause: string;
  expectedMessage: string;
  setUpCause: (world: World, customer: Customer) => Promise<unknown>;
}

const REFUSAL_CASES: RefusalCase[] = [
  {
    cause: "a loan balance",
    expectedMessage: "Your loans have ₱12,000.00 left to pay",
    setUpCause: (world, customer) => createBorrower(world, { customer }),
  },
  {
    cause: "a credit balance",
    expectedMessage: "Your credit line has ₱990.00 left to pay",
    setUpCause: async (world, customer) => {
      const { makePurchase } = await createLineHolder(world, { customer });
      await makePurchase(fromPesos(1000));
    },
  },
  { cause: "a deposit", expectedMessage: "Your time deposits hold ₱10,000.00", setUpCause: openDeposit },
  {
    cause: "money owed to the customer",
    expectedMessage: "We owe you ₱10,000.00",
    setUpCause: async (world, customer) => {
      const deposit = await overfundDeposit(world, customer);
      await recordPayout(world, await requestPayout(customer, deposit.id));
    },
  },
  {
    cause: "a pending payment",
    expectedMessage: "A payment is still pending",
    setUpCause: async (world, customer) => {
      const { startPayment } = await createBorrower(world, { customer });
      await startPayment(fromPesos(500));
    },
  },
  {
    cause: "a pending payout",
    expectedMessage: "A payout is still on its way to you",
    setUpCause: async (world, customer) => {
      const deposit = await openDeposit(world, customer);
      await requestPayout(customer, deposit.id);
    },
  },
];

async function requestDeletion(app: AppDriver, customer: Customer) {
  await app.openAs(customer);
  await app.openTab("Account");
  await app.tapButton("Delete account");
  await expect(app.getText("We keep your records for 5 years")).toBeVisible();
  await app.tapButton("Delete my account");
  await app.tapButton("Delete permanently");
}

for (const { cause, expectedMessage, setUpCause } of REFUSAL_CASES) {
  test(`deletion is refused because of ${cause}`, async ({ app, world }) => {
    const customer = await createVerifiedCustomer(world);
    await setUpCause(world, customer);

    await requestDeletion(app, customer);

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test("an accepted deletion returns to Welcome and leaves nothing on the phone", async ({
  app,
  page,
  world,
}) => {
  await requestDeletion(app, await createVerifiedCustomer(world));

  await expect(app.getAlert("Your account was deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await expect.poll(app.readStorage).toEqual({ plain: expect.not.stringContaining("customer."), secure: "" });
});

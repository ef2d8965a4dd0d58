import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import { drawRaffle, PRIZES, startRaffle } from "../support/raffle.ts";
import { test } from "./support/fixtures.ts";

test("opening the app on a new day earns that day's entry", async ({ app, world }) => {
  await startRaffle(world);
  const customer = await createVerifiedCustomer(world);
  await world.setClock("2027-01-16 00:01");

  await app.openAs(customer);

  await expect(app.getCard("Raffle")).toContainText("2 entries");
});

test("each entry says how it was earned", async ({ app, world }) => {
  await startRaffle(world);
  const { customer, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(500));
  await app.openAs(customer);
  await app.tapCard("Raffle");

  await app.tapButton("See each entry");

  await expect(app.getText(/^For /)).toHaveText([
    "For making a payment",
    "For starting a product",
    "For opening the app",
  ]);
});

test("an unverified customer learns that only verified customers can win", async ({ app, world }) => {
  await startRaffle(world);
  await app.openAs(await signIn(world));

  await app.tapCard("Raffle");

  await expect(app.getText("Only verified customers can win")).toBeVisible();
});

test("a winner reaches the prize from the feed", async ({ app, world }) => {
  const raffleId = await startRaffle(world, { drawAt: "2027-01-20 18:00" });
  const customer = await createVerifiedCustomer(world);
  await world.setClock("2027-01-21");
  await drawRaffle(world, raffleId);
  await app.openAs(customer);
  await app.tapCard("Notifications");

  await app.tapCard("You won in the raffle!");

  await expect(app.getText(`Your prize: ${PRIZES[0]}`)).toBeVisible();
});

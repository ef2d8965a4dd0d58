import { expect } from "@playwright/test";
import { signIn } from "../../support/customers.ts";
import { createBorrower } from "../../support/loans.ts";
import { drawRaffle, PRIZES, startRaffle, visitDaily } from "../../support/raffle.ts";
import { defineTour } from "../support/tour.ts";

defineTour("the raffle", async ({ app, world, t, openAs, checkScreen }) => {
  async function openRaffle(customer) {
    await openAs(customer);
    await app.openTab(t("common.tabs.Activity"));
    await app.tapCard(t("activity.row.raffleEntry"));
  }

  const raffleId = await startRaffle(world, { drawAt: "2027-01-31 18:00", prizes: [...PRIZES, PRIZES[2]] });
  const unverifiedCustomer = await signIn(world);
  const { customer } = await createBorrower(world);
  await visitDaily(world, customer, 10);
  await openRaffle(customer);
  await expect(app.getText(t("raffle.rules.draw"))).toBeVisible();
  await checkScreen("raffle");

  await app.tapButton(t("raffle.seeEntries"));
  await expect(app.getText(t("common.yesterday"))).toBeVisible();
  await checkScreen("raffle-entries");

  await world.setClock("2027-02-01");
  await openRaffle(unverifiedCustomer);
  await expect(app.getText(t("raffle.closed"))).toBeVisible();
  await checkScreen("raffle-closed");

  await drawRaffle(world, raffleId);
  await openRaffle(unverifiedCustomer);
  await expect(app.getText(t("raffle.notWon.message"))).toBeVisible();
  await checkScreen("raffle-not-won");

  await openRaffle(customer);
  await expect(app.getText(t("raffle.won.title"))).toBeVisible();
  await checkScreen("raffle-won");
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createLineHolder } from "../../support/credit-line.ts";
import { countUnusedCodes, requestCreditCode } from "../support/credit-line.ts";
import { test } from "../support/fixtures.ts";

test("acceptance check 6: with ₱19,500 of ₱20,000 used, ₱1,000 is declined with ₱500 available", async ({
  app,
  world,
}) => {
  // Cashback would lower the amount used.
  await world.runSql("update ops.settings set cashback_rate = 0");
  const luz = await createLineHolder(world, { creditLimit: 20_000 });
  await luz.makePurchase(fromPesos(19_500));
  await app.openAs(luz.customer);

  await requestCreditCode(app, "1,000");

  await expect(app.getAlert("You have ₱500.00 available")).toBeVisible();
  expect(await countUnusedCodes(world)).toBe(0);
});

test("acceptance check 7: purchases worth ₱1,400 of cashback show a month's total of ₱1,250", async ({
  app,
  world,
}) => {
  const luz = await createLineHolder(world, { creditLimit: 250_000 });
  await luz.makePurchase(fromPesos(100_000));
  await luz.makePurchase(fromPesos(40_000));
  await app.openAs(luz.customer);

  await app.tapCard("Credit line");

  await expect(app.getText("₱1,250.00 of ₱1,250 this month")).toBeVisible();
});

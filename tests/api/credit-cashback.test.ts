import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder, type LineHolder } from "../support/credit-line.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createHolderWithCashback() {
  const world = await createTestWorld({ startAt: "2027-07-20" });
  const luz = await createLineHolder(world, { creditLimit: 250_000 });
  return { world, luz, confirmation: await luz.makePurchase(fromPesos(100_000)) };
}

/** Oldest first. */
async function listCashback({ customer }: LineHolder) {
  const { items } = await customer.api.get("/credit-line/transactions");
  return items.map((item) => item.cashback).toReversed();
}

test("the purchase that crosses the cap earns what is left, and later ones earn nothing", async () => {
  const { luz } = await createHolderWithCashback();

  await luz.makePurchase(fromPesos(40_000));
  await luz.makePurchase(fromPesos(5_000));

  expect(await listCashback(luz)).toEqual([fromPesos(1_000), fromPesos(250), 0]);
  expect((await luz.getLine()).cashbackThisMonth).toBe(fromPesos(1_250));
});

test("the cap starts again at midnight in Manila on the first of the month", async () => {
  const { world, luz } = await createHolderWithCashback();

  await world.setClock("2027-07-31 23:59");
  await luz.makePurchase(fromPesos(40_000));
  await world.setClock("2027-08-01 00:01");
  await luz.makePurchase(fromPesos(40_000));

  expect(await listCashback(luz)).toEqual([fromPesos(1_000), fromPesos(250), fromPesos(400)]);
});

test("closing the line and opening another does not reset the cap", async () => {
  const { world, luz } = await createHolderWithCashback();
  await luz.payLine(fromPesos(99_000));
  await luz.customer.api.delete("/credit-line");
  const reopened = await createLineHolder(world, { customer: luz.customer, creditLimit: 250_000 });

  await reopened.makePurchase(fromPesos(40_000));

  expect(await listCashback(reopened)).toEqual([fromPesos(250)]);
});

test("a refund frees its cashback for later purchases in the month", async () => {
  const { luz, confirmation } = await createHolderWithCashback();

  await luz.refundPurchase(confirmation, fromPesos(10_000));
  await luz.makePurchase(fromPesos(40_000));

  expect(await listCashback(luz)).toEqual([fromPesos(900), fromPesos(350)]);
});

test("a refund lowers the month in which the cashback was earned", async () => {
  const { world, luz, confirmation } = await createHolderWithCashback();
  await world.setClock("2027-08-02");
  await luz.makePurchase(fromPesos(5_000));

  await luz.refundPurchase(confirmation, fromPesos(100_000));

  expect(await world.runSql("select month, earned from cashback_months order by month")).toEqual([
    { month: "2027-07", earned: 0 },
    { month: "2027-08", earned: fromPesos(50) },
  ]);
});

test("a new cashback rate applies only to later purchases", async () => {
  const { world, luz } = await createHolderWithCashback();

  await world.runSql("update ops.settings set cashback_rate = 0.05");
  await luz.makePurchase(fromPesos(1_000));

  expect(await listCashback(luz)).toEqual([fromPesos(1_000), fromPesos(50)]);
});

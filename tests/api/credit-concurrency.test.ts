import { fromPesos, sumAmounts } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder, type LineHolder } from "../support/credit-line.ts";
import { createTestWorld } from "../support/test-world.ts";

const CONCURRENCY = 8;

function runConcurrently<Result>(operation: () => Promise<Result>) {
  return Promise.all(Array.from({ length: CONCURRENCY }, operation));
}

/**
 * A line has one live code, so the closest race is between tills confirming it and the request for the next code.
 * Repeats that race until the line refuses a code.
 */
async function racePurchases({ customer, store }: LineHolder, amount: number) {
  const requestCode = () => customer.api.send("POST", "/credit-line/codes", { amount });
  let codeResponse = await requestCode();
  while (codeResponse.status === 201) {
    const { code } = codeResponse.body;
    const confirmations = runConcurrently(() =>
      store.api.send("POST", "/pos/confirmations", { code, amount }),
    );
    codeResponse = await requestCode();
    for (const { status } of await confirmations) expect(status).toBeOneOf([201, 422]);
  }
  expect(codeResponse.body.code).toBe("over_available");
}

test("purchases racing for the last of the limit never pass it", async () => {
  const world = await createTestWorld();
  const luz = await createLineHolder(world, { creditLimit: 20_000 });

  await racePurchases(luz, fromPesos(6_000));

  expect((await luz.getLine()).used).toBe(3 * fromPesos(5_940));
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("racing purchases never pass the cashback cap", async () => {
  const luz = await createLineHolder(await createTestWorld(), { creditLimit: 250_000 });

  await racePurchases(luz, fromPesos(60_000));

  const { items } = await luz.customer.api.get("/credit-line/transactions");
  expect(items.map((item) => item.cashback)).toEqual([0, fromPesos(50), fromPesos(600), fromPesos(600)]);
});

test("one credit code confirmed 8 times at once makes one purchase", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const { code, amount } = await luz.createCode(fromPesos(1_000));

  const responses = await runConcurrently(() =>
    luz.store.api.send("POST", "/pos/confirmations", { code, amount }),
  );

  expect(responses.filter(({ body }) => body.code === "purchase_code_used")).toHaveLength(CONCURRENCY - 1);
  expect((await luz.getLine()).used).toBe(fromPesos(990));
});

test("racing refunds never return more than the price", async () => {
  const world = await createTestWorld();
  const luz = await createLineHolder(world);
  const { id: confirmationId } = await luz.makePurchase(fromPesos(1_000));

  const responses = await runConcurrently(() =>
    luz.store.api.send("POST", "/pos/refunds", { confirmationId, amount: fromPesos(300) }),
  );

  expect(responses.filter(({ body }) => body.code === "over_refundable")).toHaveLength(CONCURRENCY - 3);
  expect((await luz.getLine()).used).toBe(fromPesos(99));
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a purchase racing with refunds leaves the month's cashback equal to that of its purchases", async () => {
  const luz = await createLineHolder(await createTestWorld(), { creditLimit: 250_000 });
  const confirmation = await luz.makePurchase(fromPesos(120_000));

  await Promise.all([
    luz.makePurchase(fromPesos(100_000)),
    runConcurrently(() => luz.refundPurchase(confirmation, fromPesos(5_000))),
  ]);

  const { items } = await luz.customer.api.get("/credit-line/transactions");
  expect((await luz.getLine()).cashbackThisMonth).toBe(sumAmounts(items.map((item) => item.cashback)));
});

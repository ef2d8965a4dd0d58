import { MINUTE_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { blockByLocation } from "../support/customers.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createHolderWithCode() {
  const world = await createTestWorld();
  const luz = await createLineHolder(world);
  const { id, code } = await luz.createCode(fromPesos(1_000));
  return {
    world,
    luz,
    readCode: () => luz.customer.api.get(`/credit-line/codes/${id}`),
    confirmCode: async (amount: number, store = luz.store) =>
      (await store.api.send("POST", "/pos/confirmations", { code, amount })).body,
  };
}

test("with ₱19,500 of ₱20,000 used, a code for ₱1,000 is refused with ₱500 available", async () => {
  const world = await createTestWorld();
  await world.runSql("update ops.settings set cashback_rate = 0");
  const luz = await createLineHolder(world);
  await luz.makePurchase(fromPesos(19_500));

  const response = await luz.customer.api.send("POST", "/credit-line/codes", { amount: fromPesos(1_000) });

  expect(response.body).toMatchObject({ status: 422, code: "over_available", available: fromPesos(500) });
});

test("a code pays a lower price, and the app then sees it used", async () => {
  const { confirmCode, readCode } = await createHolderWithCode();

  const { creditTxnId } = await confirmCode(fromPesos(800));

  expect(await readCode()).toMatchObject({ status: "used", code: null, creditTxnId });
});

test("a price above the code's amount is refused, and the code stays live", async () => {
  const { confirmCode, readCode } = await createHolderWithCode();

  expect(await confirmCode(fromPesos(1_000) + 1)).toMatchObject({
    code: "over_code_amount",
    maxAmount: fromPesos(1_000),
  });
  expect((await readCode()).status).toBe("issued");
});

test("a code expires after 15 minutes", async () => {
  const { world, confirmCode, readCode } = await createHolderWithCode();
  await world.advanceClock(14 * MINUTE_MS);
  expect((await readCode()).status).toBe("issued");

  await world.advanceClock(MINUTE_MS + 1_000);

  expect(await readCode()).toMatchObject({ status: "expired", code: null });
  expect((await confirmCode(fromPesos(1_000))).code).toBe("purchase_code_expired");
});

test("a new code voids the previous one", async () => {
  const { luz, confirmCode } = await createHolderWithCode();

  await luz.createCode(fromPesos(2_000));

  expect((await confirmCode(fromPesos(1_000))).code).toBe("purchase_code_void");
});

test("the till checks what is available again", async () => {
  const { world, luz, confirmCode } = await createHolderWithCode();

  await world.runSql("select ops.set_credit_terms($1, credit_limit => 600)", [luz.line.id]);

  expect(await confirmCode(fromPesos(1_000))).toMatchObject({
    code: "over_available",
    available: fromPesos(600),
  });
});

test("a store that does not accept the credit line cannot confirm a code", async () => {
  const { world, confirmCode } = await createHolderWithCode();
  const store = await createStore(world, { acceptsCreditLine: false });

  expect((await confirmCode(fromPesos(1_000), store)).code).toBe("credit_not_accepted");
});

test("a repeated request gets the same code", async () => {
  const { customer } = await createLineHolder(await createTestWorld());
  const requestCode = () =>
    customer.api.post("/credit-line/codes", { amount: 100 }, { "idempotency-key": "one" });

  expect(await requestCode()).toEqual(await requestCode());
});

test("a customer who is blocked by location gets no code", async () => {
  const world = await createTestWorld();
  const { customer } = await createLineHolder(world);
  await blockByLocation(world, customer);

  const response = await customer.api.send("POST", "/credit-line/codes", { amount: 100 });

  expect(response.body.code).toBe("location_blocked");
});

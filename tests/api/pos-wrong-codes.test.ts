import { SECOND_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { MAX_WRONG_CODE_COUNT } from "@lending/server/features/pos/wrong-code-limit.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { createStore, type Store } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

/** No generated code contains a zero. */
const WRONG_CODE = "00000000";

function lookUpCode(store: Store, code: string) {
  return store.api.send("POST", "/pos/lookups", { code });
}

/** A store that has sent `count` wrong codes, the last as a confirmation, and a customer's live code. */
async function createStoreWithWrongCodes(count: number) {
  const world = await createTestWorld();
  const { store, createCode } = await createLineHolder(world);
  for (let index = 1; index < count; index++) await lookUpCode(store, WRONG_CODE);
  await store.api.send("POST", "/pos/confirmations", { code: WRONG_CODE, amount: 100 });
  const { code } = await createCode(fromPesos(1_000));
  return { world, store, code };
}

test("a store just under the limit is still served", async () => {
  const { store, code } = await createStoreWithWrongCodes(MAX_WRONG_CODE_COUNT - 1);
  expect((await lookUpCode(store, code)).status).toBe(200);
});

test("a store at the limit is refused even a live code, until the time that the refusal names", async () => {
  const { world, store, code } = await createStoreWithWrongCodes(MAX_WRONG_CODE_COUNT);

  const { body: refusal } = await lookUpCode(store, code);
  expect(refusal).toMatchObject({ status: 429, code: "too_many_wrong_codes" });

  await world.advanceClock(refusal.retryAfterSeconds * SECOND_MS);
  expect((await lookUpCode(store, WRONG_CODE)).status).toBe(404);
  expect((await lookUpCode(store, code)).status).toBe(200);
});

test("one store's limit does not affect another store", async () => {
  const { world, code } = await createStoreWithWrongCodes(MAX_WRONG_CODE_COUNT);
  expect((await lookUpCode(await createStore(world), code)).status).toBe(200);
});

import { expect, test } from "vitest";
import { signIn } from "../support/customers.ts";
import { PHONE } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

const NEW_PHONE = "0918 765 4321";

function changePhone(world, customer, phone: string | null = NEW_PHONE) {
  return world.runSql("select ops.change_phone(user_id => $1, phone => $2)", [customer.id, phone]);
}

test("the new number reaches the account, and the old one does not", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await changePhone(world, customer);
  expect((await signIn(world, NEW_PHONE)).id).toBe(customer.id);
  expect((await signIn(world, customer.phone)).id).not.toBe(customer.id);
});

test("a change of number ends every sign-in", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await changePhone(world, customer);
  expect((await customer.api.send("GET", "/me")).status).toBe(401);
});

test("the audit log gets only the last digits of each number", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world, PHONE);
  await changePhone(world, customer);
  expect(await world.runSql("select details from ops.audit_log where action = 'change_phone'")).toEqual([
    { details: { user_id: customer.id, old_phone_ending: "4567", new_phone_ending: "4321" } },
  ]);
});

test("another account's number is refused", async () => {
  const world = await createTestWorld();
  await signIn(world, NEW_PHONE);
  await expect(changePhone(world, await signIn(world))).rejects.toThrow("An account already has that number");
});

test("a number that is not a Philippine mobile is refused", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  for (const phone of ["+1 917 123 4567", "", null]) {
    await expect(changePhone(world, customer, phone)).rejects.toThrow("not a Philippine mobile number");
  }
});

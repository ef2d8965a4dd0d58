import { expect, test } from "vitest";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { createTestWorld } from "../support/test-world.ts";

test("changing the language changes nothing else", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());
  const user = await customer.api.get("/me");
  await customer.api.patch("/me", { language: "fil" });
  expect(await customer.api.get("/me")).toEqual({ ...user, language: "fil" });
});

test("a verified customer updates their address, employment and income, and stays verified", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());
  const update = {
    barangayCode: "0730600001",
    street: "5 Narra Road",
    employment: "retired",
    monthlyIncome: 0,
  };
  expect(await customer.api.patch("/me", update)).toMatchObject({
    kycStatus: "verified",
    employment: "retired",
    monthlyIncome: 0,
    address: { barangay: "Adlaon", city: "Cebu City", province: null, street: "5 Narra Road" },
  });
});

test("each kind of notification is switched separately", async () => {
  const customer = await signIn(await createTestWorld());
  await customer.api.patch("/me", { notificationSettings: { raffle_entry: false, payment_result: false } });
  const user = await customer.api.patch("/me", { notificationSettings: { payment_result: true } });
  expect(user.notificationSettings).toEqual({
    installment_due: true,
    payment_result: true,
    application_decision: true,
    raffle_entry: false,
    account_update: true,
  });
});

test("a customer cannot set their own name, number or KYC status", async () => {
  const customer = await signIn(await createTestWorld());
  for (const update of [
    { fullName: "Someone Else" },
    { phone: "+639170000000" },
    { kycStatus: "verified" },
  ]) {
    expect((await customer.api.send("PATCH", "/me", update)).status).toBe(400);
  }
  expect(await customer.api.get("/me")).toEqual(customer.user);
});

test("a first address needs both a barangay and a street", async () => {
  const customer = await signIn(await createTestWorld());
  const { body } = await customer.api.send("PATCH", "/me", { street: "5 Narra Road" });
  expect(body).toMatchObject({ status: 400, errors: [{ field: "barangayCode" }] });
});

test("an empty update changes nothing", async () => {
  const customer = await signIn(await createTestWorld());
  expect(await customer.api.patch("/me", {})).toEqual(customer.user);
});

import { expect, test } from "vitest";
import {
  createImage,
  createVerifiedCustomer,
  PROFILE,
  signIn,
  submitKyc,
  uploadPhotos,
} from "../support/customers.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createPendingCustomer(world) {
  const customer = await signIn(world);
  await submitKyc(customer);
  return customer;
}

async function createRejectedCustomer(world) {
  const customer = await createPendingCustomer(world);
  await world.runSql("select ops.reject_kyc(user_id => $1, note => 'The ID is blurred.')", [customer.id]);
  return customer;
}

test("a submission stores every field and leaves KYC pending", async () => {
  const world = await createTestWorld();
  const user = await submitKyc(await signIn(world));
  expect(user).toMatchObject({
    kycStatus: "pending",
    fullName: "Luz Halimbawa",
    birthDate: "1990-05-20",
    employment: "employed",
    monthlyIncome: 3_500_000,
    idType: "national_id",
    address: {
      regionCode: "1300000000",
      region: "National Capital Region (NCR)",
      province: "Metro Manila",
      cityCode: "1381000000",
      city: "Parañaque City",
      barangayCode: "1381000001",
      barangay: "Baclaran",
      street: "12 Sampaguita Street",
    },
  });
});

test("names stay as typed", async () => {
  const world = await createTestWorld();
  for (const fullName of ["Ma. Theresa Peña-de la Cruz Jr.", "O'Brien", "Bituin"]) {
    expect(await submitKyc(await signIn(world), { fullName })).toMatchObject({ fullName });
  }
});

test("a customer turns 18 at midnight in Manila", async () => {
  const world = await createTestWorld({ startAt: "2027-01-14 23:58" });
  const customer = await signIn(world);
  await uploadPhotos(customer);
  const profile = { ...PROFILE, birthDate: "2009-01-15" };
  expect((await customer.api.send("POST", "/kyc", profile)).body).toMatchObject({
    code: "under_age",
    minAge: 18,
  });
  await world.setClock("2027-01-15 00:01");
  expect(await customer.api.post("/kyc", profile)).toMatchObject({ kycStatus: "pending" });
});

test("an invalid field is named, and nothing is stored", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await uploadPhotos(customer);
  const invalidFields = [
    ["fullName", " "],
    ["fullName", "Luz\0"],
    ["birthDate", "1990-02-30"],
    ["barangayCode", "1381000999"],
    ["barangayCode", "1381000000"],
    ["street", ""],
    ["employment", "astronaut"],
    ["monthlyIncome", -1],
    ["idType", undefined],
  ] as const;
  for (const [field, value] of invalidFields) {
    const { body } = await customer.api.send("POST", "/kyc", { ...PROFILE, [field]: value });
    expect(body).toMatchObject({ status: 400, errors: [{ field }] });
  }
  expect(await customer.api.get("/me")).toEqual(customer.user);
});

test("a submission without a selfie is refused, and nothing is stored", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await customer.api.put("/kyc/photos/id", await createImage().jpeg().toBuffer());
  const { body } = await customer.api.send("POST", "/kyc", PROFILE);
  expect(body).toMatchObject({ code: "photo_missing", kind: "selfie" });
  expect(await customer.api.get("/me")).toEqual(customer.user);
});

test.each([
  ["pending", createPendingCustomer],
  ["verified", createVerifiedCustomer],
])("a %s customer cannot submit another name", async (_status, createCustomer) => {
  const customer = await createCustomer(await createTestWorld());
  const { body } = await customer.api.send("POST", "/kyc", { ...PROFILE, fullName: "Someone Else" });
  expect(body).toMatchObject({ status: 409, code: "kyc_already_submitted" });
});

test("verification is told in the feed", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());
  expect(await customer.api.get("/me")).toMatchObject({ kycStatus: "verified" });
  expect((await customer.api.get("/notifications")).items).toMatchObject([
    { type: "kyc_decision", status: "verified" },
  ]);
});

test("a decision made by a plain UPDATE is told in the feed", async () => {
  const world = await createTestWorld();
  const customer = await createPendingCustomer(world);
  await world.runSql("update users set kyc_status = 'rejected'");
  expect((await customer.api.get("/notifications")).items).toMatchObject([
    { type: "kyc_decision", status: "rejected" },
  ]);
});

test("a rejected customer sees the reviewer's note", async () => {
  const customer = await createRejectedCustomer(await createTestWorld());
  expect(await customer.api.get("/me")).toMatchObject({
    kycStatus: "rejected",
    reviewNote: "The ID is blurred.",
  });
});

test("a rejected customer can submit again", async () => {
  const customer = await createRejectedCustomer(await createTestWorld());
  const user = await submitKyc(customer, { idType: "passport" });
  expect(user).toMatchObject({ kycStatus: "pending", reviewNote: null, idType: "passport" });
});

test("a resubmission reuses the photo that was not retaken", async () => {
  const world = await createTestWorld();
  const customer = await createRejectedCustomer(world);
  await customer.api.put("/kyc/photos/id", await createImage().jpeg().toBuffer());
  await customer.api.post("/kyc", PROFILE);
  const [first, second] = await world.runSql("select * from kyc_documents order by submitted_at");
  expect(second.idImageKey).not.toBe(first.idImageKey);
  expect(second.selfieKey).toBe(first.selfieKey);
});

test("a decision is recorded in the audit log", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  const entries = await world.runSql("select details from ops.audit_log where action = 'verify_kyc'");
  expect(entries).toEqual([{ details: { user_id: customer.id } }]);
});

test("the operator cannot decide twice", async () => {
  const world = await createTestWorld();
  const customer = await createRejectedCustomer(world);
  await expect(world.runSql("select ops.verify_kyc($1)", [customer.id])).rejects.toThrow(
    "is rejected, not pending",
  );
});

test("a rejection needs a note", async () => {
  const world = await createTestWorld();
  const customer = await createPendingCustomer(world);
  for (const note of [null, "  "]) {
    await expect(world.runSql("select ops.reject_kyc($1, $2)", [customer.id, note])).rejects.toThrow(
      "Give a note",
    );
  }
});

test("a decision needs an existing customer", async () => {
  const world = await createTestWorld();
  await expect(world.runSql("select ops.verify_kyc(null)")).rejects.toThrow("Copy the id from ops.customers");
});

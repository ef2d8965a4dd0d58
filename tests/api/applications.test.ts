import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { blockByLocation, createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { createDeposit } from "../support/deposits.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

test("a submitted application carries its disclosure and no code", async () => {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world);
  expect(await customer.api.post("/applications", request)).toMatchObject({
    ...request,
    status: "submitted",
    quote: { monthlyPayment: 2_120_00, totalInterest: 720_00, totalPayable: 12_720_00 },
    penaltyRate: "0.05",
    store: { name: store.name },
    issuer: { registrationNumber: "DEMO-SEC-0001" },
    purchaseCode: null,
    loanId: null,
  });
});

test("a customer whose KYC is pending may apply", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await submitKyc(customer);
  expect(await customer.api.post("/applications", MOTO_LOAN_REQUEST)).toMatchObject({ status: "submitted" });
});

test("a customer who has not submitted KYC may not apply", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const response = await customer.api.send("POST", "/applications", MOTO_LOAN_REQUEST);
  expect(response.body.code).toBe("kyc_required");
});

test("a customer who is blocked by location may not apply", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await blockByLocation(world, customer);
  const response = await customer.api.send("POST", "/applications", MOTO_LOAN_REQUEST);
  expect(response.body.code).toBe("location_blocked");
});

test.for([
  { code: "financed_over_maximum", change: { amount: 60_001_00 }, figures: { maximum: 60_000_00 } },
  { code: "down_payment_over_maximum", change: { downPayment: 13_000_00 }, figures: { maximum: 11_000_00 } },
  { code: "term_not_offered", change: { termMonths: -1 } },
  { code: "store_not_eligible", change: { storeId: randomUUID() } },
  {
    code: "down_payment_below_minimum",
    change: { ...MOTO_LOAN_REQUEST, downPayment: 9_000_00 },
    figures: { minimum: 10_000_00 },
  },
  {
    code: "rate_changed",
    change: { ...MOTO_LOAN_REQUEST, monthlyRate: "0.01" },
    figures: { offeredRate: "0.015" },
  },
  { code: "invalid_request", change: { product: "deposit" }, figures: { errors: [{ field: "product" }] } },
])("a request refused with $code creates no application", async ({ code, change, figures }) => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const response = await customer.api.send("POST", "/applications", { ...request, ...change });
  expect(response.body).toMatchObject({ code, ...figures });
  expect(await customer.api.get("/applications")).toMatchObject({ items: [] });
});

test("a store that takes no product loans is refused", async () => {
  const world = await createTestWorld();
  const store = await createStore(world, { acceptsProductLoan: false });
  const { customer, request } = await createApplicant(world, { store });
  const response = await customer.api.send("POST", "/applications", request);
  expect(response.body.code).toBe("store_not_eligible");
});

test("of six applications at once for one product, five are refused with the open one's id", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => customer.api.send("POST", "/applications", request)),
  );
  const [created, ...refused] = responses.toSorted((left, right) => left.status - right.status);
  const refusal = { body: { code: "application_already_open", applicationId: created.body.id } };
  expect(refused).toMatchObject(Array(5).fill(refusal));
});

test("applications for different products may be open together, and are listed newest first", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  for (const body of [request, MOTO_LOAN_REQUEST, { product: "credit" }])
    await customer.api.post("/applications", body);
  await createDeposit(customer);
  const { items } = await customer.api.get("/applications");
  expect(items.map(({ product }) => product)).toEqual(["deposit", "credit", "moto", "product"]);
});

test("a repeated idempotency key returns the first application", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const headers = { "idempotency-key": "first-attempt" };
  const application = await customer.api.post("/applications", request, headers);
  expect(await customer.api.post("/applications", request, headers)).toEqual(application);
});

test("a customer who cancels may apply again", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const { id } = await customer.api.post("/applications", request);
  expect(await customer.api.post(`/applications/${id}/cancel`)).toMatchObject({ status: "cancelled" });
  expect(await customer.api.post("/applications", request)).toMatchObject({ status: "submitted" });
});

test("a converted application cannot be cancelled", async () => {
  const world = await createTestWorld();
  const { customer, application } = await createBorrower(world);
  const response = await customer.api.send("POST", `/applications/${application.id}/cancel`);
  expect(response.body).toMatchObject({ status: 409, code: "application_closed" });
});

test("cancelling a deposit's application discards the deposit", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  const { id } = await createDeposit(customer);
  expect(await customer.api.post(`/applications/${id}/cancel`)).toMatchObject({ status: "cancelled" });
  expect(await customer.api.get(`/deposits/${id}`)).toMatchObject({ status: "discarded" });
});

test("someone else's application is a 404", async () => {
  const world = await createTestWorld();
  const { customer, request } = await createApplicant(world);
  const { id } = await customer.api.post("/applications", request);
  const otherCustomer = await signIn(world);
  expect(await otherCustomer.api.send("GET", `/applications/${id}`)).toMatchObject({ status: 404 });
  expect(await otherCustomer.api.send("POST", `/applications/${id}/cancel`)).toMatchObject({ status: 404 });
});

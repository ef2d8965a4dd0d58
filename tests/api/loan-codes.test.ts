import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { expect, test } from "vitest";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { connectLive } from "../support/live.ts";
import { createApplicant, type LoanOptions } from "../support/loans.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createLoanCode(options?: LoanOptions) {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world, options);
  const application = await createApprovedApplication(world, customer, request);
  const sale = { code: application.purchaseCode, amount: request.amount };
  return {
    world,
    customer,
    request,
    sale,
    getApplication: () => customer.api.get(`/applications/${application.id}`),
    confirmSale: (overrides = {}) => store.api.send("POST", "/pos/confirmations", { ...sale, ...overrides }),
  };
}

/** Moves past the code's expiry with the expiry job held back. */
async function expireCodeWithoutJob(world) {
  await world.runSql("update applications set attention_at = '2100-01-01'");
  await world.advanceClock(DAY_MS);
}

test("confirmation converts the application and hides its code", async () => {
  const { confirmSale, getApplication } = await createLoanCode();
  const { body } = await confirmSale();
  expect(await getApplication()).toMatchObject({
    status: "converted",
    loanId: body.loanId,
    purchaseCode: null,
  });
});

test("one code confirmed 8 times at once makes one loan", async () => {
  const { customer, confirmSale } = await createLoanCode();
  const responses = await Promise.all(Array.from({ length: 8 }, () => confirmSale()));
  expect(responses.filter(({ body }) => body.code === "purchase_code_used")).toHaveLength(7);
  expect((await customer.api.get("/loans")).items).toHaveLength(1);
});

test("the till may send the code in lower case, with spaces and a hyphen", async () => {
  const { sale, confirmSale } = await createLoanCode();
  const code = ` ${sale.code.slice(0, 4)} - ${sale.code.slice(4)} `.toLowerCase();
  expect(await confirmSale({ code })).toMatchObject({ status: 201 });
});

test("another price is refused, and the code still works for the right one", async () => {
  const { confirmSale } = await createLoanCode();
  const refusal = await confirmSale({ amount: 11_999_00 });
  expect(refusal.body).toMatchObject({ code: "amount_mismatch", expectedAmount: 12_000_00 });
  expect(await confirmSale()).toMatchObject({ status: 201 });
});

test("a product loan's code works only at the chosen store", async () => {
  const { world, sale } = await createLoanCode();
  const otherStore = await createStore(world);
  const response = await otherStore.api.send("POST", "/pos/confirmations", sale);
  expect(response.body.code).toBe("wrong_store");
});

test("a store that has stopped taking product loans cannot confirm", async () => {
  const { world, confirmSale } = await createLoanCode();
  await world.runSql("update ops.stores set accepts_product_loan = false");
  expect((await confirmSale()).body.code).toBe("store_not_eligible");
});

test.for([
  ["motorcycle", 201],
  ["appliances", 422],
])("a motorcycle loan's code at any %s store answers %i", async ([category, status]) => {
  const { world, sale } = await createLoanCode(MOTO_LOAN_REQUEST);
  const otherStore = await createStore(world, { categories: [category], acceptsProductLoan: false });
  expect(await otherStore.api.send("POST", "/pos/confirmations", sale)).toMatchObject({ status });
});

test.for([
  ["2027-01-15 23:59", "2027-01-15"],
  ["2027-01-16 00:01", "2027-01-16"],
])("a loan confirmed at %s in Manila starts on %s", async ([manilaTime, startDate]) => {
  const { world, customer, confirmSale } = await createLoanCode();
  await world.setClock(manilaTime);
  const { body } = await confirmSale();
  expect(await customer.api.get(`/loans/${body.loanId}`)).toMatchObject({ startDate });
});

test("a code still works after 23 hours", async () => {
  const { world, confirmSale } = await createLoanCode();
  await world.advanceClock(23 * HOUR_MS);
  expect(await confirmSale()).toMatchObject({ status: 201 });
});

test("after 24 hours the application expires, and the socket is told", async () => {
  const { world, customer, getApplication } = await createLoanCode();
  await world.advanceClock(DAY_MS - 5 * MINUTE_MS);
  const live = await connectLive(world, customer);
  await world.advanceClock(5 * MINUTE_MS);
  await live.waitForMessage({ type: "application", status: "expired" });
  expect(await getApplication()).toMatchObject({ status: "expired", purchaseCode: null });
});

test("an expired code is hidden and refused before any job has run", async () => {
  const { world, confirmSale, getApplication } = await createLoanCode();
  await expireCodeWithoutJob(world);
  expect(await getApplication()).toMatchObject({ status: "expired", purchaseCode: null });
  expect((await confirmSale()).body.code).toBe("purchase_code_expired");
});

test("a customer whose code has expired may apply again before any job has run", async () => {
  const { world, customer, request } = await createLoanCode();
  await expireCodeWithoutJob(world);
  expect(await customer.api.post("/applications", request)).toMatchObject({ status: "submitted" });
});

test("cancelling an approved application voids its code", async () => {
  const { customer, confirmSale, getApplication } = await createLoanCode();
  const { id } = await getApplication();
  expect(await customer.api.post(`/applications/${id}/cancel`)).toMatchObject({ purchaseCode: null });
  expect((await confirmSale()).body.code).toBe("purchase_code_void");
});

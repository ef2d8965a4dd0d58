import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { PROFILE } from "../support/customers.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { readNotifications } from "../support/notifications.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

const RECEIPT_KEY = { "idempotency-key": "receipt-1" };

test("a lookup of a loan code names the customer, the price and the down payment", async () => {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world, MOTO_LOAN_REQUEST);
  const { purchaseCode } = await createApprovedApplication(world, customer, request);

  expect(await store.api.post("/pos/lookups", { code: purchaseCode })).toEqual({
    kind: "loan",
    customerName: PROFILE.fullName,
    amount: fromPesos(100_000),
    downPayment: fromPesos(10_000),
  });
});

test("a lookup of a credit code gives its amount and leaves it live", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const { id, code } = await luz.createCode(fromPesos(1_000));

  const lookup = await luz.store.api.post("/pos/lookups", { code });

  expect(lookup).toMatchObject({ kind: "credit", amount: fromPesos(1_000), downPayment: 0 });
  expect((await luz.customer.api.get(`/credit-line/codes/${id}`)).status).toBe("issued");
});

test("a store that cannot confirm a credit code cannot look it up", async () => {
  const world = await createTestWorld();
  const luz = await createLineHolder(world, {
    store: await createStore(world, { acceptsCreditLine: false }),
  });
  const { code } = await luz.createCode(fromPesos(1_000));

  await expect(luz.store.api.post("/pos/lookups", { code })).rejects.toThrow("credit_not_accepted");
});

test("a repeated confirmation gets the first result", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const { code, amount } = await luz.createCode(fromPesos(1_000));
  const confirmSale = () => luz.store.api.post("/pos/confirmations", { code, amount }, RECEIPT_KEY);

  expect(await confirmSale()).toEqual(await confirmSale());
});

test("a store lists its own loans and credit sales, newest first", async () => {
  const world = await createTestWorld();
  const { store, confirmation: loanSale } = await createBorrower(world);
  const luz = await createLineHolder(world, { store });
  const creditSale = await luz.makePurchase(fromPesos(1_000));
  const otherStore = await createStore(world);

  expect((await store.api.get("/pos/confirmations")).items).toEqual([creditSale, loanSale]);
  expect((await otherStore.api.get("/pos/confirmations")).items).toEqual([]);
});

test("a refund is told in the customer's feed", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const sale = await luz.makePurchase(fromPesos(1_000));

  await luz.refundPurchase(sale, fromPesos(400));

  expect(await readNotifications(luz.customer, "refund")).toMatchObject([
    { accountId: luz.line.id, amount: fromPesos(400) },
  ]);
});

test("a repeated refund is booked once", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const sale = await luz.makePurchase(fromPesos(1_000));
  const request = { confirmationId: sale.id, amount: fromPesos(400) };

  await luz.store.api.post("/pos/refunds", request, RECEIPT_KEY);
  await luz.store.api.post("/pos/refunds", request, RECEIPT_KEY);

  expect((await luz.store.api.get("/pos/confirmations")).items).toMatchObject([{ refunded: fromPesos(400) }]);
});

test("a refund on a closed line is owed to the customer", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const sale = await luz.makePurchase(fromPesos(1_000));
  await luz.payLine(fromPesos(990));
  await luz.customer.api.delete("/credit-line");

  await luz.refundPurchase(sale, fromPesos(1_000));

  expect((await luz.customer.api.get("/home")).owedToYou).toBe(fromPesos(990));
});

test("another store's sale is not found", async () => {
  const world = await createTestWorld();
  const { confirmation } = await createBorrower(world);
  const otherStore = await createStore(world);

  const response = await otherStore.api.send("POST", "/pos/refunds", {
    confirmationId: confirmation.id,
    amount: confirmation.amount,
  });

  expect(response.status).toBe(404);
});

test("a loan cannot be refunded in part", async () => {
  const { store, confirmation } = await createBorrower(await createTestWorld());

  const response = await store.api.send("POST", "/pos/refunds", {
    confirmationId: confirmation.id,
    amount: fromPesos(1_000),
  });

  expect(response.body).toMatchObject({ code: "loan_refund_not_whole", expectedAmount: fromPesos(12_000) });
});

test("a loan cannot be refunded twice", async () => {
  const { store, confirmation } = await createBorrower(await createTestWorld());
  const request = { confirmationId: confirmation.id, amount: confirmation.amount };
  await store.api.post("/pos/refunds", request);

  const response = await store.api.send("POST", "/pos/refunds", request);

  expect(response.body).toMatchObject({ code: "over_refundable", refundable: 0 });
});

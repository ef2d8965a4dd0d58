import { expect, test } from "vitest";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { signIn } from "../support/customers.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { readNotifications } from "../support/notifications.ts";
import { reportOutcome, reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

test("a new loan has its terms, schedule, store and issuer", async () => {
  const world = await createTestWorld();
  const { loan, store, application } = await createBorrower(world);
  expect(loan).toMatchObject({
    type: "product",
    status: "active",
    principal: 12_000_00,
    outstanding: 12_720_00,
    payoff: 12_000_00,
    quote: application.quote,
    store: { id: store.id, name: store.name },
    issuer: application.issuer,
  });
  expect(loan.installments[0]).toMatchObject({
    seq: 1,
    dueDate: "2027-02-15",
    amountDue: 2_120_00,
    interest: 202_88,
    status: "upcoming",
  });
});

test("a motorcycle loan paid on time costs what was disclosed", async () => {
  const world = await createTestWorld();
  const { loan, getLoan, payLoan } = await createBorrower(world, MOTO_LOAN_REQUEST);
  for (const { dueDate, amountDue } of loan.installments) {
    await world.setClock(dueDate);
    await payLoan(amountDue);
  }
  expect(await getLoan()).toMatchObject({ status: "paid", totalPaid: 117_133_74, closedOn: "2030-01-15" });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test.for([
  ["2027-02-15 23:59", "active", { status: "due", penalty: 0 }],
  ["2027-02-16 00:01", "overdue", { status: "late", penalty: 106_00 }],
])("at %s in Manila, a loan due on 02-15 is %s", async ([manilaTime, status, installment]) => {
  const world = await createTestWorld();
  const { getLoan } = await createBorrower(world);
  await world.setClock(manilaTime);
  const loan = await getLoan();
  expect([loan.status, loan.installments[0]]).toMatchObject([status, installment]);
});

test("a payment made at 23:58 and confirmed at 00:20 leaves no penalty", async () => {
  const world = await createTestWorld();
  const { getLoan, startPayment } = await createBorrower(world);
  await world.setClock("2027-02-15 23:57");
  const repayment = await startPayment(2_120_00);
  await world.setClock("2027-02-16 00:20");
  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-02-15 23:58" });
  expect(await getLoan()).toMatchObject({ status: "active", outstanding: 10_600_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("an installment is announced once, when it turns due", async () => {
  const world = await createTestWorld();
  const { customer, loan, payLoan } = await createBorrower(world);
  await world.setClock("2027-02-08 00:01");
  await payLoan(500_00);
  await world.setClock("2027-02-16");
  expect(await readNotifications(customer, "installment_due")).toMatchObject([
    { accountId: loan.id, amount: 2_120_00, dueDate: "2027-02-15" },
  ]);
});

test("a loan keeps the penalty terms and the issuer that it was disclosed with", async () => {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world);
  const { purchaseCode, issuer } = await createApprovedApplication(world, customer, request);
  await world.runSql("update ops.settings set penalty_rate = 0.01, product_issuer_id = deposit_issuer_id");
  const { loanId } = await store.api.post("/pos/confirmations", {
    code: purchaseCode,
    amount: request.amount,
  });
  await world.setClock("2027-02-16");
  expect(await customer.api.get(`/loans/${loanId}`)).toMatchObject({ issuer, totalDue: 2_226_00 });
});

test("a payment above the payoff is refused", async () => {
  const world = await createTestWorld();
  const { customer, target } = await createBorrower(world);
  const response = await customer.api.send("POST", "/repayments", { ...target, amount: 12_000_01 });
  expect(response.body).toMatchObject({ code: "payment_over_payoff", payoff: 12_000_00 });
});

test("reversing the payoff reopens the loan as if it had never been paid", async () => {
  const world = await createTestWorld();
  const { loan, getLoan, payLoan } = await createBorrower(world);
  await reversePayment(world, await payLoan(loan.payoff));
  expect(await getLoan()).toEqual(loan);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a paid loan stays in the customer's list", async () => {
  const world = await createTestWorld();
  const { customer, loan, payLoan } = await createBorrower(world);
  await payLoan(loan.payoff);
  await createBorrower(world, { customer, ...MOTO_LOAN_REQUEST });
  expect((await customer.api.get("/loans")).items).toMatchObject([
    { type: "moto", status: "active", outstanding: 117_133_74 },
    { type: "product", status: "paid", outstanding: 0 },
  ]);
});

test("someone else's loan is a 404, to read or to pay", async () => {
  const world = await createTestWorld();
  const { loan, target } = await createBorrower(world);
  const { api } = await signIn(world);
  expect(await api.send("GET", `/loans/${loan.id}`)).toMatchObject({ status: 404 });
  expect(await api.send("POST", "/repayments", { ...target, amount: 500_00 })).toMatchObject({ status: 404 });
});

test("the lists leave out someone else's loans and applications", async () => {
  const world = await createTestWorld();
  await createBorrower(world);
  const { api } = await signIn(world);
  expect([await api.get("/loans"), await api.get("/applications")]).toMatchObject([
    { items: [] },
    { items: [] },
  ]);
});

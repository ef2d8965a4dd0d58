import { sql } from "kysely";
import { expect, test } from "vitest";
import { approveApplication, createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { connectLive } from "../support/live.ts";
import { createApplicant } from "../support/loans.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createSubmittedApplication() {
  const world = await createTestWorld();
  const { customer, store, request } = await createApplicant(world);
  const application = await customer.api.post("/applications", request);
  const getApplication = () => customer.api.get(`/applications/${application.id}`);
  return { world, customer, store, application, getApplication };
}

test("approval gives a code that lasts 24 hours from the decision", async () => {
  const { world, application, getApplication } = await createSubmittedApplication();
  await world.setClock("2027-01-18");
  await approveApplication(world, application);
  const { purchaseCode, decidedAt, codeExpiresAt } = await getApplication();
  expect(purchaseCode).toMatch(/^[A-Z2-9]{8}$/);
  expect(decidedAt).toMatch(/^2027-01-18/);
  expect(codeExpiresAt).toBe(decidedAt.replace("2027-01-18", "2027-01-19"));
});

test("a decision reaches the socket and the feed", async () => {
  const { world, customer, application } = await createSubmittedApplication();
  const live = await connectLive(world, customer);
  await approveApplication(world, application);
  expect(await live.waitForMessage({ type: "application", status: "approved" })).toMatchObject({
    id: application.id,
  });
  const { items } = await customer.api.get("/notifications");
  expect(items[0]).toMatchObject({
    type: "application_decision",
    applicationId: application.id,
    status: "approved",
  });
});

test("approval at another rate shows the old and new quotes", async () => {
  const { world, application, getApplication } = await createSubmittedApplication();
  await approveApplication(world, application, { monthlyRate: "0.020" });
  expect(await getApplication()).toMatchObject({
    requestedRate: "0.01",
    requestedQuote: { monthlyPayment: 2_120_00 },
    monthlyRate: "0.02",
    quote: { monthlyPayment: 2_240_00 },
  });
});

test("the loan starts at the approved rate", async () => {
  const { world, customer, store, application, getApplication } = await createSubmittedApplication();
  await approveApplication(world, application, { monthlyRate: "0" });
  const { purchaseCode, amount } = await getApplication();
  const { loanId } = await store.api.post("/pos/confirmations", { code: purchaseCode, amount });
  expect(await customer.api.get(`/loans/${loanId}`)).toMatchObject({
    monthlyRate: "0",
    outstanding: 12_000_00,
  });
});

test("a rejected customer sees the operator's note", async () => {
  const { world, application, getApplication } = await createSubmittedApplication();
  await world.runSql("select ops.reject_application(id => $1, note => 'Try a smaller amount')", [
    application.id,
  ]);
  expect(await getApplication()).toMatchObject({
    status: "rejected",
    reviewNote: "Try a smaller amount",
    purchaseCode: null,
  });
});

test("a plain UPDATE approves too", async () => {
  const { world, getApplication } = await createSubmittedApplication();
  await world.runSql("update applications set status = 'approved'");
  expect(await getApplication()).toMatchObject({ status: "approved", purchaseCode: expect.any(String) });
});

test("approving twice is refused and changes nothing", async () => {
  const { world, application, getApplication } = await createSubmittedApplication();
  await approveApplication(world, application);
  const approved = await getApplication();
  await expect(approveApplication(world, application, { monthlyRate: "0.02" })).rejects.toThrow(
    "already approved",
  );
  expect(await getApplication()).toEqual(approved);
});

test("an unverified customer cannot be approved", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await submitKyc(customer);
  const application = await customer.api.post("/applications", MOTO_LOAN_REQUEST);
  await expect(approveApplication(world, application)).rejects.toThrow("Call ops.verify_kyc first");
});

test("each mistake in an approval is refused with what to do instead", async () => {
  const { world, customer, application: loanApplication } = await createSubmittedApplication();
  const creditApplication = await customer.api.post("/applications", { product: "credit" });
  const mistakes = [
    [{ id: null }, {}, "Copy the id from ops.application_queue"],
    [loanApplication, { monthlyRate: "2.5" }, "0.025 means 2.5%"],
    [loanApplication, { creditLimit: 20_000 }, "Leave out credit_limit"],
    [creditApplication, {}, "credit_limit cannot be null"],
    [creditApplication, { creditLimit: 250_001 }, "from 1 to 250000"],
    [creditApplication, { creditLimit: 20_000, monthlyRate: "0.031" }, "from 0 to 0.03"],
    [creditApplication, { creditLimit: 20_000, statementDay: 29 }, "from 1 to 28"],
  ];
  for (const [application, approval, message] of mistakes) {
    await expect(approveApplication(world, application, approval)).rejects.toThrow(message);
  }
});

test("a cancellation that races an approval leaves no code", async () => {
  const { world, customer, application, getApplication } = await createSubmittedApplication();
  const approval = await world.db.startTransaction().execute();
  await sql`select ops.approve_application(${application.id})`.execute(approval);
  await Promise.all([
    customer.api.post(`/applications/${application.id}/cancel`),
    approval.commit().execute(),
  ]);
  await world.server.scheduler.runDueWork();
  expect(await getApplication()).toMatchObject({ status: "cancelled", purchaseCode: null });
});

test("approving a credit application on the 31st opens a line with statement day 28", async () => {
  const world = await createTestWorld({ startAt: "2027-01-31" });
  const customer = await createVerifiedCustomer(world);
  const application = await createApprovedApplication(
    world,
    customer,
    { product: "credit" },
    { creditLimit: 20_000 },
  );
  expect(await customer.api.get("/credit-line")).toMatchObject({
    id: application.accountId,
    limit: 20_000_00,
    monthlyRate: "0.025",
    statementDay: 28,
  });
});

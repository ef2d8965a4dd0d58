import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { openDeposit, overfundDeposit } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

test("the KYC queue shows a resubmission once, with the earlier note", async () => {
  const world = await createTestWorld();
  await createVerifiedCustomer(world);
  const applicant = await signIn(world);
  await submitKyc(applicant);
  await world.runSql("select ops.reject_kyc($1, 'Blurred.')", [applicant.id]);
  await submitKyc(applicant);
  expect(await world.runSql("select * from ops.kyc_queue")).toMatchObject([
    { userId: applicant.id, monthlyIncome: "35000", previousReviewNote: "Blurred." },
  ]);
});

test("the application queue shows income, debt, the burden with this application, and lateness", async () => {
  const world = await createTestWorld();
  const { customer } = await createBorrower(world);
  await world.setClock("2027-02-16");
  await customer.api.post("/applications", MOTO_LOAN_REQUEST);
  expect(await world.runSql("select * from ops.application_queue")).toMatchObject([
    {
      monthlyIncome: "35000",
      owed: "12826",
      monthlyPayment: "3253.72",
      monthlyBurden: "5373.72",
      burdenToIncome: "0.15",
      overdue: "2226",
      lateInstallments: 1,
    },
  ]);
});

test("an installment that was paid late still counts as late", async () => {
  const world = await createTestWorld();
  const borrower = await createBorrower(world);
  await world.setClock("2027-02-16");
  await borrower.payLoan(fromPesos(2226));
  expect(await world.runSql("select * from ops.customers")).toMatchObject([
    { overdue: "0", lateInstallments: 1 },
  ]);
});

test("a deposit and money owed to the customer are not debt", async () => {
  const world = await createTestWorld();
  await overfundDeposit(world, await createVerifiedCustomer(world));
  expect(await world.runSql("select * from ops.customers")).toMatchObject([
    { owed: "0", deposited: "10000", owedToCustomer: "10000" },
  ]);
});

test("the overdue report lists each late installment", async () => {
  const world = await createTestWorld();
  const { loan } = await createBorrower(world);
  await world.setClock("2027-03-16");
  expect(await world.runSql("select * from ops.overdue")).toMatchObject([
    { accountId: loan.id, seq: 1, dueDate: "2027-02-15", amountOverdue: "2226", penalty: "106" },
    { accountId: loan.id, seq: 2, dueDate: "2027-03-15", amountOverdue: "2226", penalty: "106" },
  ]);
});

test("a missed minimum is reported as overdue, and counts against the customer", async () => {
  const world = await createTestWorld();
  await (await createLineHolder(world)).makePurchase(fromPesos(10_000));
  await world.setClock("2027-02-16");
  expect(await world.runSql("select * from ops.overdue")).toMatchObject([
    { product: "credit", dueDate: "2027-02-15", amountOverdue: "500" },
  ]);
  expect(await world.runSql("select * from ops.customers")).toMatchObject([
    { overdue: "500", missedMinimums: 1 },
  ]);
});

test("a store is owed the amount financed, and a refund takes it back on the refund's day", async () => {
  const world = await createTestWorld();
  const { store, confirmation } = await createBorrower(world, MOTO_LOAN_REQUEST);
  await world.setClock("2027-01-16 00:01");
  await store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount: MOTO_LOAN_REQUEST.amount });
  expect(await world.runSql("select * from ops.store_sales")).toMatchObject([
    { day: "2027-01-16", saleCount: 0, refunds: "90000", owedToStore: "-90000" },
    { day: "2027-01-15", saleCount: 1, sales: "100000", downPayments: "10000", owedToStore: "90000" },
  ]);
});

test("daily payments are grouped by Manila day and by source", async () => {
  const world = await createTestWorld();
  const borrower = await createBorrower(world);
  await borrower.payLoan(fromPesos(100));
  await reversePayment(world, await borrower.payLoan(fromPesos(200)));
  await world.setClock("2027-01-16 00:01");
  await borrower.payLoan(fromPesos(400));
  await borrower.startPayment(fromPesos(800));
  await world.runSql("select ops.record_payment($1, 500, '2027-01-15', 'RECEIPT-1')", [borrower.loan.id]);
  expect(await world.runSql("select * from ops.daily_payments")).toEqual([
    { day: "2027-01-16", source: "provider", paymentCount: 1, amount: "400", reversed: "0" },
    { day: "2027-01-15", source: "operator", paymentCount: 1, amount: "500", reversed: "0" },
    { day: "2027-01-15", source: "provider", paymentCount: 2, amount: "300", reversed: "200" },
  ]);
});

test("the trial balance keeps each issuer's books apart", async () => {
  const world = await createTestWorld();
  const borrower = await createBorrower(world, { monthlyRate: "0" });
  await borrower.payLoan(fromPesos(2000));
  await openDeposit(world, borrower.customer);
  const lender = expect.stringContaining("Financing");
  const bank = expect.stringContaining("Bank");
  expect(await world.runSql("select * from ops.trial_balance")).toMatchObject([
    { issuer: lender, account: "cash", debit: "2000", credit: "0" },
    { issuer: lender, account: "receivables", debit: "10000", credit: "0" },
    { issuer: lender, account: "owed_to_stores", debit: "0", credit: "12000" },
    { issuer: bank, account: "cash", debit: "10000", credit: "0" },
    { issuer: bank, account: "deposits", debit: "0", credit: "10000" },
  ]);
});

import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { createApprovedApplication } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { openDeposit, requestPayout } from "../support/deposits.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { readRepayment } from "../support/payments.ts";
import { startRaffle } from "../support/raffle.ts";
import { DESK_VIEWPORT, getDeskRow } from "./support/desk.ts";
import { test } from "./support/fixtures.ts";

test.use({ viewport: DESK_VIEWPORT });
test.beforeEach(({ world, page }) => page.goto(`${world.url}/dev`));

/** Fills the row's fields by label, presses its button, and waits for the answer. */
async function submitRow(row, buttonName, valuesByLabel = {}) {
  for (const [label, value] of Object.entries(valuesByLabel)) await row.getByLabel(label).fill(value);
  await row.getByRole("button", { name: buttonName, exact: true }).click();
  await expect(row.page().locator("body")).not.toHaveAttribute("aria-busy");
}

async function expandRow(row) {
  await row.locator("summary").click();
  return row;
}

for (const [buttonName, kycStatus] of [
  ["Verify", "verified"],
  ["Reject", "rejected"],
]) {
  test(`${buttonName} leaves KYC ${kycStatus}`, async ({ world, page }) => {
    const customer = await signIn(world);
    await submitKyc(customer);
    await submitRow(getDeskRow(page, "Operator", "Luz"), buttonName, { Note: "Blurred photo" });
    expect(await customer.api.get("/me")).toMatchObject({ kycStatus });
  });
}

test("Approve opens a line with the typed rate, limit and statement day", async ({ world, page }) => {
  const customer = await createVerifiedCustomer(world);
  await customer.api.post("/applications", { product: "credit" });
  await submitRow(getDeskRow(page, "Operator", "Luz"), "Approve", {
    "Monthly rate": "0.02",
    Limit: "35,000",
    "Statement day": "7",
  });
  expect(await customer.api.get("/credit-line")).toMatchObject({
    monthlyRate: "0.02",
    limit: fromPesos(35_000),
    statementDay: 7,
  });
});

test("Reject gives the applicant the note", async ({ world, page }) => {
  const { customer, request } = await createApplicant(world);
  const { id } = await customer.api.post("/applications", request);
  await submitRow(getDeskRow(page, "Operator", "Luz"), "Reject", { Note: "Income too low" });
  expect(await customer.api.get(`/applications/${id}`)).toMatchObject({
    status: "rejected",
    reviewNote: "Income too low",
  });
});

test("Approve, then Confirm, start a loan with nothing typed", async ({ world, page }) => {
  const { customer, request } = await createApplicant(world);
  await customer.api.post("/applications", request);
  await submitRow(getDeskRow(page, "Operator", "Luz"), "Approve");
  await submitRow(getDeskRow(page, "Till", "Luz"), "Confirm");
  expect((await customer.api.get("/loans")).items).toMatchObject([{ status: "active", monthlyRate: "0.01" }]);
});

test("Look up keeps the typed code for Confirm", async ({ world, page }) => {
  const { customer, request } = await createApplicant(world);
  const { purchaseCode } = await createApprovedApplication(world, customer, request);
  const row = getDeskRow(page, "Till", "Enter a code");
  await submitRow(row, "Look up", { Code: purchaseCode });
  await submitRow(row, "Confirm");
  await expect(row.getByRole("status")).toHaveText("Product loan: the sale of ₱12,000.00 is confirmed.");
});

test("Refund of a part then proposes the rest", async ({ world, page }) => {
  await (await createLineHolder(world)).makePurchase(fromPesos(1_000));
  const row = await expandRow(getDeskRow(page, "Till", "₱1,000.00 at"));
  await submitRow(row, "Refund", { Amount: "400" });
  await expect(row.getByLabel("Amount")).toHaveValue("600.00");
});

for (const [buttonName, status] of [
  ["Record as paid", "paid"],
  ["Decline", "declined"],
]) {
  test(`${buttonName} leaves a payout ${status}`, async ({ world, page }) => {
    const customer = await createVerifiedCustomer(world);
    const payout = await requestPayout(customer, (await openDeposit(world, customer)).id);
    await submitRow(getDeskRow(page, "Operator", "to Halimbawa Bank"), buttonName, { Note: "Wrong account" });
    expect(await customer.api.get(`/payouts/${payout.id}`)).toMatchObject({ status });
  });
}

test("Freeze holds a line until Unfreeze", async ({ world, page }) => {
  const { getLine } = await createLineHolder(world);
  const row = await expandRow(getDeskRow(page, "Servicing", "Luz"));
  await submitRow(row, "Freeze");
  expect(await getLine()).toMatchObject({ status: "frozen" });
  await submitRow(row, "Unfreeze");
  expect(await getLine()).toMatchObject({ status: "active" });
});

test("Write off writes a loan off", async ({ world, page }) => {
  const { getLoan } = await createBorrower(world);
  await submitRow(await expandRow(getDeskRow(page, "Servicing", "Luz")), "Write off", {
    Reason: "Unreachable",
  });
  expect(await getLoan()).toMatchObject({ status: "written_off" });
});

test("Waive lifts a penalty", async ({ world, page }) => {
  const { getLoan } = await createBorrower(world);
  await world.setClock("2027-02-16");
  await submitRow(await expandRow(getDeskRow(page, "Servicing", "₱106.00 on installment 1")), "Waive", {
    Reason: "Typhoon",
  });
  expect(await getLoan()).toMatchObject({ waivedSeqs: [1] });
});

test("Jump reaches the day after a customer's next due date", async ({ world, page }) => {
  await createBorrower(world);
  await submitRow(getDeskRow(page, "Calendar", "the day after the Feb 15 due date"), "Jump");
  await expect(page.getByRole("banner")).toContainText("Feb 16, 2027, 9:00 AM");
});

test("Draw lists the raffle's winners", async ({ world, page }) => {
  await startRaffle(world);
  await createVerifiedCustomer(world);
  await submitRow(getDeskRow(page, "Calendar", "The raffle's draw"), "Jump");
  await submitRow(getDeskRow(page, "Operator", "Draw on"), "Draw");
  await expect(page.getByText("₱100,000 cash jackpot: Luz Halimbawa")).toBeVisible();
});

for (const [buttonName, status] of [
  ["Paid now", "succeeded"],
  ["Failed", "failed"],
]) {
  test(`${buttonName} leaves a pending payment ${status}`, async ({ world, page }) => {
    const { customer, startPayment } = await createBorrower(world);
    const repayment = await startPayment(fromPesos(2_120));
    await submitRow(getDeskRow(page, "Payment provider", "Luz"), buttonName);
    expect(await readRepayment(customer, repayment)).toMatchObject({ status });
  });
}

test("Paid when started counts a payment from before midnight", async ({ world, page }) => {
  const { customer, startPayment } = await createBorrower(world);
  await world.setClock("2027-02-15 23:58");
  const repayment = await startPayment(fromPesos(2_120));
  await world.setClock("2027-02-16");
  await submitRow(getDeskRow(page, "Payment provider", "Luz"), "Paid when started");
  expect(await readRepayment(customer, repayment)).toMatchObject({
    receipt: { effectiveDate: "2027-02-15" },
  });
});

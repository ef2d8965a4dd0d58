import { fromPesos } from "@lending/core/money.ts";
import { describe, expect, test } from "vitest";
import { createClientFor, startApiWalk } from "../support/api-walk.ts";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { createVerifiedCustomer, signIn, uploadPhotos } from "../support/customers.ts";
import { openDeposit, requestPayout } from "../support/deposits.ts";
import { readPdfText } from "../support/documents.ts";
import { generateFieldValues } from "../support/field-values.ts";
import { getFieldValue, listFields, replaceFieldValue, sendRequest } from "../support/openapi.ts";
import { completePayment } from "../support/payments.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

const { world, owner, examples } = await startApiWalk();

describe("values that a route's schema accepts", () => {
  /** These routes refuse the owner, and any customer after one success, before they use the value. */
  const CUSTOMER_FACTORIES = {
    "POST /applications": () => createVerifiedCustomer(world),
    "POST /deposits": () => createVerifiedCustomer(world),
    "POST /kyc": async () => {
      const customer = await signIn(world);
      await uploadPhotos(customer);
      return customer;
    },
  };

  async function createEligibleClient(operation) {
    const createCustomer = CUSTOMER_FACTORIES[operation.key];
    return createCustomer ? (await createCustomer()).api : createClientFor(world, owner, operation);
  }

  const cases = examples
    .filter(({ operation, request }) => listFields(operation, request).length > 0)
    .map((example) => [example.title, example]);

  test.each(cases)("never make %s fail", async (_title, { operation, request }) => {
    let api = await createEligibleClient(operation);
    for (const field of listFields(operation, request)) {
      for (const value of generateFieldValues(field, getFieldValue(request, field)).validValues) {
        const { status } = await sendRequest(api, operation, replaceFieldValue(request, field, value));
        expect.soft(status, `${field.name}: ${JSON.stringify(value).slice(0, 80)}`).toBeLessThan(500);
        if (status < 300) api = await createEligibleClient(operation);
      }
    }
  });
});

describe("the largest amounts", () => {
  /** ₱900,000,000 financed at the highest rate that the operator can set, from a leap day. */
  async function startLargestLoan() {
    const loanWorld = await createTestWorld({ startAt: "2028-02-29 23:50" });
    const customer = await createVerifiedCustomer(loanWorld);
    const store = await createStore(loanWorld, { categories: ["motorcycle"] });
    const amount = fromPesos(1_000_000_000);
    const request = { ...MOTO_LOAN_REQUEST, amount, downPayment: fromPesos(100_000_000) };
    const { purchaseCode } = await createApprovedApplication(loanWorld, customer, request, {
      monthlyRate: "0.06",
    });
    const { loanId } = await store.api.post("/pos/confirmations", { code: purchaseCode, amount });
    return { loanWorld, customer, loanPath: `/loans/${loanId}` };
  }

  test("the largest loan has a disclosure", async () => {
    const { customer, loanPath } = await startLargestLoan();
    expect(await readPdfText(customer, `${loanPath}/disclosure.pdf`)).toContain("₱1,000,000,000.00");
  });

  test("the largest loan can be paid off in one payment after 70 years unpaid", async () => {
    const { loanWorld, customer, loanPath } = await startLargestLoan();
    await loanWorld.setClock("2098-12-31");
    const { installments, payoff } = await customer.api.get(loanPath);
    await completePayment(loanWorld, customer, {
      targetType: "installment",
      targetId: installments[0].id,
      amount: payoff,
    });
    expect(await customer.api.get(loanPath)).toMatchObject({ status: "paid" });
    expect(await findDiscrepancies(loanWorld)).toEqual([]);
  });

  test("the largest deposit pays out after the longest term", async () => {
    const depositWorld = await createTestWorld({ startAt: "2028-02-29" });
    const customer = await createVerifiedCustomer(depositWorld);
    const terms = { principal: fromPesos(50_000_000), termMonths: 60, annualRate: "0.06" };
    const deposit = await openDeposit(depositWorld, customer, terms);
    await depositWorld.setClock("2033-02-28");
    // The net interest is ₱50,000,000 × 0.06 × 1,826 / 365 × 0.8.
    expect((await requestPayout(customer, deposit.id)).amount).toBe(terms.principal + 1_200_657_534);
  });
});

import { createApprovedApplication, PRODUCT_LOAN_REQUEST } from "./applications.ts";
import { createVerifiedCustomer, type Customer } from "./customers.ts";
import { completePayment } from "./payments.ts";
import { createStore, type Store } from "./stores.ts";
import type { World } from "./world.ts";

export interface LoanOptions extends Partial<typeof PRODUCT_LOAN_REQUEST> {
  customer?: Customer;
  store?: Store;
}

export type Borrower = Awaited<ReturnType<typeof createBorrower>>;

/** A verified customer, a store, and the request for a loan there, which is `PRODUCT_LOAN_REQUEST` by default. */
export async function createApplicant(world: World, { customer, store, ...overrides }: LoanOptions = {}) {
  customer ??= await createVerifiedCustomer(world);
  store ??= await createStore(
    world,
    overrides.product === "moto" ? { name: "Halimbawa Motors", categories: ["motorcycle"] } : {},
  );
  return { customer, store, request: { ...PRODUCT_LOAN_REQUEST, storeId: store.id, ...overrides } };
}

/** Takes an applicant through approval and the till. `loan` is the loan as it started; `getLoan` reads it again. */
export async function createBorrower(world: World, options?: LoanOptions) {
  const { customer, store, request } = await createApplicant(world, options);
  const application = await createApprovedApplication(world, customer, request);
  const confirmation = await store.api.post("/pos/confirmations", {
    code: application.purchaseCode,
    amount: request.amount,
  });
  const getLoan = () => customer.api.get(`/loans/${confirmation.loanId}`);
  const loan = await getLoan();
  const target = { targetType: "installment", targetId: loan.installments[0].id };
  return {
    customer,
    store,
    application,
    confirmation,
    loan,
    target,
    getLoan,
    /** Leaves the repayment pending. */
    startPayment: (amount: number) => customer.api.post("/repayments", { ...target, amount }),
    payLoan: (amount: number) => completePayment(world, customer, { ...target, amount }),
  };
}

import { type Approval, createApprovedApplication } from "./applications.ts";
import { createVerifiedCustomer, type Customer } from "./customers.ts";
import { completePayment } from "./payments.ts";
import { createStore, type Store } from "./stores.ts";
import type { World } from "./world.ts";

export interface LineOptions extends Approval {
  customer?: Customer;
  store?: Store;
}

export type LineHolder = Awaited<ReturnType<typeof createLineHolder>>;

/** A customer with an active line, by default of ₱20,000 at 2.5% with statement day 15, and a store to buy from. */
export async function createLineHolder(world: World, options: LineOptions = {}) {
  const { creditLimit = 20_000, statementDay = 15, monthlyRate } = options;
  const customer = options.customer ?? (await createVerifiedCustomer(world));
  const store = options.store ?? (await createStore(world));
  await createApprovedApplication(
    world,
    customer,
    { product: "credit" },
    { creditLimit, statementDay, monthlyRate },
  );
  const getLine = () => customer.api.get("/credit-line");
  const createCode = (amount: number) => customer.api.post("/credit-line/codes", { amount });
  const line = await getLine();
  const target = { targetType: "credit_line", targetId: line.id };
  return {
    customer,
    store,
    /** The line as it opened. */
    line,
    target,
    getLine,
    createCode,
    /** The first page, newest first. */
    listStatements: async () => (await customer.api.get("/credit-line/statements")).items,
    /** Returns the till's confirmation. */
    makePurchase: async (amount: number) => {
      const { code } = await createCode(amount);
      return store.api.post("/pos/confirmations", { code, amount });
    },
    refundPurchase: (confirmation: { id: string }, amount: number) =>
      store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount }),
    /** Leaves the repayment pending. */
    startPayment: (amount: number) => customer.api.post("/repayments", { ...target, amount }),
    payLine: (amount: number) => completePayment(world, customer, { ...target, amount }),
  };
}

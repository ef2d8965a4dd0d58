import { fromPesos } from "@lending/core/money.ts";
import { createLineHolder } from "../support/credit-line.ts";
import type { Customer } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import type { World } from "../support/world.ts";

export interface Account {
  id: string;
  customer: Customer;
  target: { targetType: string; targetId: string };
  openingBalance: number;
}

const DEBT = fromPesos(60_000);

/** A new customer's loan and credit line. Neither bears interest yet, so only payments change their balances. */
export async function createAccountPair(world: World): Promise<Account[]> {
  const borrower = await createBorrower(world, { amount: DEBT, termMonths: 6, monthlyRate: "0" });
  const { customer, store, loan } = borrower;
  const holder = await createLineHolder(world, { customer, store, creditLimit: 60_000 });
  await holder.makePurchase(DEBT);
  const line = await holder.getLine();
  return [
    { id: loan.id, customer, target: borrower.target, openingBalance: loan.outstanding },
    { id: line.id, customer, target: holder.target, openingBalance: line.used },
  ];
}

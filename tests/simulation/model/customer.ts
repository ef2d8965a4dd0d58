import { sumBy } from "./arithmetic.ts";
import { modelCreditLine } from "./credit-line.ts";
import { modelDeposit } from "./deposit.ts";
import { modelLoan } from "./loan.ts";
import type { Account, Customer } from "./records.ts";

/** `excess` is all that the account has ever owed back to the customer. */
export function modelAccount(account: Account, today: number) {
  if (account.kind === "loan") return modelLoan(account, today);
  if (account.kind === "credit_line") return modelCreditLine(account, today);
  const { balance, excess } = modelDeposit(account, today);
  return { balance, payoff: 0, penalties: 0, excess };
}

export function modelMoneyOwed(customer: Customer, today: number) {
  const excess = sumBy(customer.accounts, (account) => modelAccount(account, today).excess);
  return Math.max(0, excess - customer.paidOut - customer.requestedPayout);
}

export function isDeletable(customer: Customer, today: number) {
  const positions = customer.accounts.map((account) => modelAccount(account, today));
  return (
    positions.every(({ balance, payoff }) => balance === 0 && payoff === 0) &&
    modelMoneyOwed(customer, today) === 0 &&
    customer.requestedPayout === 0 &&
    !customer.checkouts.some((checkout) => checkout.isPendingOnServer)
  );
}

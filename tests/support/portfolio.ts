import { DAY_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { MOTO_LOAN_REQUEST } from "./applications.ts";
import { createLineHolder } from "./credit-line.ts";
import { createDeposit, openDeposit, requestPayout } from "./deposits.ts";
import { createBorrower, type LoanOptions } from "./loans.ts";
import type { World } from "./world.ts";

export type Portfolio = Awaited<ReturnType<typeof createPortfolio>>;

/** A customer and a store that own one row of every kind. Advances the clock by 32 days, for a statement. */
export async function createPortfolio(world: World, options?: LoanOptions) {
  const { customer, store, loan: paidLoan, payLoan } = await createBorrower(world, options);
  await payLoan(paidLoan.payoff);
  const lineHolder = await createLineHolder(world, { customer, store });
  await lineHolder.makePurchase(fromPesos(1000));
  await world.advanceClock(32 * DAY_MS);
  await lineHolder.payLine((await lineHolder.getLine()).payoff);
  const purchase = await lineHolder.makePurchase(fromPesos(1000));

  const borrower = await createBorrower(world, { customer, store });
  const withdrawnDeposit = await openDeposit(world, customer);
  const pendingRepayment = await borrower.startPayment(fromPesos(100));
  // Polling the provider would change the database while a test compares its contents.
  await world.runSql("update repayments set attention_at = null");
  return {
    customer,
    store,
    paidLoan,
    activeLoan: borrower.loan,
    openApplication: await customer.api.post("/applications", MOTO_LOAN_REQUEST),
    line: lineHolder.line,
    purchase,
    statement: (await lineHolder.listStatements()).at(-1),
    creditCode: await lineHolder.createCode(fromPesos(100)),
    payout: await requestPayout(customer, withdrawnDeposit.id),
    activeDeposit: await openDeposit(world, customer),
    unfundedDeposit: await createDeposit(customer),
    pendingRepayment,
  };
}

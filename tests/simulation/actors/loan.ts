import assert from "node:assert/strict";
import { DAY_MS } from "@lending/core/day.ts";
import { readLoan } from "../checks/reads.ts";
import { sumBy } from "../model/arithmetic.ts";
import type { Customer, Loan } from "../model/records.ts";
import { getToday, type Simulation, spawnWithProbability, waitBetween } from "../simulation.ts";
import { applyForLoan, type LoanProduct } from "./loan-application.ts";
import { drawCustomAmount, makePayment, waitForPaymentTime } from "./payments.ts";
import { waivePenalty, writeOffLoan } from "./servicing.ts";
import { refundSale, type Sale } from "./store.ts";

export async function runLoan(simulation: Simulation, customer: Customer, product: LoanProduct) {
  const approval = await applyForLoan(simulation, customer, product);
  if (!approval) return;
  const { loanId, sale, offer, quote, principal } = approval;
  const { installments } = await customer.client.get(`/loans/${loanId}`);
  const schedule = installments.map(({ amountDue, interest }) => ({ amount: amountDue, interest }));
  assert.equal(
    sumBy(schedule, (row) => row.amount),
    quote.totalPayable,
    "The schedule differs from the quote",
  );
  assert.equal(
    sumBy(schedule, (row) => row.amount - row.interest),
    principal,
    "The schedule misses the principal",
  );

  const loan: Loan = {
    kind: "loan",
    id: loanId,
    customer,
    payments: [],
    principal,
    startDay: getToday(simulation),
    schedule,
    penaltyRate: offer.penaltyRate,
    penaltyGraceDays: offer.penaltyGraceDays,
    waivedSeqs: [],
  };
  customer.accounts.push(loan);
  simulation.countEvent("loans started");
  spawnWithProbability(simulation, 0.12, () => refundLoan(simulation, loan, sale));
  spawnWithProbability(simulation, 0.3, () => waivePenalty(simulation, loan));
  await repayLoan(simulation, loan, installments);
}

async function repayLoan(
  simulation: Simulation,
  loan: Loan,
  installments: { seq: number; dueDate: string }[],
) {
  const { random } = simulation;
  for (const { seq, dueDate } of installments) {
    if (loan.customer.habit === "defaulting" && random.drawBoolean(0.4)) {
      simulation.countEvent("loans abandoned");
      await writeOffLoan(simulation, loan);
      const isRecovered = random.drawBoolean(0.4);
      if (isRecovered) break;
      return;
    }
    await waitForPaymentTime(simulation, loan.customer, dueDate);
    const view = await readLoan(simulation, loan);
    if (view.payoff === 0) return;
    await payLoan(simulation, loan, view, drawAmount(simulation, view, seq));
  }
  await waitBetween(simulation, 5 * DAY_MS, 90 * DAY_MS);
  const view = await readLoan(simulation, loan);
  await payLoan(simulation, loan, view, view.payoff);
}

/** Zero if the customer has paid ahead and chooses to pay only what is due. */
function drawAmount(simulation: Simulation, { installments, payoff }, seq: number) {
  const unpaid = sumBy(installments.slice(0, seq), (row) => row.amountDue + row.penalty - row.amountPaid);
  const choice = simulation.random.drawWeighted({ due: 6, part: 1, ahead: 2, payoff: 1 });
  if (choice === "payoff") return payoff;
  if (choice === "due") return Math.min(unpaid, payoff);
  return drawCustomAmount(simulation, choice === "part" ? unpaid : payoff, payoff);
}

async function payLoan(simulation: Simulation, loan: Loan, { installments }, amount: number) {
  if (amount === 0) return;
  const { id: targetId } = installments.find(({ status }) => status !== "paid");
  await makePayment(simulation, loan, { targetType: "installment", targetId, amount });
}

async function refundLoan(simulation: Simulation, loan: Loan, sale: Sale) {
  await waitBetween(simulation, 5 * DAY_MS, 400 * DAY_MS);
  await refundSale(simulation, sale, sale.refundable);
  loan.isRefunded = true;
  simulation.countEvent("loans refunded");
}
